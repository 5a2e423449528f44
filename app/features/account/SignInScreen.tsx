import { type Href, router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { navigateBack } from '@/app/components/ScreenHeader';
import { useAppSelector } from '@/app/store/hooks';
import { usePersistedRecord } from '@/app/store/usePersistedRecord';
import { useServices } from '@/app/services/ServicesProvider';
import type { Account } from '@/types/account';

import { selectAccount, selectHasProfile } from './accountSlice';
import { lastServerRecord, type SignInTarget } from './accountThunks';
import { CodeForm } from './CodeForm';
import { DisplayNameForm } from './DisplayNameForm';
import { EmailForm } from './EmailForm';
import { SignInLayout } from './SignInLayout';
import { useLocalDataAdoption } from './useLocalDataAdoption';

type Step =
  { name: 'email'; target?: SignInTarget } | { name: 'code'; target: SignInTarget } | { name: 'displayName' };

/** `next` comes from a link, so only a path inside the app is followed. */
function getDestination(next: string | undefined): Href {
  return next && /^\/[a-z]/.test(next) ? (next as Href) : '/';
}

export function SignInScreen(): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const { server: linkedServerUrl, next } = useLocalSearchParams<{ server?: string; next?: string }>();
  const { defaultUrl } = useServices().server;
  const account = useAppSelector(selectAccount);
  const hasProfile = useAppSelector(selectHasProfile);
  const lastServer = usePersistedRecord(lastServerRecord);
  const offerAdoption = useLocalDataAdoption();
  const [step, setStep] = useState<Step>({ name: 'email' });

  async function finish(): Promise<void> {
    await offerAdoption();
    router.dismissTo(getDestination(next));
  }

  async function handleVerified({ displayName }: Account): Promise<void> {
    if (displayName === '') setStep({ name: 'displayName' });
    else await finish();
  }

  if (step.name === 'displayName') {
    return (
      <SignInLayout title={t('displayName.title')} message={t('displayName.message')}>
        <DisplayNameForm initialName="" submitLabel={t('displayName.continue')} onSaved={finish} />
      </SignInLayout>
    );
  }

  if (step.name === 'code') {
    const { target } = step;
    return (
      <SignInLayout
        title={t('code.title')}
        message={t('code.message', { email: target.email })}
        onBack={() => setStep({ name: 'email', target })}
      >
        <CodeForm target={target} onVerified={handleVerified} />
      </SignInLayout>
    );
  }

  const initialTarget = step.target ?? {
    email: account?.email ?? '',
    serverUrl: linkedServerUrl ?? account?.serverUrl ?? lastServer.value ?? defaultUrl ?? '',
  };
  return (
    <SignInLayout
      title={t('common:appName')}
      message={t('tagline')}
      onBack={hasProfile ? navigateBack : undefined}
      isWelcome
    >
      {!lastServer.isLoading && (
        <EmailForm initialTarget={initialTarget} onCodeSent={(target) => setStep({ name: 'code', target })} />
      )}
    </SignInLayout>
  );
}
