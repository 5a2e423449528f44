import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type MenuItem, MenuSheet } from '@/app/components/MenuSheet';
import { selectUserId } from '@/app/features/account/accountSlice';
import { useRequest } from '@/app/features/rooms/useRequest';
import { useAppSelector } from '@/app/store/hooks';
import type { OrganizationDetail, OrganizationMember } from '@/types/room';

import { isOnlyAdmin } from './isOnlyAdmin';
import { manageApi } from './manageApi';

const { updateOrganizationMember, removeOrganizationMember } = manageApi.endpoints;

interface OrganizationMemberMenuProps {
  organization: OrganizationDetail;
  member: OrganizationMember;
  onClose(): void;
}

export function OrganizationMemberMenu({
  organization,
  member,
  onClose,
}: OrganizationMemberMenuProps): ReactElement {
  const { t } = useTranslation(['manage', 'rooms']);
  const { sendRequest } = useRequest();
  const isSelf = useAppSelector(selectUserId) === member.userId;
  const target = { organizationId: organization.id, userId: member.userId };
  const name = member.displayName || t('rooms:members.unnamed');
  const adminChange = member.isAdmin ? 'revokeAdmin' : 'makeAdmin';
  const disabledReason = isOnlyAdmin(organization, member.userId) ? t('members.onlyAdmin') : undefined;

  const adminItem: MenuItem = {
    label: t(`members.${adminChange}.action`),
    icon: 'key-outline',
    disabledReason,
    onPress: () =>
      sendRequest(updateOrganizationMember.initiate({ ...target, isAdmin: !member.isAdmin }), {
        title: t(`members.${adminChange}.question`, { name }),
        message: t('members.adminHint'),
        confirmLabel: t(`members.${adminChange}.action`),
      }),
  };
  const removalItem: MenuItem = {
    label: t('members.remove.action'),
    icon: 'person-remove-outline',
    isDestructive: true,
    disabledReason,
    onPress: () =>
      sendRequest(removeOrganizationMember.initiate(target), {
        title: t('members.remove.question', { name }),
        message: t('members.remove.message'),
        confirmLabel: t('members.remove.action'),
        isDestructive: true,
      }),
  };
  // Removing oneself is `OrganizationMenu`'s Leave, which also navigates away.
  return (
    <MenuSheet
      isVisible
      title={name}
      items={isSelf ? [adminItem] : [adminItem, removalItem]}
      onClose={onClose}
    />
  );
}
