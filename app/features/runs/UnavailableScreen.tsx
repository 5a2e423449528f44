import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/app/components/Button';
import { EmptyState, type EmptyStateProps } from '@/app/components/EmptyState';
import { Screen } from '@/app/components/Screen';

export type UnavailableReason = Pick<EmptyStateProps, 'icon' | 'title' | 'message'>;

interface UnavailableScreenProps {
  title: string;
  runId: string;
  reason: UnavailableReason;
}

/** Replaces a screen of a run that the run's state or the user's role rules out. */
export function UnavailableScreen({ title, runId, reason }: UnavailableScreenProps): ReactElement {
  const { t } = useTranslation('runs');
  return (
    <Screen title={title}>
      <EmptyState tone="warning" {...reason}>
        <Button
          variant="secondary"
          label={t('actions.openRun')}
          onPress={() => router.dismissTo(`/runs/${runId}`)}
        />
      </EmptyState>
    </Screen>
  );
}
