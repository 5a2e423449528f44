import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/app/components/Banner';
import { Button } from '@/app/components/Button';
import { ProgressBar } from '@/app/components/ProgressBar';
import { Stack } from '@/app/components/Stack';
import { Text } from '@/app/components/Text';

import { ErrorBanner } from '../components/QueryFallback';
import { VideoError } from './videoTasks';

/** Names the cause of a decoding failure or of a failed request. A null `error` shows nothing. */
export function TaskErrorBanner({ error }: { error: unknown }): ReactElement {
  const { t } = useTranslation('videoAnalysis', { keyPrefix: 'problems' });
  if (!(error instanceof VideoError)) return <ErrorBanner error={error} />;
  const { problem, codec } = error;
  return <Banner tone="danger" title={t(`${problem}.title`, { codec })} message={t(`${problem}.message`)} />;
}

interface TaskProgressProps {
  label: string;
  fraction: number;
  onCancel(): void;
}

export function TaskProgress({ label, fraction, onCancel }: TaskProgressProps): ReactElement {
  const { t } = useTranslation('common');
  return (
    <Stack direction="row" gap="lg">
      <Stack flex gap="sm">
        <Text>{label}</Text>
        <ProgressBar fraction={fraction} label={label} />
      </Stack>
      <Button variant="secondary" label={t('actions.cancel')} onPress={onCancel} />
    </Stack>
  );
}
