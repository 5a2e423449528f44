import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Banner } from '@/app/components/Banner';
import { Button } from '@/app/components/Button';
import { FormTextField } from '@/app/components/FormFields';
import { Stack } from '@/app/components/Stack';
import { useDiscardGuard } from '@/app/components/useDiscardGuard';
import { type ErrorMessage, useErrorMessage } from '@/app/services/api/useErrorMessage';
import { useAppDispatch } from '@/app/store/hooks';

import { updateDisplayName } from './accountThunks';

interface DisplayNameFormProps {
  initialName: string;
  submitLabel: string;
  onSaved(): void | Promise<void>;
  /** Asks before the screen is left with an unsaved name. */
  guardsChanges?: boolean;
}

const MAX_NAME_LENGTH = 100;

export function DisplayNameForm({
  initialName,
  submitLabel,
  onSaved,
  guardsChanges = false,
}: DisplayNameFormProps): ReactElement {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const [failure, setFailure] = useState<ErrorMessage | null>(null);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ displayName: z.string().trim().min(1, t('displayName.required')) })),
    defaultValues: { displayName: initialName },
  });

  const markSaved = useDiscardGuard(guardsChanges && formState.isDirty);

  const submit = handleSubmit(async ({ displayName }) => {
    setFailure(null);
    try {
      await dispatch(updateDisplayName(displayName));
      markSaved();
      await onSaved();
    } catch (error) {
      setFailure(getErrorMessage(error));
    }
  });

  return (
    <Stack>
      <FormTextField
        control={control}
        name="displayName"
        label={t('displayName.label')}
        icon="person-outline"
        autoComplete="name"
        autoCapitalize="words"
        autoFocus
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
        onSubmitEditing={() => submit()}
      />
      {failure && <Banner tone="danger" {...failure} />}
      <Button label={submitLabel} isLoading={formState.isSubmitting} onPress={submit} />
    </Stack>
  );
}
