import { sort } from 'd3-array';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/app/components/Avatar';
import { Button } from '@/app/components/Button';
import { ListGroup } from '@/app/components/ListGroup';
import { ListRow } from '@/app/components/ListRow';
import { SectionHeader } from '@/app/components/SectionHeader';
import { selectUserId } from '@/app/features/account/accountSlice';
import { useAppSelector } from '@/app/store/hooks';
import { useTheme } from '@/app/theme/ThemeProvider';
import { radius } from '@/app/theme/tokens';
import type { RoomDetail, RoomMember, RoomRole } from '@/types/room';

import { BadgeRow } from '../BadgeRow';
import { roomsApi } from '../roomsApi';
import { useRequest } from '../useRequest';
import { MemberMenu } from './MemberMenu';

const ROLE_ORDER: RoomRole[] = ['host', 'participant', 'observer'];

function MemberRow({ member, onPress }: { member: RoomMember; onPress?(): void }): ReactElement {
  const { t } = useTranslation('rooms');
  const { colors } = useTheme();
  const isSelf = useAppSelector(selectUserId) === member.userId;
  const name = member.displayName || t('members.unnamed');
  return (
    <View testID="room-member">
      <BadgeRow
        leading={
          <View>
            <Avatar name={name} />
            {member.isOnline && (
              <View
                style={[styles.presence, { backgroundColor: colors.success, borderColor: colors.surface }]}
              />
            )}
          </View>
        }
        title={isSelf ? t('members.self', { name }) : name}
        subtitle={t(member.isOnline ? 'members.online' : 'members.offline')}
        badge={{ tone: member.role === 'host' ? 'primary' : 'neutral', label: t(`roles.${member.role}`) }}
        hasMenu={onPress !== undefined}
        onPress={onPress}
      />
    </View>
  );
}

function RemovedMembers({ room }: { room: RoomDetail }): ReactElement {
  const { t } = useTranslation('rooms');
  const { sendRequest, isPending } = useRequest();
  const readmitMember = (userId: string): Promise<boolean> =>
    sendRequest(roomsApi.endpoints.changeRole.initiate({ roomId: room.id, userId, role: 'participant' }));
  return (
    <>
      <SectionHeader title={t('members.removed')} />
      <ListGroup>
        {room.removedMembers.map(({ id, displayName }) => (
          <ListRow
            key={id}
            title={displayName || t('members.unnamed')}
            trailing={
              <Button
                variant="secondary"
                isCompact
                label={t('members.readmit')}
                disabled={isPending}
                onPress={() => readmitMember(id)}
              />
            }
          />
        ))}
      </ListGroup>
    </>
  );
}

export function MemberList({ room }: { room: RoomDetail }): ReactElement {
  const [selectedUserId, setSelectedUserId] = useState<string | null>(null);
  const canManage = (member: RoomMember): boolean => room.myRole === 'host' && member.role !== 'host';
  const selectedMember = room.members.filter(canManage).find(({ userId }) => userId === selectedUserId);
  return (
    <>
      <ListGroup>
        {sort(room.members, ({ role }) => ROLE_ORDER.indexOf(role)).map((member) => (
          <MemberRow
            key={member.userId}
            member={member}
            onPress={canManage(member) ? () => setSelectedUserId(member.userId) : undefined}
          />
        ))}
      </ListGroup>
      {room.removedMembers.length > 0 && <RemovedMembers room={room} />}
      {selectedMember && (
        <MemberMenu roomId={room.id} member={selectedMember} onClose={() => setSelectedUserId(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  presence: {
    position: 'absolute',
    right: -1,
    bottom: -1,
    width: 14,
    height: 14,
    borderRadius: radius.pill,
    borderWidth: 2,
  },
});
