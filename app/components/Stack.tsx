import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '@/app/theme/tokens';

interface StackProps extends ViewProps {
  direction?: 'column' | 'row';
  gap?: keyof typeof spacing | 'none';
  /** Rows centre their children by default. */
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  wrap?: boolean;
  flex?: boolean;
}

export function Stack({
  direction = 'column',
  gap = 'md',
  align = direction === 'row' ? 'center' : undefined,
  justify,
  wrap = false,
  flex = false,
  style,
  ...props
}: StackProps): ReactElement {
  const layout: ViewStyle = {
    flexDirection: direction,
    gap: gap === 'none' ? 0 : spacing[gap],
    alignItems: align,
    justifyContent: justify,
    flexWrap: wrap ? 'wrap' : 'nowrap',
    flex: flex ? 1 : undefined,
  };
  return <View style={[layout, style]} {...props} />;
}
