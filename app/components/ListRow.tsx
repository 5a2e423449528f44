import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { useTheme } from '@/app/theme/ThemeProvider';
import { spacing } from '@/app/theme/tokens';
import { toneColors, type Tone } from '@/app/theme/tones';
import { useIsLargeText } from '@/app/theme/useIsLargeText';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** A thumbnail or avatar; the title is then set in semibold. */
  leading?: ReactNode;
  value?: string;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  /** Colours the icon, and for `danger` the title too. */
  tone?: Tone;
  onPress?(): void;
  onLongPress?(): void;
  disabled?: boolean;
  /** When defined, the row is a checkbox. */
  isSelected?: boolean;
}

export function ListRow(props: ListRowProps): ReactElement {
  const { onPress, onLongPress, disabled, isSelected } = props;
  const { colors } = useTheme();
  if (!onPress) {
    return (
      <View style={styles.row}>
        <RowContent {...props} />
      </View>
    );
  }
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={() => onPress()}
      onLongPress={onLongPress}
      style={({ pressed }) => [styles.row, pressed && { backgroundColor: colors.surfaceVariant }]}
    >
      {isSelected !== undefined && (
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={isSelected ? 'primary' : 'textMuted'}
        />
      )}
      <RowContent {...props} />
      {props.trailing === undefined && isSelected === undefined && !disabled && (
        <Icon name="chevron-forward" size={18} color="textMuted" />
      )}
    </Pressable>
  );
}

function RowContent({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  tone = 'primary',
  disabled,
}: ListRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const enabledTitleColor = tone === 'danger' ? 'danger' : 'text';
  return (
    <>
      {leading}
      {icon && <Icon name={icon} size={22} color={disabled ? 'textMuted' : toneColors[tone].foreground} />}
      <View style={styles.titles}>
        <Text
          variant={leading ? 'bodyStrong' : 'body'}
          color={disabled ? 'textMuted' : enabledTitleColor}
          numberOfLines={isLargeText ? 5 : 3}
        >
          {title}
        </Text>
        {value !== undefined && isLargeText && <Text color="textMuted">{value}</Text>}
        {subtitle ? (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value !== undefined && !isLargeText && (
        <Text color="textMuted" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  titles: { flex: 1, gap: 2 },
  value: { maxWidth: '55%' },
});
