import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/app/components/Badge';
import { Card } from '@/app/components/Card';
import { Stack } from '@/app/components/Stack';
import { Text } from '@/app/components/Text';
import { useReferenceImageUri } from '@/app/features/library/hooks';
import { useLocatedBase } from '@/app/features/setup/useLocatedBase';
import { useFormat } from '@/app/i18n/useFormat';
import { spacing } from '@/app/theme/tokens';
import { useIsLargeText } from '@/app/theme/useIsLargeText';
import type { DeviceRestoreState, RoomDetail } from '@/types/room';

import { useCanUseCamera, useRoomAccess } from '../roomHooks';
import { CroppedImage } from './CroppedImage';

function RestoreBadge({ roomId, state }: { roomId: string; state: DeviceRestoreState | null }): ReactElement {
  const { t } = useTranslation('rooms');
  // A stored alignment holds only in the AR session that made it.
  const isLocated = useLocatedBase()?.roomId === roomId;
  if (!state || (state.isAligned && !isLocated)) return <Badge label={t('anchor.needsRestore')} />;
  return (
    <Badge
      tone={state.isAligned ? 'success' : 'warning'}
      label={t(`anchor.${state.resolution ?? state.result}`)}
    />
  );
}

export function AnchorCard({ room }: { room: RoomDetail }): ReactElement {
  const { t } = useTranslation('rooms');
  const format = useFormat();
  const { anchor } = room;
  const { restoreState } = useRoomAccess(room);
  const canAlign = useCanUseCamera(room) && room.state === 'open';
  const isLargeText = useIsLargeText();
  const imageUri = useReferenceImageUri(anchor?.calibration.id).data;
  const summary = anchor
    ? t('anchor.summary', {
        time: format.relativeDate(anchor.setAt),
        quality: format.number(anchor.calibration.quality, 2),
      })
    : t(canAlign && room.recordingBlock === 'noAnchor' ? 'anchor.calibrate' : 'anchor.missing');
  return (
    <Card testID="shared-anchor" style={styles.card}>
      {!isLargeText && <CroppedImage uri={imageUri} label={t('anchor.image')} style={styles.thumbnail} />}
      <Stack flex direction="row" wrap gap="xs" justify="space-between">
        <View style={styles.titles}>
          <Text variant="bodyStrong">{t('anchor.title')}</Text>
          <Text variant="caption" color="textMuted">
            {summary}
          </Text>
        </View>
        {anchor && canAlign && <RestoreBadge roomId={room.id} state={restoreState} />}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  thumbnail: { width: 52, height: 52 },
  titles: { flexShrink: 1 },
});
