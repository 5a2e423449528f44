import { useKeepAwake } from 'expo-keep-awake';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/app/components/Banner';
import { Button } from '@/app/components/Button';
import { useArSupport } from '@/app/components/camera/useArSupport';
import { EmptyState } from '@/app/components/EmptyState';
import { Screen } from '@/app/components/Screen';
import { Text } from '@/app/components/Text';
import { useConnectionStatus } from '@/app/features/rooms/RealtimeProvider';
import { getRestoreHref } from '@/app/features/setup/runRoutes';
import type { RoomDetail } from '@/types/room';

import { LiveRunCards } from './LiveRunCards';
import { useWatchedRun } from './useWatchedRun';

/** A room's drops as they happen, without the camera. */
export function WatchScreen({ room }: { room: RoomDetail }): ReactElement {
  const { t } = useTranslation('capture');
  const { run, phones, storedRunId } = useWatchedRun(room.id);
  const isConnected = useConnectionStatus() === 'connected';
  const canFollow = useArSupport() === true && room.myRole !== null;
  const pauseReason = room.pauseReason === null ? null : 'paused';
  const roomBlock = room.state === 'closed' ? 'closed' : pauseReason;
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
      {!isConnected && (
        <Banner tone="warning" title={t('room.reconnecting.title')} message={t('watch.reconnecting')} />
      )}
      {isConnected && roomBlock && (
        <Banner
          tone="warning"
          title={t(`room.${roomBlock}.title`)}
          message={t(`room.${roomBlock}.message`)}
        />
      )}
      {run ? (
        <LiveRunCards run={run} phones={phones} />
      ) : (
        <EmptyState title={t('watch.emptyTitle')} message={t('watch.emptyMessage')} />
      )}
    </Screen>
  );
}
