import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, StyleSheet, View } from 'react-native';

import { useTheme } from '@/app/theme/ThemeProvider';
import { PRESSED_OPACITY, spacing } from '@/app/theme/tokens';
import { useIsLargeText } from '@/app/theme/useIsLargeText';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import type { ChoiceProps } from './SegmentedControl';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface SelectRowProps<Value extends string> extends ChoiceProps<Value> {
  icon?: IconName;
  /** Drops the side padding, for use inside a padded Card rather than a ListGroup. */
  isFlush?: boolean;
}

/** A row that opens the platform's picker: a wheel in a sheet on iOS, a dialog elsewhere. */
export function SelectRow<Value extends string>({
  label,
  options,
  value,
  onChange,
  icon,
  isFlush = false,
}: SelectRowProps<Value>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isLargeText = useIsLargeText();
  const isWheel = Platform.OS === 'ios';

  const row = (
    <View aria-hidden={!isWheel} style={[styles.row, isFlush && styles.flush]}>
      {icon && !isLargeText && <Icon name={icon} size={22} color="primary" />}
      <View style={[styles.texts, !isLargeText && styles.inlineTexts]}>
        <Text>{label}</Text>
        <Text variant="bodyStrong" color="primary" style={!isLargeText && styles.inlineValue}>
          {options.find((option) => option.value === value)?.label}
        </Text>
      </View>
      <Icon name="chevron-down" size={16} color="primary" isInline />
    </View>
  );
  const picker = (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={value}
      onValueChange={(newValue) => onChange(newValue)}
      itemStyle={{ color: colors.text }}
      style={!isWheel && [StyleSheet.absoluteFill, styles.transparent]}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  );

  if (!isWheel) {
    return (
      <View>
        {row}
        {picker}
      </View>
    );
  }
  const closeSheet = (): void => setIsSheetVisible(false);
  return (
    <>
      <Pressable
        role="button"
        onPress={() => setIsSheetVisible(true)}
        style={({ pressed }) => pressed && styles.pressed}
      >
        {row}
      </Pressable>
      <Sheet
        isVisible={isSheetVisible}
        title={label}
        onClose={closeSheet}
        footer={<Button label={t('actions.done')} onPress={closeSheet} />}
      >
        {picker}
      </Sheet>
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
    paddingVertical: spacing.sm,
  },
  flush: { minHeight: 44, paddingHorizontal: 0 },
  texts: { flex: 1, marginRight: -spacing.xs },
  inlineTexts: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  inlineValue: { maxWidth: '62%', textAlign: 'right' },
  transparent: { opacity: 0 },
  pressed: { opacity: PRESSED_OPACITY },
});
