import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { useTheme } from '@/app/theme/ThemeProvider';
import { CONTROL_HEIGHT, fonts, radius, spacing } from '@/app/theme/tokens';
import { useIsLargeText } from '@/app/theme/useIsLargeText';

import { FieldMessage } from './FieldMessage';
import { Icon, type IconName } from './Icon';
import { MAX_FONT_SCALE, Text } from './Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** For search and message boxes, whose placeholder names them; screen readers still get the label. */
  isLabelHidden?: boolean;
  error?: string;
  hint?: string;
  icon?: IconName;
  suffix?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  hint,
  icon,
  suffix,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const isLargeText = useIsLargeText();
  const validBorderColor = isFocused ? colors.primary : colors.border;
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
      )}
      <View
        style={[
          styles.box,
          { backgroundColor: colors.surface, borderColor: error ? colors.danger : validBorderColor },
        ]}
      >
        {icon && <Icon name={icon} color="textMuted" isInline />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && [styles.multiline, isLargeText && styles.largeMultiline],
            { color: colors.text },
            style,
          ]}
          {...inputProps}
        />
        {suffix ? (
          <Text color="textMuted" style={styles.suffix}>
            {suffix}
          </Text>
        ) : null}
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radius.md,
    borderWidth: 1.5,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT - 3,
    paddingVertical: spacing.md,
    fontFamily: fonts.regular,
    fontSize: 16,
    // The box's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  largeMultiline: { minHeight: 160 },
  suffix: { flexShrink: 0 },
});
