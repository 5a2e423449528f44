import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/app/components/EmptyState';
import { Screen } from '@/app/components/Screen';

export function AskScreen(): ReactElement {
  const { t } = useTranslation(['ask', 'common']);
  return (
    <Screen isTab title={t('common:tabs.ask')}>
      <EmptyState icon="sparkles-outline" title={t('title')} />
    </Screen>
  );
}
