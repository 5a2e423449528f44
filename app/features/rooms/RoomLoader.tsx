import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/app/components/Screen';
import type { RoomDetail } from '@/types/room';

import { isNotFoundError, LoadState, UnavailableState } from './LoadState';
import { useRoom } from './roomHooks';

interface RoomLoaderProps {
  roomId: string;
  /** Of the loading and error screens. */
  title: string;
  children(room: RoomDetail): ReactElement;
}

export function RoomLoader({ roomId, title, children }: RoomLoaderProps): ReactElement {
  const { t } = useTranslation('rooms', { keyPrefix: 'detail.notMember' });
  const { data: room, error, refetch } = useRoom(roomId);
  if (room) return children(room);
  return (
    <Screen title={title} onRefresh={refetch}>
      {isNotFoundError(error) ? (
        <UnavailableState icon="exit-outline" title={t('title')} message={t('message')} />
      ) : (
        <LoadState error={error} refetch={refetch} cardHeights={[144, 76, 44, 200]} />
      )}
    </Screen>
  );
}
