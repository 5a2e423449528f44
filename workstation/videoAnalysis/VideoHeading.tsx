import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/app/components/Badge';
import { useConfirm } from '@/app/components/ConfirmProvider';
import { IconButton } from '@/app/components/IconButton';
import { Stack } from '@/app/components/Stack';
import { Text } from '@/app/components/Text';
import { useFormat } from '@/app/i18n/useFormat';

import type { VideoDetails } from './videoTasks';

interface VideoHeadingProps {
  fileName: string;
  details: VideoDetails;
  onClose(): void;
}

/** Names the open video. Closing it, or leaving the page, asks first. */
export function VideoHeading({ fileName, details, onClose }: VideoHeadingProps): ReactElement {
  const { t } = useTranslation('videoAnalysis');
  const format = useFormat();
  const confirm = useConfirm();

  useEffect(() => {
    const askBeforeUnload = (event: BeforeUnloadEvent): void => event.preventDefault();
    window.addEventListener('beforeunload', askBeforeUnload);
    return () => window.removeEventListener('beforeunload', askBeforeUnload);
  }, []);

  async function closeVideo(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('close.question'),
      message: t('close.message'),
      confirmLabel: t('close.label'),
      isDestructive: true,
    });
    if (isConfirmed) onClose();
  }

  return (
    <Stack direction="row">
      <Stack flex gap="none">
        <Text role="heading" variant="bodyStrong" numberOfLines={1}>
          {fileName}
        </Text>
        <Text variant="caption" color="textMuted">
          {t('summary', {
            ...details.imageSize,
            frameRate: format.significant(details.frameRateHz, 4),
            duration: format.duration(details.durationMs),
          })}
        </Text>
      </Stack>
      <Badge tone="primary" icon="videocam-outline" label={t('fixedCamera.title')} />
      <IconButton icon="close" label={t('close.label')} onPress={closeVideo} />
    </Stack>
  );
}
