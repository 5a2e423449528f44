import type { ColorScheme } from '@/types/preferences';

/** Colours that lie on the camera image or on the liquid, and so do not follow the scheme. */
const fixedColors = {
  liquid: '#F2A91E',
  onLiquid: '#0E1B2A',
  cameraPanel: 'rgba(10, 18, 27, 0.82)',
  onCamera: '#FFFFFF',
  record: '#FF5A52',
};

const light = {
  ...fixedColors,
  background: '#F4F6F9',
  surface: '#FFFFFF',
  surfaceVariant: '#E9EDF2',
  surfaceRaised: '#FFFFFF',
  text: '#0E1B2A',
  textMuted: '#586879',
  border: '#DFE5EC',
  primary: '#08707F',
  onPrimary: '#FFFFFF',
  primaryTint: '#DFF1F3',
  success: '#14733F',
  successTint: '#E0F3E8',
  warning: '#8A5300',
  warningTint: '#FDF0D5',
  danger: '#B3261E',
  dangerTint: '#FCE8E6',
  reference: '#6A4FD0',
  referenceTint: '#ECE8FC',
  scrim: 'rgba(14, 27, 42, 0.45)',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  ...fixedColors,
  background: '#0A121B',
  surface: '#14202D',
  surfaceVariant: '#1D2B3A',
  surfaceRaised: '#33475C',
  text: '#EEF3F8',
  textMuted: '#97A8BA',
  border: '#27384A',
  primary: '#45CBD9',
  onPrimary: '#04262B',
  primaryTint: '#12363F',
  success: '#5BD495',
  successTint: '#133524',
  warning: '#F6C35B',
  warningTint: '#3A2C0E',
  danger: '#FF8A80',
  dangerTint: '#3D1714',
  reference: '#AC9BFF',
  referenceTint: '#272150',
  scrim: 'rgba(0, 0, 0, 0.62)',
};

export const colorsByScheme: Record<ColorScheme, Colors> = { light, dark };
