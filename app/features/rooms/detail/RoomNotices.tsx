import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/app/components/Banner';
import { selectUserId } from '@/app/features/account/accountSlice';
import { SessionExpiredBanner } from '@/app/features/account/SessionExpiredBanner';
import { useAppSelector } from '@/app/store/hooks';
import type { RoomDetail } from '@/types/room';

import { useConnectionStatus } from '../RealtimeProvider';
import { roomsApi } from '../roomsApi';
import { useRequest } from '../useRequest';
import { LiveRunNotice } from './LiveRunNotice';

function StateNotice({ room }: { room: RoomDetail }): ReactElement | null {
  const { t } = useTranslation('rooms', { keyPrefix: 'notices' });
  const status = useConnectionStatus();
  if (status === 'reconnecting') {
    return (
      <Banner
        tone="warning"
        icon="cloud-offline-outline"
        title={t('reconnecting.title')}
        message={t('reconnecting.message')}
      />
    );
  }
  if (room.state === 'closed') {
    return (
      <Banner tone="neutral" icon="lock-closed" title={t('closed.title')} message={t('closed.message')} />
    );
  }
  if (!room.pauseReason) return null;
  const message = t(room.myRole === 'host' ? 'paused.forHost' : `paused.${room.pauseReason}`);
  return <Banner tone="warning" icon="pause-circle" title={t('paused.title')} message={message} />;
}

export function RoomNotices({ room }: { room: RoomDetail }): ReactElement {
  const { t } = useTranslation('rooms');
  const { send } = useRequest();
  const status = useConnectionStatus();
  const userId = useAppSelector(selectUserId);
  const withdrawProposal = (): Promise<boolean> =>
    send(roomsApi.endpoints.discardAnchorProposal.initiate({ roomId: room.id }));
  return (
    <>
      <SessionExpiredBanner />
      <StateNotice room={room} />
      {status === 'connected' && <LiveRunNotice roomId={room.id} />}
      {room.myRole !== 'host' && room.anchorProposal?.setBy?.id === userId && (
        <Banner
          icon="time"
          message={t('proposal.waiting')}
          action={{ label: t('proposal.withdraw'), onPress: withdrawProposal }}
        />
      )}
    </>
  );
}
