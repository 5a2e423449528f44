import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuSheet } from '@/app/components/MenuSheet';
import type { RoomMember } from '@/types/room';

import { roomsApi } from '../roomsApi';
import { useRequest } from '../useRequest';

const { changeRole, handOverRoom, removeMember } = roomsApi.endpoints;

interface MemberMenuProps {
  roomId: string;
  member: RoomMember;
  onClose(): void;
}

export function MemberMenu({ roomId, member, onClose }: MemberMenuProps): ReactElement {
  const { t } = useTranslation('rooms', { keyPrefix: 'members' });
  const { sendRequest } = useRequest();
  const name = member.displayName || t('unnamed');
  const target = { roomId, userId: member.userId };
  const isObserver = member.role === 'observer';
  return (
    <MenuSheet
      isVisible
      title={name}
      onClose={onClose}
      items={[
        {
          label: t(isObserver ? 'makeParticipant' : 'makeObserver'),
          icon: isObserver ? 'videocam-outline' : 'eye-outline',
          onPress: () =>
            sendRequest(changeRole.initiate({ ...target, role: isObserver ? 'participant' : 'observer' })),
        },
        {
          label: t('handOver.action'),
          icon: 'swap-horizontal',
          onPress: () =>
            sendRequest(handOverRoom.initiate(target), {
              title: t('handOver.question', { name }),
              message: t('handOver.message'),
              confirmLabel: t('handOver.action'),
            }),
        },
        {
          label: t('remove.action'),
          icon: 'person-remove-outline',
          isDestructive: true,
          onPress: () =>
            sendRequest(removeMember.initiate(target), {
              title: t('remove.question', { name }),
              message: t('remove.message'),
              confirmLabel: t('remove.confirm'),
              isDestructive: true,
            }),
        },
      ]}
    />
  );
}
