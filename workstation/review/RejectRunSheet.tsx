import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RejectSheet } from '@/app/components/RejectSheet';

import { useWorkstationDispatch, useWorkstationSelector } from '../store/hooks';
import { sheetChanged } from '../store/viewSlice';
import { useRunReview } from './useRunReview';

/** Stays mounted while it is closed, so that a typed comment outlasts a run that a phone opens meanwhile. */
export function RejectRunSheet(): ReactElement | null {
  const { t } = useTranslation('workstation');
  const dispatch = useWorkstationDispatch();
  const { sheet, runToReject: run } = useWorkstationSelector((state) => state.view);
  const { submitReview } = useRunReview();
  if (!run) return null;

  return (
    <RejectSheet
      key={run.id}
      isVisible={sheet === 'rejectRun'}
      title={t('review.rejectRun', { code: run.displayCode })}
      onClose={() => dispatch(sheetChanged(null))}
      onSubmit={(comment) => submitReview({ run, decision: 'rejected', comment: comment || undefined })}
    />
  );
}
