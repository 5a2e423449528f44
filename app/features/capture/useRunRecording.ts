import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCamera } from '@/app/components/camera/CameraProvider';
import { useConfirm } from '@/app/components/ConfirmProvider';
import { showToast } from '@/app/components/toast';
import { selectProfileKey } from '@/app/features/account/accountSlice';
import { getJournalPath, getRunVideoPath } from '@/app/features/library/paths';
import { type CalibratedBase, dropSaved, type RunSetup } from '@/app/features/setup/benchSlice';
import { useServices } from '@/app/services/ServicesProvider';
import { useAppDispatch, useAppSelector } from '@/app/store/hooks';
import type { LeadingResult } from '@/types/run';

import { discardDrop, isDropEmpty, recoverDrop, saveDrop } from './dropThunks';
import type { DropTracker } from './DropTracker';
import { RunJournal } from './RunJournal';
import { MAX_RECORDING_MS, type RecordingOutcome, RunRecorder, StorageFullError } from './RunRecorder';

export type RecordingState =
  | { kind: 'ready' | 'recording' | 'saving' | 'storageFull' | 'armFailed' }
  | { kind: 'refused'; error: unknown }
  | { kind: 'saveFailed'; retry(): void };

/** What a room adds to a recording. */
export interface RecordingRules {
  leadingResult: LeadingResult;
  /** Rejects when the server refuses the drop. */
  authorise(): Promise<unknown>;
}

export interface RunRecording {
  recorder: RunRecorder;
  state: RecordingState;
  /** Records one drop, saves it and opens it. Leaving the screen ends the drop, which is still saved. */
  recordRun(setup: RunSetup, base: CalibratedBase): Promise<void>;
}

export function useRunRecording(tracker: DropTracker, rules?: RecordingRules): RunRecording {
  const { t } = useTranslation('capture');
  const { spatialSession, fileStore, crashReporter } = useServices();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const camera = useCamera();
  const profileKey = useAppSelector(selectProfileKey);
  const [state, setState] = useState<RecordingState>({ kind: 'ready' });
  const abortController = useRef<AbortController | null>(null);
  useEffect(() => () => abortController.current?.abort(), []);

  const journal = useMemo(
    () => new RunJournal(fileStore, getJournalPath(profileKey)),
    [fileStore, profileKey],
  );
  const recorder = useMemo(
    () => new RunRecorder({ spatialSession, fileStore, crashReporter, tracker, journal }),
    [spatialSession, fileStore, crashReporter, tracker, journal],
  );

  async function shouldDiscard(
    { drop, wasInterrupted }: RecordingOutcome,
    signal: AbortSignal,
  ): Promise<boolean> {
    if (isDropEmpty(drop)) return true;
    if (drop.track.points.length > 0 || wasInterrupted || signal.aborted) return false;
    // Dismissing the question keeps the video.
    return confirm({
      title: t('noBall.title'),
      message: t('noBall.message'),
      confirmLabel: t('noBall.discard'),
      cancelLabel: t('noBall.keep'),
      isDestructive: true,
    });
  }

  async function saveOutcome(outcome: RecordingOutcome, signal: AbortSignal): Promise<void> {
    const { drop, wasInterrupted, hasTimedOut, videoFailure } = outcome;
    setState({ kind: 'saving' });
    try {
      await dispatch(saveDrop(drop, journal));
    } catch (error) {
      crashReporter.reportError(error);
      if (signal.aborted) showToast('error', t('problems.saveFailed.title'));
      return setState({ kind: 'saveFailed', retry: () => void saveOutcome(outcome, signal) });
    }
    dispatch(dropSaved());
    if (videoFailure) showToast('error', t(`notices.${videoFailure}`));
    else if (wasInterrupted || signal.aborted) showToast('info', t('notices.interrupted'));
    else if (hasTimedOut) showToast('info', t('notices.timedOut', { minutes: MAX_RECORDING_MS / 60_000 }));
    if (!signal.aborted) router.replace({ pathname: '/runs/[runId]', params: { runId: drop.header.id } });
  }

  async function recordRun({ conditions, roomId }: RunSetup, base: CalibratedBase): Promise<void> {
    const { signal } = (abortController.current = new AbortController());
    const { calibrationId, scaleMarks } = base;
    const id = randomUUID();
    const header = {
      ...conditions,
      id,
      roomId,
      calibrationId,
      scaleMarks,
      ...(rules && { leadingResult: rules.leadingResult }),
      startedAt: new Date().toISOString(),
    };
    const imageSize = camera.getState().imageSize ?? scaleMarks.imageSize;
    setState({ kind: 'recording' });
    try {
      await rules?.authorise();
    } catch (error) {
      return setState({ kind: 'refused', error });
    }
    try {
      // A drop whose save failed earlier is still in the journal, which this one replaces.
      await dispatch(recoverDrop());
      if (signal.aborted) return;
      const outcome = await recorder.record({ header, imageSize, videoPath: getRunVideoPath(id) }, signal);
      if (!(await shouldDiscard(outcome, signal))) return await saveOutcome(outcome, signal);
      await dispatch(discardDrop(id, journal));
      setState({ kind: 'ready' });
    } catch (error) {
      if (!(error instanceof StorageFullError)) crashReporter.reportError(error);
      setState({ kind: error instanceof StorageFullError ? 'storageFull' : 'armFailed' });
    }
    tracker.reset();
  }

  return { recorder, state, recordRun };
}
