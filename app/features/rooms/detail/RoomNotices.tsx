import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/app/components/Banner';
import { selectUserId } from '@/app/features/account/accountSlice';
import { SessionExpiredBanner } from '@/app/features/account/SessionExpiredBanner';
import { useAppSelector } from '@/app/store/hooks';
import type { RoomDetail } from '@/types/room';

import { useConnectionStatus } from '../RealtimeProvider';
import { roomsApi } from '../roomsApi';
import { RoomStateNotice } from '../RoomStateNotice';
import { useRequest } from '../useRequest';
import { LiveRunNotice } from './LiveRunNotice';

export function RoomNotices({ room }: { room: RoomDetail }): ReactElement {
  const { t } = useTranslation('rooms');
  const { sendRequest } = useRequest();
  const status = useConnectionStatus();
  const userId = useAppSelector(selectUserId);
  const withdrawProposal = (): Promise<boolean> =>
    sendRequest(roomsApi.endpoints.discardAnchorProposal.initiate({ roomId: room.id }));
  return (
    <>
      <SessionExpiredBanner />
      {status === 'reconnecting' ? (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          title={t('notices.reconnecting.title')}
          message={t('notices.reconnecting.message')}
        />
      ) : (
        <RoomStateNotice room={room} />
      )}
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
