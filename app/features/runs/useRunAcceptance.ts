import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/app/components/ConfirmProvider';
import { reviewRun } from '@/app/features/library/runThunks';
import { useAction } from '@/app/store/useAction';
import type { Run } from '@/types/run';

/** Accepts `run` after a confirmation. */
export function useRunAcceptance(run: Run): { acceptRun(): Promise<void>; isAccepting: boolean } {
  const { t } = useTranslation('runs');
  const confirm = useConfirm();
  const { runThunk, isPending } = useAction();

  async function acceptRun(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('review.acceptTitle'),
      message: t('review.acceptMessage'),
      confirmLabel: t('review.accept'),
    });
    if (isConfirmed) await runThunk(reviewRun({ run, decision: 'accepted' }));
  }

  return { acceptRun, isAccepting: isPending };
}
