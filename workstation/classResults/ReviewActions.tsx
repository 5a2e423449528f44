import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/app/components/ConfirmProvider';
import { IconButton } from '@/app/components/IconButton';
import { RejectSheet } from '@/app/components/RejectSheet';
import { Stack } from '@/app/components/Stack';
import type { ServerRun } from '@/app/services/api/runRequests';
import { useErrorToast } from '@/app/services/api/useErrorMessage';

import { useWorkstationDispatch } from '../store/hooks';
import { serverApi } from '../store/serverApi';
import { recordingOpened } from '../store/viewSlice';

/** Replay, and for the room's host accept and reject while the run awaits a decision. */
export function ReviewActions({ run }: { run: ServerRun }): ReactElement {
  const { t } = useTranslation('workstation');
  const dispatch = useWorkstationDispatch();
  const confirm = useConfirm();
  const showErrorToast = useErrorToast();
  const [reviewRun, { isLoading }] = serverApi.useReviewRunMutation();
  // The run as it was when the sheet opened, so that an edit made meanwhile is not rejected unseen.
  const [runToReject, setRunToReject] = useState<ServerRun | null>(null);
  const code = run.displayCode;

  async function submitReview(review: Parameters<typeof reviewRun>[0]): Promise<boolean> {
    const { error } = await reviewRun(review);
    if (error) showErrorToast(error);
    return !error;
  }

  async function acceptRun(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('results.acceptTitle', { code }),
      message: t('results.acceptMessage'),
      confirmLabel: t('results.accept'),
    });
    if (isConfirmed) await submitReview({ run, decision: 'accepted' });
  }

  return (
    <Stack direction="row" gap="xs">
      {run.canReview && run.state === 'analysed' && (
        <>
          <IconButton
            variant="tinted"
            icon="checkmark"
            label={t('results.acceptRun', { code })}
            disabled={isLoading}
            onPress={acceptRun}
          />
          <IconButton
            icon="close"
            label={t('results.rejectRun', { code })}
            disabled={isLoading}
            onPress={() => setRunToReject(run)}
          />
        </>
      )}
      <IconButton
        icon="play-circle-outline"
        label={t('results.replayRun', { code })}
        onPress={() => dispatch(recordingOpened({ kind: 'archive', runId: run.id }))}
      />
      <RejectSheet
        isVisible={runToReject !== null}
        onClose={() => setRunToReject(null)}
        onSubmit={(comment) =>
          submitReview({ run: runToReject ?? run, decision: 'rejected', comment: comment || undefined })
        }
      />
    </Stack>
  );
}
