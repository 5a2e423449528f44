import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { useCallback, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/app/components/ErrorState';
import { Screen } from '@/app/components/Screen';
import { useServices } from '@/app/services/ServicesProvider';
import { useAppDispatch } from '@/app/store/hooks';
import { loadStoredState } from '@/app/store/loadStoredState';

void preventAutoHideAsync();

/** Keeps the splash screen up until the stored settings and profile are in the store. */
export function StoredStateGate({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const { crashReporter } = useServices();
  const dispatch = useAppDispatch();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');

  const loadState = useCallback(() => {
    dispatch(loadStoredState())
      .then(() => setStatus('loaded'))
      .catch((error: unknown) => {
        crashReporter.reportError(error);
        setStatus('failed');
      })
      .finally(hideAsync);
  }, [dispatch, crashReporter]);

  useEffect(loadState, [loadState]);

  if (status === 'failed') {
    return (
      <Screen isTab title={t('appName')}>
        <ErrorState message={t('states.storageUnreadable')} onRetry={loadState} />
      </Screen>
    );
  }
  return status === 'loaded' ? children : null;
}
