import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/app/components/Button';
import { EmptyState } from '@/app/components/EmptyState';
import { Text } from '@/app/components/Text';

interface IntroductionProps {
  hasRuns: boolean;
  /** Leaves room for the history, or for the questions about a run. */
  isCompact: boolean;
}

export function Introduction({ hasRuns, isCompact }: IntroductionProps): ReactElement {
  const { t } = useTranslation('ask');
  if (!hasRuns) {
    return (
      <EmptyState title={t('empty.title')} message={t('empty.message')}>
        <Button icon="videocam" label={t('empty.measure')} onPress={() => router.push('/setup')} />
      </EmptyState>
    );
  }
  if (isCompact) return <Text color="textMuted">{t('introduction.message')}</Text>;
  return (
    <EmptyState icon="sparkles-outline" title={t('introduction.title')} message={t('introduction.message')} />
  );
}
