import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '@/app/theme/colors';
import { useTheme } from '@/app/theme/ThemeProvider';
import { typography, type TextVariant } from '@/app/theme/tokens';
import { attachUnits } from '@/utils/units/attachUnits';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

/** Display sizes grow less with the system's text size, as the platforms' own titles do. */
const DISPLAY_MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  result: 1.3,
  largeTitle: 1.4,
  title: 1.6,
  heading: 1.8,
};
export const MAX_FONT_SCALE = 2;

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  children,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={DISPLAY_MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      style={[
        typography[variant],
        styles.text,
        hasFigures(children) && styles.figures,
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...props}
    >
      {typeof children === 'string' ? attachUnits(children) : children}
    </NativeText>
  );
}

/** Inter's tabular forms also widen hyphens and colons, so they apply only to text that starts with a figure. */
function hasFigures(children: NativeTextProps['children']): boolean {
  return /^[±+−]? ?\d(?!-)/.test(String(children));
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  figures: { fontVariant: ['tabular-nums'] },
});
