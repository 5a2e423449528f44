import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/app/components/Banner';
import { Stack } from '@/app/components/Stack';
import { Text } from '@/app/components/Text';
import { useFormat } from '@/app/i18n/useFormat';

import { ToolButton } from '../components/ToolButton';
import type { VideoDetails } from './videoTasks';

interface VideoHeadingProps {
  fileName: string;
  details: VideoDetails;
  onClose(): void;
}

/** Names the open video, and says when its end is missing. */
export function VideoHeading({ fileName, details, onClose }: VideoHeadingProps): ReactElement {
  const { t } = useTranslation('videoAnalysis');
  const format = useFormat();
  const { imageSize, frameRateHz, durationMs, missingDurationMs } = details;
  const duration = format.duration(durationMs);

  return (
    <>
      <Stack direction="row">
        <Stack flex gap="none">
          <Text role="heading" variant="bodyStrong" numberOfLines={1}>
            {fileName}
          </Text>
          <Text variant="caption" color="textMuted">
            {t('summary', { ...imageSize, frameRate: format.trimmed(frameRateHz, 2), duration })}
          </Text>
        </Stack>
        <ToolButton icon="close" label={t('close.label')} onPress={onClose} />
      </Stack>
      {missingDurationMs > 0 && (
        <Banner
          tone="warning"
          title={t('truncated.title')}
          message={t('truncated.message', { missingDuration: format.duration(missingDurationMs) })}
        />
      )}
    </>
  );
}
