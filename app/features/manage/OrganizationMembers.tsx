import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/app/components/Avatar';
import { PagedListGroup } from '@/app/components/PagedListGroup';
import { SectionHeader } from '@/app/components/SectionHeader';
import { Text } from '@/app/components/Text';
import { selectUserId } from '@/app/features/account/accountSlice';
import { BadgeRow } from '@/app/features/rooms/BadgeRow';
import { useAppSelector } from '@/app/store/hooks';
import type { OrganizationDetail, OrganizationMember } from '@/types/room';
import { addBreakPoints } from '@/utils/formats/addBreakPoints';

import { AddMemberSheet } from './AddMemberSheet';
import { OrganizationMemberMenu } from './OrganizationMemberMenu';

function MemberRow({ member, onPress }: { member: OrganizationMember; onPress(): void }): ReactElement {
  const { t } = useTranslation(['manage', 'rooms']);
  const isSelf = useAppSelector(selectUserId) === member.userId;
  const name = member.displayName || t('rooms:members.unnamed');
  return (
    <BadgeRow
      leading={<Avatar name={name} />}
      title={isSelf ? t('rooms:members.self', { name }) : name}
      subtitle={addBreakPoints(member.email ?? '')}
      badge={member.isAdmin ? { tone: 'primary', label: t('members.admin') } : null}
      hasMenu
      onPress={onPress}
    />
  );
}

export function OrganizationMembers({ organization }: { organization: OrganizationDetail }): ReactElement {
  const { t } = useTranslation('manage');
  const [isAdding, setIsAdding] = useState(false);
  const [selectedMember, setSelectedMember] = useState<OrganizationMember | null>(null);
  return (
    <>
      <SectionHeader
        title={t('members.title')}
        action={{ label: t('members.add'), onPress: () => setIsAdding(true) }}
      />
      <PagedListGroup
        items={organization.members}
        renderRow={(member) => (
          <MemberRow key={member.userId} member={member} onPress={() => setSelectedMember(member)} />
        )}
      />
      <Text variant="caption" color="textMuted">
        {t(`${organization.kind}.memberHint`)}
      </Text>
      <AddMemberSheet
        organizationId={organization.id}
        isVisible={isAdding}
        onClose={() => setIsAdding(false)}
      />
      {selectedMember && (
        <OrganizationMemberMenu
          organization={organization}
          member={selectedMember}
          onClose={() => setSelectedMember(null)}
        />
      )}
    </>
  );
}
