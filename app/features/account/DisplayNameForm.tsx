import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { RequestErrorBanner } from '@/app/components/account/RequestErrorBanner';
import { Button } from '@/app/components/Button';
import { FormTextField } from '@/app/components/FormFields';
import { Stack } from '@/app/components/Stack';
import { useDiscardGuard } from '@/app/components/useDiscardGuard';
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
  const [requestError, setRequestError] = useState<unknown>(null);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ displayName: z.string().trim().min(1) })),
    defaultValues: { displayName: initialName },
  });

  const markSaved = useDiscardGuard(guardsChanges && formState.isDirty);

  const submitForm = handleSubmit(async ({ displayName }) => {
    setRequestError(null);
    try {
      await dispatch(updateDisplayName(displayName));
      markSaved();
      await onSaved();
    } catch (error) {
      setRequestError(error);
    }
  });

  return (
    <Stack>
      <FormTextField
        control={control}
        name="displayName"
        translateError={() => t('displayName.required')}
        label={t('displayName.label')}
        icon="person-outline"
        autoComplete="name"
        autoCapitalize="words"
        autoFocus
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
      <RequestErrorBanner error={requestError} />
      <Button label={submitLabel} isLoading={formState.isSubmitting} onPress={submitForm} />
    </Stack>
  );
}
