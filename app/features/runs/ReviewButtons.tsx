import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/app/components/Button';
import { ButtonRow } from '@/app/components/ButtonRow';
import { useConfirm } from '@/app/components/ConfirmProvider';
import { RejectSheet } from '@/app/components/RejectSheet';
import { reviewRun } from '@/app/features/library/runThunks';
import type { Run } from '@/types/run';

import { useAction } from '@/app/store/useAction';

export function ReviewButtons({ run }: { run: Run }): ReactElement {
  const { t } = useTranslation('runs');
  const confirm = useConfirm();
  const { runThunk, isPending } = useAction();
  const [isRejecting, setIsRejecting] = useState(false);

  async function acceptRun(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('review.acceptTitle'),
      message: t('review.acceptMessage'),
      confirmLabel: t('review.accept'),
    });
    if (isConfirmed) {
      await runThunk(reviewRun({ run, decision: 'accepted' }));
    }
  }

  return (
    <>
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('review.reject')}
          disabled={isPending}
          onPress={() => setIsRejecting(true)}
        />
        <Button icon="checkmark" label={t('review.accept')} isLoading={isPending} onPress={acceptRun} />
      </ButtonRow>
      <RejectSheet
        isVisible={isRejecting}
        onSubmit={(comment) => runThunk(reviewRun({ run, decision: 'rejected', comment }))}
        onClose={() => setIsRejecting(false)}
      />
    </>
  );
}
