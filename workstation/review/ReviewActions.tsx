import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/app/components/Chip';
import { useConfirm } from '@/app/components/ConfirmProvider';
import type { ServerRun } from '@/app/services/api/runRequests';

import { ToolButton } from '../components/ToolButton';
import { useWorkstationDispatch } from '../store/hooks';
import { rejectionStarted } from '../store/viewSlice';
import { useRunReview } from './useRunReview';

interface ReviewActionsProps {
  run: ServerRun;
  /** Icons without labels, for a table's row. */
  isCompact?: boolean;
}

/** Accept and reject, for a run that awaits this user's decision. */
export function ReviewActions({ run, isCompact = false }: ReviewActionsProps): ReactElement | null {
  const { t } = useTranslation('workstation', { keyPrefix: 'review' });
  const dispatch = useWorkstationDispatch();
  const confirm = useConfirm();
  const { submitReview, isSubmitting } = useRunReview();
  const code = run.displayCode;
  if (!run.canReview || run.state !== 'analysed') return null;

  async function acceptRun(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('acceptTitle', { code }),
      message: t('acceptMessage'),
      confirmLabel: t('accept'),
    });
    if (isConfirmed) await submitReview({ run, decision: 'accepted' });
  }

  const rejectRun = (): void => void dispatch(rejectionStarted(run));

  return isCompact ? (
    <>
      <ToolButton icon="close" label={t('rejectRun', { code })} disabled={isSubmitting} onPress={rejectRun} />
      <ToolButton
        variant="tinted"
        icon="checkmark"
        label={t('acceptRun', { code })}
        disabled={isSubmitting}
        onPress={acceptRun}
      />
    </>
  ) : (
    <>
      <Chip label={t('reject')} disabled={isSubmitting} onPress={rejectRun} />
      <Chip icon="checkmark" label={t('accept')} disabled={isSubmitting} onPress={acceptRun} />
    </>
  );
}
