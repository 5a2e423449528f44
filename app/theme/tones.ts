import type { ColorName } from './colors';

export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'danger' | 'reference';

export const toneColors: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'textMuted', background: 'surfaceVariant' },
  primary: { foreground: 'primary', background: 'primaryTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  reference: { foreground: 'reference', background: 'referenceTint' },
};
