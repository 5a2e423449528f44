import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/app/components/Avatar';
import { Badge } from '@/app/components/Badge';
import { ListGroup } from '@/app/components/ListGroup';
import { ListRow } from '@/app/components/ListRow';
import { MenuSheet } from '@/app/components/MenuSheet';
import { SectionHeader } from '@/app/components/SectionHeader';
import { Text } from '@/app/components/Text';
import { useRequest } from '@/app/features/rooms/useRequest';
import type { OrganizationDetail, OrganizationMember } from '@/types/room';

import { AddMemberSheet } from './AddMemberSheet';
import { manageApi } from './manageApi';

const { updateOrganizationMember, removeOrganizationMember } = manageApi.endpoints;

interface MemberMenuProps {
  organizationId: string;
  member: OrganizationMember;
  onClose(): void;
}

function MemberMenu({ organizationId, member, onClose }: MemberMenuProps): ReactElement {
  const { t } = useTranslation(['manage', 'rooms']);
  const { send } = useRequest();
  const target = { organizationId, userId: member.userId };
  const name = member.displayName || t('rooms:members.unnamed');
  const adminChange = member.isAdmin ? 'revokeAdmin' : 'makeAdmin';
  return (
    <MenuSheet
      isVisible
      title={name}
      onClose={onClose}
      items={[
        {
          label: t(`members.${adminChange}.action`),
          icon: 'key-outline',
          onPress: () =>
            send(updateOrganizationMember.initiate({ ...target, isAdmin: !member.isAdmin }), {
              title: t(`members.${adminChange}.question`, { name }),
              message: t('members.adminHint'),
              confirmLabel: t(`members.${adminChange}.action`),
            }),
        },
        {
          label: t('members.remove.action'),
          icon: 'person-remove-outline',
          isDestructive: true,
          onPress: () =>
            send(removeOrganizationMember.initiate(target), {
              title: t('members.remove.question', { name }),
              message: t('members.remove.message'),
              confirmLabel: t('members.remove.action'),
              isDestructive: true,
            }),
        },
      ]}
    />
  );
}

export function OrganizationMembers({ organization }: { organization: OrganizationDetail }): ReactElement {
  const { t } = useTranslation(['manage', 'rooms']);
  const [isAdding, setIsAdding] = useState(false);
  const [selectedMember, setSelectedMember] = useState<OrganizationMember | null>(null);
  return (
    <>
      <SectionHeader
        title={t('members.title')}
        action={{ label: t('members.add'), onPress: () => setIsAdding(true) }}
      />
      <ListGroup>
        {organization.members.map((member) => (
          <ListRow
            key={member.userId}
            leading={<Avatar name={member.displayName} />}
            title={member.displayName || t('rooms:members.unnamed')}
            subtitle={member.email ?? undefined}
            trailing={member.isAdmin ? <Badge tone="primary" label={t('members.admin')} /> : undefined}
            onPress={() => setSelectedMember(member)}
          />
        ))}
      </ListGroup>
      <Text variant="caption" color="textMuted">
        {t(`${organization.kind}.memberHint`)}
      </Text>
      <AddMemberSheet
        organizationId={organization.id}
        isVisible={isAdding}
        onClose={() => setIsAdding(false)}
      />
      {selectedMember && (
        <MemberMenu
          organizationId={organization.id}
          member={selectedMember}
          onClose={() => setSelectedMember(null)}
        />
      )}
    </>
  );
}
