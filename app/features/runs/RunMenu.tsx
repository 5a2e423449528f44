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
import { useAction } from '@/app/store/useAction';
import { removeManualTiming } from '@/utils/analysis/runUpdates';

import { canTimeManually } from './manualTiming/canTimeManually';
import type { LoadedRun } from './RunLoader';
import { saveRunUpdate } from './saveRunUpdate';
import { useEditRestriction } from './useEditRestriction';
import { useRunAcceptance } from './useRunAcceptance';

export function RunMenu({ run, track, attachments }: LoadedRun): ReactElement {
  const { t } = useTranslation(['runs', 'common']);
  const confirm = useConfirm();
  const { runThunk } = useAction();
  const { canReview, canDelete } = useRunPermissions(run);
  const { acceptRun } = useRunAcceptance(run);
  const [isVisible, setIsVisible] = useState(false);
  const editRestriction = useEditRestriction(run)?.message;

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

  async function confirmTimingRemoval(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('manual.removeTitle'),
      message: t('manual.removeMessage'),
      confirmLabel: t('manual.removeConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) await runThunk(saveRunUpdate(removeManualTiming(run, track, attachments.views)));
  }

  const items: MenuItem[] = [
    {
      label: t('actions.correct'),
      icon: 'options-outline',
      disabledReason: editRestriction,
      onPress: () => router.push(`/runs/${run.id}/edit`),
    },
  ];
  if (canTimeManually(run, track)) {
    items.push({
      label: t('manual.title'),
      icon: 'stopwatch-outline',
      disabledReason: editRestriction,
      onPress: () => router.push(`/runs/${run.id}/manual-timing`),
    });
  }
  if (run.manualTiming && run.video && track.observations.length > 0) {
    items.push({
      label: t('manual.remove'),
      icon: 'arrow-undo-outline',
      disabledReason: editRestriction,
      onPress: confirmTimingRemoval,
    });
  }
  if (run.state === 'rejected' && canReview) {
    items.push({ label: t('review.accept'), icon: 'checkmark-circle-outline', onPress: acceptRun });
  }
  items.push({
    label: t('common:actions.delete'),
    icon: 'trash-outline',
    isDestructive: true,
    disabledReason: canDelete ? undefined : t('actions.cannotDelete'),
    onPress: confirmDeletion,
  });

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
