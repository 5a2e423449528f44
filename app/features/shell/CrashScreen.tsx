import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/app/components/ErrorState';
import { Screen } from '@/app/components/Screen';
import { useServices } from '@/app/services/ServicesProvider';

interface CrashScreenProps extends ErrorBoundaryProps {
  isRoot?: boolean;
}

/** Replaces one screen that threw. The navigator stays mounted, so the user can also go back. */
export function CrashScreen({ error, retry, isRoot }: CrashScreenProps): ReactElement {
  const { t } = useTranslation();
  const { crashReporter } = useServices();
  useEffect(() => crashReporter.reportError(error), [crashReporter, error]);
  return (
    <Screen isTab={isRoot} title={t('appName')}>
      <ErrorState message={t('states.crashMessage')} onRetry={retry} />
    </Screen>
  );
}

/** Replaces the navigator itself. */
export function RootCrashScreen(props: ErrorBoundaryProps): ReactElement {
  return <CrashScreen {...props} isRoot />;
}
