import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCamera } from '@/app/components/camera/CameraProvider';
import { CameraOverlay } from '@/app/components/camera/CameraViewport';
import { BaseMarker } from '@/app/features/calibration/BaseMarker';
import { MeterCard } from '@/app/features/calibration/MeterCard';
import { StepLayout, type StepProps } from '@/app/features/calibration/StepLayout';
import { useErrorMessage } from '@/app/services/api/useErrorMessage';
import { useAppDispatch } from '@/app/store/hooks';
import type { SharedAnchor } from '@/types/room';

import { matchReference, reportRestore, type RestoreAttempt } from './restoreThunks';

interface MatchStepProps extends StepProps {
  roomId: string;
  anchor: SharedAnchor;
  /** Called once the anchor stands at the best match and the server has the result. */
  onMatched(attempt: RestoreAttempt): void;
}

export function MatchStep({ roomId, anchor, onMatched, ...stepProps }: MatchStepProps): ReactElement {
  const { t } = useTranslation(['restore', 'calibration', 'common']);
  const dispatch = useAppDispatch();
  const camera = useCamera();
  const getErrorMessage = useErrorMessage();
  const [fraction, setFraction] = useState(0);
  const [failure, setFailure] = useState<'notTracked' | { error: unknown } | null>(null);
  const isMatching = failure === null;

  async function alignAnchor(signal: AbortSignal): Promise<RestoreAttempt | null> {
    const attempt = await dispatch(matchReference(anchor, setFraction));
    if (!attempt || signal.aborted) return null;
    await camera.moveAnchor(attempt.anchorOffset);
    const calibrationId = anchor.calibration.id;
    await dispatch(reportRestore({ roomId, calibrationId, attempt, isRecalibrated: false }));
    return attempt;
  }

  const startMatch = useEffectEvent((signal: AbortSignal) => {
    alignAnchor(signal).then(
      (attempt) => (attempt && !signal.aborted ? onMatched(attempt) : setFailure('notTracked')),
      (error: unknown) => setFailure({ error }),
    );
  });
  useEffect(() => {
    if (!isMatching) return;
    const abortController = new AbortController();
    startMatch(abortController.signal);
    return () => abortController.abort();
  }, [isMatching]);

  function getProblem(): string | null {
    if (failure === 'notTracked') return t('calibration:baseNotTracked');
    return failure && t('matching.failed', { ...getErrorMessage(failure.error) });
  }

  return (
    <>
      <CameraOverlay>
        {(viewport) => <BaseMarker viewport={viewport} params={anchor.conditions.params} />}
      </CameraOverlay>
      <StepLayout
        {...stepProps}
        title={t('matching.title')}
        hint={t('matching.hint')}
        problem={getProblem()}
        action={{
          label: isMatching ? t('matching.busy') : t('common:actions.retry'),
          isLoading: isMatching,
          onPress: () => setFailure(null),
        }}
      >
        {isMatching && <MeterCard label={t('matching.progress')} fraction={fraction} />}
      </StepLayout>
    </>
  );
}
