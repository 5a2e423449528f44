import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, TextInput, View } from 'react-native';

import { FieldMessage } from '@/app/components/FieldMessage';
import { IconButton } from '@/app/components/IconButton';
import { Stack } from '@/app/components/Stack';
import { Text } from '@/app/components/Text';
import { useTheme } from '@/app/theme/ThemeProvider';
import { CONTROL_HEIGHT, fonts, MIN_TOUCH_SIZE, spacing } from '@/app/theme/tokens';
import { useIsLargeText } from '@/app/theme/useIsLargeText';

const MAX_QUESTION_LENGTH = 500;
const MAX_LINE_COUNT = 4;
const BORDER_WIDTH = 1.5;

interface QuestionBoxProps {
  canSend: boolean;
  onSend(question: string): void;
}

export function QuestionBox({ canSend, onSend }: QuestionBoxProps): ReactElement {
  const { t } = useTranslation('ask');
  const { colors, scheme } = useTheme();
  const [text, setText] = useState('');
  const [isFocused, setIsFocused] = useState(false);
  const [isBlankSubmitted, setIsBlankSubmitted] = useState(false);
  const placeholder = t(useIsLargeText() ? 'question.label' : 'question.placeholder');
  const question = text.trim();
  // `maxLength` would cut a pasted question off without notice.
  const isTooLong = question.length > MAX_QUESTION_LENGTH;
  const blankError = isBlankSubmitted && question === '' ? t('question.required') : undefined;
  const error = isTooLong
    ? t('question.tooLong', { length: question.length, maxLength: MAX_QUESTION_LENGTH })
    : blankError;
  const validBorderColor = isFocused ? colors.primary : colors.border;

  function submitQuestion(): void {
    setIsBlankSubmitted(question === '');
    if (!canSend || question === '' || isTooLong) return;
    Keyboard.dismiss();
    onSend(question);
    setText('');
  }

  return (
    <Stack gap="xs">
      <View
        style={[
          styles.box,
          { backgroundColor: colors.surface, borderColor: error ? colors.danger : validBorderColor },
        ]}
      >
        <View style={styles.field}>
          {/* An invisible copy of the text sets the field's height. */}
          <Text aria-hidden numberOfLines={MAX_LINE_COUNT} style={[styles.text, styles.sizer]}>
            {text || placeholder}
          </Text>
          <TextInput
            multiline
            aria-label={t('question.label')}
            placeholder={placeholder}
            placeholderTextColor={colors.textMuted}
            cursorColor={colors.primary}
            keyboardAppearance={scheme}
            maxFontSizeMultiplier={2}
            returnKeyType="send"
            submitBehavior="submit"
            value={text}
            onChangeText={setText}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            onSubmitEditing={submitQuestion}
            style={[StyleSheet.absoluteFill, styles.text, styles.input, { color: colors.text }]}
          />
        </View>
        <IconButton
          variant="filled"
          icon="arrow-up"
          label={t('question.send')}
          disabled={!canSend || isTooLong}
          onPress={submitQuestion}
        />
      </View>
      <FieldMessage error={error} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    padding: (CONTROL_HEIGHT - MIN_TOUCH_SIZE) / 2,
    paddingLeft: spacing.lg,
    borderRadius: CONTROL_HEIGHT / 2 + BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
  },
  field: { flex: 1, marginVertical: spacing.sm },
  text: {
    paddingVertical: spacing.xs,
    paddingHorizontal: 0,
    fontFamily: fonts.regular,
    fontSize: 16,
    lineHeight: 20,
  },
  sizer: { opacity: 0 },
  input: {
    textAlignVertical: 'top',
    // The box's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
