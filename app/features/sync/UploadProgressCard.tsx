import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/app/components/Card';
import { ProgressBar } from '@/app/components/ProgressBar';
import { Stack } from '@/app/components/Stack';
import { Text } from '@/app/components/Text';
import { useFormat } from '@/app/i18n/useFormat';
import { useAppSelector } from '@/app/store/hooks';

import { selectUploadProgress } from './syncSlice';

export function UploadProgressCard({ runId }: { runId: string }): ReactElement | null {
  const { t } = useTranslation('sync');
  const format = useFormat();
  const progress = useAppSelector(selectUploadProgress);
  if (progress?.runId !== runId) return null;
  const label = t(`status.${progress.stage}`);
  return (
    <Card>
      <Stack direction="row" justify="space-between">
        <Text>{label}</Text>
        <Text color="textMuted">{format.number(progress.fraction * 100, 0)} %</Text>
      </Stack>
      <ProgressBar fraction={progress.fraction} label={label} />
    </Card>
  );
}
