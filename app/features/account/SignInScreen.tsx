import { type Href, router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeForm } from '@/app/components/account/CodeForm';
import { EmailForm } from '@/app/components/account/EmailForm';
import { Button } from '@/app/components/Button';
import { navigateBack } from '@/app/components/ScreenHeader';
import { Stack } from '@/app/components/Stack';
import { Text } from '@/app/components/Text';
import { useErrorToast } from '@/app/services/api/useErrorMessage';
import { useServices } from '@/app/services/ServicesProvider';
import { useAppDispatch, useAppSelector } from '@/app/store/hooks';
import { usePersistedRecord } from '@/app/store/usePersistedRecord';
import type { SignInTarget } from '@/types/account';
import { addBreakPoints } from '@/utils/formats/addBreakPoints';

import { selectAccount, selectHasProfile } from './accountSlice';
import {
  continueWithoutAccount,
  lastServerRecord,
  requestSignInCode,
  verifySignInCode,
} from './accountThunks';
import { DisplayNameForm } from './DisplayNameForm';
import { SignInLayout } from './SignInLayout';
import { useLocalDataAdoption } from './useLocalDataAdoption';

type Step =
  { name: 'email'; target?: SignInTarget } | { name: 'code'; target: SignInTarget } | { name: 'displayName' };

/** `next` comes from a link, so only a path inside the app is followed. */
function getDestination(next: string | undefined): Href {
  return next && /^\/[a-z]/.test(next) ? (next as Href) : '/';
}

export function SignInScreen(): ReactElement {
  const { t, i18n } = useTranslation(['account', 'common']);
  const { server: linkedServerUrl, next } = useLocalSearchParams<{ server?: string; next?: string }>();
  const { server } = useServices();
  const dispatch = useAppDispatch();
  const showError = useErrorToast();
  const account = useAppSelector(selectAccount);
  const hasProfile = useAppSelector(selectHasProfile);
  const lastServer = usePersistedRecord(lastServerRecord);
  const offerAdoption = useLocalDataAdoption();
  const [step, setStep] = useState<Step>({ name: 'email' });

  async function completeSignIn(): Promise<void> {
    await offerAdoption();
    router.dismissTo(getDestination(next));
  }

  async function sendCode(target: SignInTarget): Promise<void> {
    await dispatch(requestSignInCode(target, i18n.language));
    setStep({ name: 'code', target });
  }

  async function verifyCode(target: SignInTarget, code: string): Promise<void> {
    const { displayName } = await dispatch(verifySignInCode(target, code));
    if (displayName === '') setStep({ name: 'displayName' });
    else await completeSignIn();
  }

  if (step.name === 'displayName') {
    return (
      <SignInLayout title={t('displayName.title')} message={t('displayName.message')}>
        <DisplayNameForm initialName="" submitLabel={t('displayName.continue')} onSaved={completeSignIn} />
      </SignInLayout>
    );
  }

  if (step.name === 'code') {
    const { target } = step;
    return (
      <SignInLayout
        title={t('code.title')}
        message={t('code.message', { email: addBreakPoints(target.email) })}
        onBack={() => setStep({ name: 'email', target })}
      >
        <CodeForm onVerify={(code) => verifyCode(target, code)} onResend={() => sendCode(target)} />
      </SignInLayout>
    );
  }

  const initialTarget = step.target ?? {
    email: account?.email ?? '',
    serverUrl: linkedServerUrl ?? account?.serverUrl ?? lastServer.value ?? server.defaultUrl ?? '',
  };
  return (
    <SignInLayout
      title={t('common:appName')}
      message={t('tagline')}
      onBack={hasProfile ? navigateBack : undefined}
      isWelcome
    >
      {!lastServer.isLoading && (
        <EmailForm initialTarget={initialTarget} serverChoice={server} onSubmit={sendCode}>
          {!hasProfile && (
            <Stack gap="none">
              <Button
                variant="ghost"
                isCompact
                label={t('localOnly.action')}
                onPress={() =>
                  dispatch(continueWithoutAccount()).then(() => router.dismissTo('/'), showError)
                }
              />
              <Text variant="caption" color="textMuted" align="center">
                {t('localOnly.hint')}
              </Text>
            </Stack>
          )}
        </EmailForm>
      )}
    </SignInLayout>
  );
}
