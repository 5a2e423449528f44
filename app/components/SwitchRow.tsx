import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { useTheme } from '@/app/theme/ThemeProvider';

import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'disabled'> {
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          accessibilityLabel={rowProps.title}
          value={value}
          disabled={rowProps.disabled}
          onValueChange={onChange}
          trackColor={{ true: colors.primary, false: colors.textMuted }}
          thumbColor={colors.onCamera}
        />
      }
    />
  );
}
