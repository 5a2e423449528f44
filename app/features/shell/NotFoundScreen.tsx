import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/app/components/Button';
import { EmptyState } from '@/app/components/EmptyState';
import { Screen } from '@/app/components/Screen';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('appName')}>
      <EmptyState
        icon="compass-outline"
        title={t('states.notFoundTitle')}
        message={t('states.notFoundMessage')}
      >
        <Button label={t('states.goHome')} onPress={() => router.replace('/')} />
      </EmptyState>
    </Screen>
  );
}
