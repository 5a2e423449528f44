import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/app/components/Card';
import { IconButton } from '@/app/components/IconButton';
import { ProgressBar } from '@/app/components/ProgressBar';
import { Stack } from '@/app/components/Stack';
import { Text } from '@/app/components/Text';
import { useFormat } from '@/app/i18n/useFormat';
import { useAppDispatch, useAppSelector } from '@/app/store/hooks';

import { selectUploadProgress } from './syncSlice';
import { pauseVideoUpload } from './syncThunks';

export function UploadProgressCard({ runId }: { runId: string }): ReactElement | null {
  const { t } = useTranslation('sync');
  const dispatch = useAppDispatch();
  const format = useFormat();
  const progress = useAppSelector(selectUploadProgress);
  if (progress?.runId !== runId) return null;
  const label = t(`status.${progress.stage}`);
  return (
    <Card>
      <Stack direction="row">
        <Stack flex>
          <Text>{label}</Text>
        </Stack>
        <Text color="textMuted">{format.percent(progress.fraction, { decimalCount: 0 })}</Text>
        {progress.stage === 'video' && (
          <IconButton
            variant="tinted"
            icon="pause"
            label={t('status.pause')}
            onPress={() => dispatch(pauseVideoUpload(runId))}
          />
        )}
      </Stack>
      <ProgressBar fraction={progress.fraction} label={label} />
    </Card>
  );
}
