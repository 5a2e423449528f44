import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/app/components/Banner';
import type { RoomDetail } from '@/types/room';

/** Renders nothing unless `room` is closed or paused. */
export function RoomStateNotice({ room }: { room: RoomDetail }): ReactElement | null {
  const { t } = useTranslation('rooms', { keyPrefix: 'notices' });
  const isHost = room.myRole === 'host';
  if (room.state === 'closed') {
    const message = t(isHost ? 'closed.forHost' : 'closed.message');
    return <Banner tone="neutral" icon="lock-closed" title={t('closed.title')} message={message} />;
  }
  if (!room.pauseReason) return null;
  const message = t(isHost ? 'paused.forHost' : `paused.${room.pauseReason}`);
  return <Banner tone="warning" icon="pause-circle" title={t('paused.title')} message={message} />;
}
