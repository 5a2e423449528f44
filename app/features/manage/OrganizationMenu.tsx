import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/app/components/IconButton';
import { type MenuItem, MenuSheet } from '@/app/components/MenuSheet';
import { navigateBack } from '@/app/components/ScreenHeader';
import { selectUserId } from '@/app/features/account/accountSlice';
import { NameSheet } from '@/app/features/rooms/NameSheet';
import { useRequest } from '@/app/features/rooms/useRequest';
import { useAppSelector } from '@/app/store/hooks';
import type { OrganizationDetail } from '@/types/room';

import { manageApi } from './manageApi';

const { deleteOrganization, removeOrganizationMember } = manageApi.endpoints;

export function OrganizationMenu({
  organization,
}: {
  organization: OrganizationDetail;
}): ReactElement | null {
  const { t } = useTranslation(['manage', 'common']);
  const { send } = useRequest();
  const userId = useAppSelector(selectUserId);
  const [renameOrganization] = manageApi.useRenameOrganizationMutation();
  const [sheet, setSheet] = useState<'menu' | 'name' | null>(null);
  const { id: organizationId, kind, name, canManage, isMember } = organization;
  if (userId === null || !(canManage || isMember)) return null;

  const leaveOrganization = (): Promise<boolean> =>
    send(removeOrganizationMember.initiate({ organizationId, userId }), {
      title: t('leave.question', { name }),
      message: t('leave.message'),
      confirmLabel: t('leave.confirm'),
      isDestructive: true,
    });
  const confirmDeletion = (): Promise<boolean> =>
    send(deleteOrganization.initiate({ organizationId }), {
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
      onPress: async () => (await leaveOrganization()) && navigateBack(),
    },
    canManage && {
      label: t(`${kind}.delete`),
      icon: 'trash-outline',
      isDestructive: true,
      disabledReason: organization.classes.length > 0 ? t('school.hasClasses') : undefined,
      onPress: async () => (await confirmDeletion()) && navigateBack(),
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
