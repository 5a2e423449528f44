import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/app/components/Button';
import { ButtonRow } from '@/app/components/ButtonRow';
import { RejectSheet } from '@/app/components/RejectSheet';
import { reviewRun } from '@/app/features/library/runThunks';
import { useAction } from '@/app/store/useAction';
import type { Run } from '@/types/run';

import { useRunAcceptance } from './useRunAcceptance';

export function ReviewButtons({ run }: { run: Run }): ReactElement {
  const { t } = useTranslation('runs');
  const { acceptRun, isAccepting } = useRunAcceptance(run);
  const { runThunk } = useAction();
  const [isRejecting, setIsRejecting] = useState(false);

  return (
    <>
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('review.reject')}
          disabled={isAccepting}
          onPress={() => setIsRejecting(true)}
        />
        <Button icon="checkmark" label={t('review.accept')} isLoading={isAccepting} onPress={acceptRun} />
      </ButtonRow>
      <RejectSheet
        isVisible={isRejecting}
        onSubmit={(comment) => runThunk(reviewRun({ run, decision: 'rejected', comment }))}
        onClose={() => setIsRejecting(false)}
      />
    </>
  );
}
