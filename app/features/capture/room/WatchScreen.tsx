import { useKeepAwake } from 'expo-keep-awake';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/app/components/Banner';
import { Button } from '@/app/components/Button';
import { EmptyState } from '@/app/components/EmptyState';
import { Screen } from '@/app/components/Screen';
import { Text } from '@/app/components/Text';
import { SessionExpiredBanner } from '@/app/features/account/SessionExpiredBanner';
import { NoArNotice } from '@/app/features/rooms/NoArNotice';
import { useConnectionStatus } from '@/app/features/rooms/RealtimeProvider';
import { useCanUseCamera } from '@/app/features/rooms/roomHooks';
import { RoomStateNotice } from '@/app/features/rooms/RoomStateNotice';
import { getRestoreHref } from '@/app/features/setup/runRoutes';
import type { RoomDetail } from '@/types/room';

import { LiveRunCards } from './LiveRunCards';
import { useWatchedRun } from './useWatchedRun';

/** A room's drops as they happen, without the camera. */
export function WatchScreen({ room }: { room: RoomDetail }): ReactElement {
  const { t } = useTranslation('roomCapture');
  const { run, phones, storedRunId } = useWatchedRun(room.id);
  const isReconnecting = useConnectionStatus() === 'reconnecting';
  const canFollow = useCanUseCamera(room) && room.state === 'open';
  const isStored = run !== null && run.runId === storedRunId;
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  const footer = (isStored || canFollow) && (
    <>
      {isStored && (
        <Button
          label={t('watch.openRun')}
          onPress={() => router.push({ pathname: '/runs/[runId]', params: { runId: run.runId } })}
        />
      )}
      {canFollow && !room.anchor && (
        <Text variant="caption" color="textMuted" align="center">
          {t('watch.noAnchor')}
        </Text>
      )}
      {canFollow && (
        <Button
          variant="secondary"
          icon="camera-outline"
          label={t('watch.follow')}
          disabled={!room.anchor}
          onPress={() => router.replace(getRestoreHref(room.id))}
        />
      )}
    </>
  );

  return (
    <Screen title={room.name} subtitle={t('watch.subtitle')} footer={footer}>
      <SessionExpiredBanner />
      {isReconnecting ? (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          title={t('room.reconnecting.title')}
          message={t('watch.reconnecting')}
        />
      ) : (
        <RoomStateNotice room={room} />
      )}
      {run ? (
        <LiveRunCards run={run} phones={phones} />
      ) : (
        <EmptyState title={t('watch.emptyTitle')} message={t('watch.emptyMessage')} />
      )}
      <NoArNotice />
    </Screen>
  );
}
