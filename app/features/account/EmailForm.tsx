import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Banner } from '@/app/components/Banner';
import { Button } from '@/app/components/Button';
import { FormTextField } from '@/app/components/FormFields';
import { Stack } from '@/app/components/Stack';
import { Text } from '@/app/components/Text';
import { hasErrorKind } from '@/app/services/api/errors';
import { type ErrorMessage, useErrorMessage } from '@/app/services/api/useErrorMessage';
import { useServices } from '@/app/services/ServicesProvider';
import { useAppDispatch, useAppSelector } from '@/app/store/hooks';

import { selectHasProfile } from './accountSlice';
import { continueWithoutAccount, requestSignInCode, type SignInTarget } from './accountThunks';
import { parseServerUrl } from './serverUrl';

interface EmailFormProps {
  initialTarget: SignInTarget;
  onCodeSent(target: SignInTarget): void;
}

export function EmailForm({ initialTarget, onCodeSent }: EmailFormProps): ReactElement {
  const { t, i18n } = useTranslation('account');
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const { defaultUrl, allowsCleartext } = useServices().server;
  const hasProfile = useAppSelector(selectHasProfile);
  // An address that a link supplied is shown, so that the user sees who gets their email.
  const [isServerShown, setIsServerShown] = useState(initialTarget.serverUrl !== defaultUrl);
  const [failure, setFailure] = useState<ErrorMessage | null>(null);

  const schema = z.object({
    email: z
      .string()
      .trim()
      .pipe(z.email({ pattern: z.regexes.unicodeEmail, error: t('email.invalid') })),
    serverUrl: z.string().transform((text, context) => {
      const result = parseServerUrl(text, allowsCleartext);
      if ('url' in result) return result.url;
      context.addIssue(t(`server.${result.problem}`));
      return z.NEVER;
    }),
  });
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: initialTarget,
  });

  async function sendCode(target: SignInTarget): Promise<void> {
    setFailure(null);
    try {
      await dispatch(requestSignInCode(target, i18n.language));
      onCodeSent(target);
    } catch (error) {
      if (hasErrorKind(error, 'invalid')) setError('email', { message: t('email.invalid') });
      else if (hasErrorKind(error, 'notFound')) setError('serverUrl', { message: t('server.notViscope') });
      else setFailure(getErrorMessage(error));
    }
  }
  const submit = handleSubmit(sendCode);

  function startLocalProfile(): void {
    dispatch(continueWithoutAccount()).then(
      () => router.dismissTo('/'),
      (error: unknown) => setFailure(getErrorMessage(error)),
    );
  }

  const showsServerField = isServerShown || formState.errors.serverUrl !== undefined;
  return (
    <Stack>
      <FormTextField
        control={control}
        name="email"
        label={t('email.label')}
        placeholder={t('email.placeholder')}
        icon="mail-outline"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={254}
        returnKeyType="send"
        onSubmitEditing={() => submit()}
      />
      {showsServerField && (
        <FormTextField
          control={control}
          name="serverUrl"
          label={t('server.label')}
          placeholder={t('server.placeholder')}
          hint={t('server.hint')}
          icon="server-outline"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="send"
          onSubmitEditing={() => submit()}
        />
      )}
      {failure && <Banner tone="danger" {...failure} />}
      <Button label={t('email.send')} isLoading={formState.isSubmitting} onPress={submit} />
      {!hasProfile && (
        <Stack gap="none">
          <Button variant="ghost" isCompact label={t('localOnly.action')} onPress={startLocalProfile} />
          <Text variant="caption" color="textMuted" align="center">
            {t('localOnly.hint')}
          </Text>
        </Stack>
      )}
      {!showsServerField && (
        <Button
          variant="ghost"
          isCompact
          icon="server-outline"
          label={t('server.change')}
          onPress={() => setIsServerShown(true)}
        />
      )}
    </Stack>
  );
}
