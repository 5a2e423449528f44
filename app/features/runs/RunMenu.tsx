import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/app/components/ConfirmProvider';
import { IconButton } from '@/app/components/IconButton';
import { MenuSheet, type MenuItem } from '@/app/components/MenuSheet';
import { navigateBack } from '@/app/components/ScreenHeader';
import { showToast } from '@/app/components/toast';
import { useRunPermissions } from '@/app/features/library/hooks';
import { deleteRun } from '@/app/features/library/runThunks';

import { canTimeManually } from './manualTiming/canTimeManually';
import type { LoadedRun } from './RunLoader';
import { useAction } from '@/app/store/useAction';

export function RunMenu({ run, track }: LoadedRun): ReactElement {
  const { t } = useTranslation(['runs', 'common']);
  const confirm = useConfirm();
  const { runThunk } = useAction();
  const { canEdit, canDelete } = useRunPermissions(run);
  const [isVisible, setIsVisible] = useState(false);
  const editRestriction = canEdit
    ? undefined
    : t(run.state === 'accepted' ? 'actions.frozen' : 'actions.notOwner');

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('actions.deleteTitle'),
      message: t('actions.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed && (await runThunk(deleteRun(run.id)))) {
      navigateBack();
      showToast('success', t('actions.deleted'));
    }
  }

  const manualTimingItem: MenuItem = {
    label: t('manual.title'),
    icon: 'stopwatch-outline',
    disabledReason: editRestriction,
    onPress: () => router.push(`/runs/${run.id}/manual-timing`),
  };
  const items: MenuItem[] = [
    {
      label: t('actions.correct'),
      icon: 'options-outline',
      disabledReason: editRestriction,
      onPress: () => router.push(`/runs/${run.id}/edit`),
    },
    ...(canTimeManually(run, track) ? [manualTimingItem] : []),
    {
      label: t('common:actions.delete'),
      icon: 'trash-outline',
      isDestructive: true,
      disabledReason: canDelete ? undefined : t('actions.cannotDelete'),
      onPress: confirmDeletion,
    },
  ];

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common:actions.more')}
        onPress={() => setIsVisible(true)}
      />
      <MenuSheet
        isVisible={isVisible}
        title={t('code', { code: run.displayCode })}
        items={items}
        onClose={() => setIsVisible(false)}
      />
    </>
  );
}
