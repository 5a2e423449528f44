import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/app/components/Button';
import { ButtonRow } from '@/app/components/ButtonRow';
import { useConfirm } from '@/app/components/ConfirmProvider';
import { RejectSheet } from '@/app/components/RejectSheet';
import { Text } from '@/app/components/Text';
import { showToast } from '@/app/components/toast';
import { useAction } from '@/app/store/useAction';
import type { Run } from '@/types/run';

import { reviewApi } from './reviewApi';

export function ReviewActions({ runs, onReviewed }: { runs: Run[]; onReviewed(): void }): ReactElement {
  const { t } = useTranslation('rooms', { keyPrefix: 'review' });
  const confirm = useConfirm();
  const { runThunk, isPending } = useAction();
  const [isRejecting, setIsRejecting] = useState(false);
  const count = runs.length;

  function reviewRuns(decision: 'accepted' | 'rejected', comment = ''): Promise<boolean> {
    const review = {
      decision,
      comment: comment || null,
      runs: runs.map(({ id, revision }) => ({ id, revision })),
    };
    return runThunk(async (dispatch) => {
      const { reviewedCount, skippedCount } = await dispatch(
        reviewApi.endpoints.reviewRuns.initiate(review),
      ).unwrap();
      if (skippedCount > 0) showToast('error', t('skipped', { count: skippedCount }));
      else showToast('success', t(decision, { count: reviewedCount }));
      onReviewed();
    });
  }

  async function acceptRuns(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('acceptQuestion', { count }),
      message: t('acceptMessage'),
      confirmLabel: t('accept'),
    });
    if (isConfirmed) await reviewRuns('accepted');
  }

  return (
    <>
      <Text variant="caption" color="textMuted" align="center" aria-live="polite">
        {count === 0 ? t('selectHint') : t('selected', { count })}
      </Text>
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('reject')}
          disabled={count === 0 || isPending}
          onPress={() => setIsRejecting(true)}
        />
        <Button
          icon="checkmark"
          label={t('accept')}
          disabled={count === 0}
          isLoading={isPending}
          onPress={acceptRuns}
        />
      </ButtonRow>
      <RejectSheet
        isVisible={isRejecting && count > 0}
        title={t('rejectTitle', { count })}
        onSubmit={(comment) => reviewRuns('rejected', comment)}
        onClose={() => setIsRejecting(false)}
      />
    </>
  );
}
