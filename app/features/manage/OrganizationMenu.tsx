import { skipToken } from '@reduxjs/toolkit/query';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/app/components/IconButton';
import { type MenuItem, MenuSheet } from '@/app/components/MenuSheet';
import { selectUserId } from '@/app/features/account/accountSlice';
import { NameSheet } from '@/app/features/rooms/NameSheet';
import { useRequest } from '@/app/features/rooms/useRequest';
import { useAppSelector } from '@/app/store/hooks';
import type { OrganizationDetail } from '@/types/room';

import { isOnlyAdmin } from './isOnlyAdmin';
import { manageApi } from './manageApi';

const { deleteOrganization, removeOrganizationMember } = manageApi.endpoints;

/** The previous screen may be a task or a school that the user can no longer read. */
function openHub(): void {
  router.dismissTo('/manage');
}

export function OrganizationMenu({
  organization,
}: {
  organization: OrganizationDetail;
}): ReactElement | null {
  const { t } = useTranslation(['manage', 'common']);
  const { sendRequest } = useRequest();
  const userId = useAppSelector(selectUserId);
  const [renameOrganization] = manageApi.useRenameOrganizationMutation();
  const [sheet, setSheet] = useState<'menu' | 'name' | null>(null);
  const { id: organizationId, kind, name, canManage, isMember } = organization;
  const tasks = manageApi.useListTasksQuery(
    kind === 'class' ? { classId: organizationId } : skipToken,
  ).currentData;
  const isInUse = organization.classes.length > 0 || tasks?.some(({ roomCount }) => roomCount > 0);
  if (userId === null || !(canManage || isMember)) return null;

  const confirmLeaving = (): Promise<boolean> =>
    sendRequest(removeOrganizationMember.initiate({ organizationId, userId }), {
      title: t('leave.question', { name }),
      message: t('leave.message'),
      confirmLabel: t('leave.confirm'),
      isDestructive: true,
    });
  const confirmDeletion = (): Promise<boolean> =>
    sendRequest(deleteOrganization.initiate({ organizationId }), {
      title: t('deleteQuestion', { name }),
      message: t(`${kind}.deleteMessage`),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });

  const items: (MenuItem | false)[] = [
    canManage && {
      label: t('common:actions.rename'),
      icon: 'pencil-outline',
      onPress: () => setSheet('name'),
    },
    isMember && {
      label: t(`${kind}.leave`),
      icon: 'exit-outline',
      disabledReason: isOnlyAdmin(organization, userId) ? t('members.onlyAdmin') : undefined,
      onPress: async () => (await confirmLeaving()) && openHub(),
    },
    canManage && {
      label: t(`${kind}.delete`),
      icon: 'trash-outline',
      isDestructive: true,
      disabledReason: isInUse ? t(`${kind}.inUse`) : undefined,
      onPress: async () => (await confirmDeletion()) && openHub(),
    },
  ];

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common:actions.more')}
        onPress={() => setSheet('menu')}
      />
      <MenuSheet
        isVisible={sheet === 'menu'}
        title={name}
        items={items.filter((item) => item !== false)}
        onClose={() => setSheet(null)}
      />
      <NameSheet
        isVisible={sheet === 'name'}
        title={t('common:actions.rename')}
        currentName={name}
        onSubmit={(newName) => renameOrganization({ organizationId, name: newName }).unwrap()}
        onClose={() => setSheet(null)}
      />
    </>
  );
}
