import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/app/components/Button';
import { EmptyState } from '@/app/components/EmptyState';
import { Screen } from '@/app/components/Screen';
import { useAnnouncement } from '@/app/components/useAnnouncement';
import { draftSet } from '@/app/features/setup/benchSlice';
import { useAppDispatch } from '@/app/store/hooks';
import type { Conditions } from '@/types/parameters';
import type { RoomDetail } from '@/types/room';

/** Shown before the camera steps, whose result could not be reported to the room. */
export function RestoreOffline({
  room,
  conditions,
}: {
  room: RoomDetail;
  conditions: Conditions;
}): ReactElement {
  const { t } = useTranslation(['restore', 'common', 'roomCapture']);
  const dispatch = useAppDispatch();
  const title = t('common:states.needsConnection');
  useAnnouncement(title);

  function openSoloSetup(): void {
    dispatch(draftSet(conditions));
    router.replace('/setup');
  }

  return (
    <Screen title={t('title', { room: room.name })}>
      <EmptyState icon="cloud-offline-outline" tone="warning" title={title} message={t('offline')}>
        {room.recordingBlock !== 'observer' && (
          <Button label={t('roomCapture:room.recordSolo')} onPress={openSoloSetup} />
        )}
      </EmptyState>
    </Screen>
  );
}
