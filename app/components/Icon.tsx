import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';

import type { ColorName } from '@/app/theme/colors';
import { useTheme } from '@/app/theme/ThemeProvider';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Grows with the system's text size, for an icon on a line of text. */
  isInline?: boolean;
}

const MAX_ICON_SCALE = 1.4;

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, color = 'text', isInline = false }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Ionicons
      name={name}
      size={size}
      color={colors[color]}
      allowFontScaling={isInline}
      maxFontSizeMultiplier={MAX_ICON_SCALE}
      aria-hidden
    />
  );
}
