import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import { FormTextField } from '@/app/components/FormFields';
import { IconButton } from '@/app/components/IconButton';
import { Stack } from '@/app/components/Stack';
import { CONTROL_HEIGHT } from '@/app/theme/tokens';

const MAX_QUESTION_LENGTH = 500;

const questionSchema = z.object({ question: z.string().trim().min(1, 'required') });

interface QuestionBoxProps {
  canSend: boolean;
  onSend(question: string): void;
}

export function QuestionBox({ canSend, onSend }: QuestionBoxProps): ReactElement {
  const { t } = useTranslation('ask');
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(questionSchema),
    defaultValues: { question: '' },
  });
  const submit = handleSubmit(({ question }) => {
    if (!canSend) return;
    Keyboard.dismiss();
    onSend(question);
    reset();
  });
  return (
    <Stack direction="row" gap="sm" align="flex-start">
      <Stack flex>
        <FormTextField
          control={control}
          name="question"
          isLabelHidden
          label={t('question.label')}
          placeholder={t('question.placeholder')}
          translateError={() => t('question.required')}
          maxLength={MAX_QUESTION_LENGTH}
          returnKeyType="send"
          onSubmitEditing={() => void submit()}
        />
      </Stack>
      <Stack justify="center" style={{ height: CONTROL_HEIGHT }}>
        <IconButton
          variant="filled"
          icon="arrow-up"
          label={t('question.send')}
          disabled={!canSend}
          onPress={() => void submit()}
        />
      </Stack>
    </Stack>
  );
}
