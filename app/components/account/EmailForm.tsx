import { zodResolver } from '@hookform/resolvers/zod';
import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { RequestErrorBanner } from '@/app/components/account/RequestErrorBanner';
import { Button } from '@/app/components/Button';
import { FormTextField } from '@/app/components/FormFields';
import { Stack } from '@/app/components/Stack';
import { hasErrorKind } from '@/app/services/api/errors';
import { parseServerUrl, type ServerUrlProblem } from '@/app/services/api/serverUrl';
import type { SignInTarget } from '@/types/account';
import type { Services } from '@/types/services';

interface EmailFormProps extends PropsWithChildren {
  initialTarget: SignInTarget;
  /** Lets the user choose another server; without it the address in `initialTarget` is fixed. */
  serverChoice?: Services['server'];
  /** The form shows a rejection. */
  onSubmit(target: SignInTarget): Promise<void>;
}

/** `children` are further actions under the submit button. */
export function EmailForm({ initialTarget, serverChoice, onSubmit, children }: EmailFormProps): ReactElement {
  const { t } = useTranslation('account');
  // An address that a link supplied is shown, so that the user sees who gets their email.
  const [isServerShown, setIsServerShown] = useState(
    serverChoice !== undefined && initialTarget.serverUrl !== serverChoice.defaultUrl,
  );
  const [requestError, setRequestError] = useState<unknown>(null);

  const schema = z.object({
    email: z
      .string()
      .trim()
      .pipe(z.email({ pattern: z.regexes.unicodeEmail })),
    serverUrl: z.string().transform((text, context) => {
      const result = parseServerUrl(text, serverChoice?.allowsCleartext ?? true);
      if ('url' in result) return result.url;
      context.addIssue(result.problem);
      return z.NEVER;
    }),
  });
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: initialTarget,
  });

  async function sendCode(target: SignInTarget): Promise<void> {
    setRequestError(null);
    try {
      await onSubmit(target);
    } catch (error) {
      if (hasErrorKind(error, 'invalid')) setError('email', { message: 'invalid' });
      else if (hasErrorKind(error, 'notFound')) setError('serverUrl', { message: 'notViscope' });
      else setRequestError(error);
    }
  }
  const submitForm = handleSubmit(sendCode);

  const showsServerField = isServerShown || formState.errors.serverUrl !== undefined;
  return (
    <Stack>
      <FormTextField
        control={control}
        name="email"
        translateError={() => t('email.invalid')}
        label={t('email.label')}
        placeholder={t('email.placeholder')}
        icon="mail-outline"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={254}
        returnKeyType="send"
        onSubmitEditing={() => submitForm()}
      />
      {showsServerField && (
        <FormTextField
          control={control}
          name="serverUrl"
          translateError={(problem) => t(`server.${problem as ServerUrlProblem | 'notViscope'}`)}
          label={t('server.label')}
          placeholder={t('server.placeholder')}
          hint={t('server.hint')}
          icon="server-outline"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="send"
          onSubmitEditing={() => submitForm()}
        />
      )}
      <RequestErrorBanner error={requestError} />
      <Button label={t('email.send')} isLoading={formState.isSubmitting} onPress={submitForm} />
      {children}
      {serverChoice && !showsServerField && (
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
