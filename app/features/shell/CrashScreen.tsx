import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/app/components/ErrorState';
import { Screen } from '@/app/components/Screen';
import { useServices } from '@/app/services/ServicesProvider';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  const { crashReporter } = useServices();
  useEffect(() => crashReporter.reportError(error), [crashReporter, error]);
  return (
    <Screen isTab title={t('appName')}>
      <ErrorState message={t('states.crashMessage')} onRetry={retry} />
    </Screen>
  );
}
