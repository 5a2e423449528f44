import type { Colors } from '@/app/theme/colors';

/** A material, so it is the same in both themes. */
export const STEEL_COLOR = '#8794A1';

/** Red, green and blue for x, y and z, as in most 3D tools. */
export function getAxisColors(colors: Colors): Record<'x' | 'y' | 'z', string> {
  return { x: colors.danger, y: colors.success, z: colors.primary };
}

export function getPhoneColor(colors: Colors, phoneIndex: number): string {
  const palette = [colors.primary, colors.warning, colors.success, colors.danger, colors.textMuted];
  return palette[phoneIndex % palette.length];
}
