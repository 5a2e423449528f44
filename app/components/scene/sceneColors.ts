import type { Colors } from '@/app/theme/colors';

/** Colours of materials, which are the same in both themes. */
export const STEEL_COLOR = '#5F6C7A';
export const FOOT_COLOR = '#0D8494';

/** Red, green and blue for x, y and z, as in most 3D tools. */
export function getAxisColors(colors: Colors): Record<'x' | 'y' | 'z', string> {
  return { x: colors.danger, y: colors.success, z: colors.primary };
}

export function getPhoneColor(colors: Colors, phoneIndex: number): string {
  const palette = [colors.primary, colors.warning, colors.success, colors.danger, colors.textMuted];
  return palette[phoneIndex % palette.length];
}
