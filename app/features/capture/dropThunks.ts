import { addMilliseconds } from 'date-fns/addMilliseconds';

import { selectProfileKey } from '@/app/features/account/accountSlice';
import { getJournalPath, getRunDirectory, getRunVideoPath } from '@/app/features/library/paths';
import { createRun } from '@/app/features/library/runThunks';
import type { AppThunk } from '@/app/store/types';
import type { KeyEvent } from '@/types/run';
import { analyseRun } from '@/utils/analysis/analyseRun';
import { DEFAULT_INSTRUMENT_UNCERTAINTIES } from '@/utils/analysis/instrumentUncertainties';

import { type RecordedDrop, RunJournal } from './RunJournal';

/** After a long wait at Arm, the camera path is kept only from this long before the ball entered. */
const CAMERA_PATH_LEAD_MS = 30_000;

/** One journal for each profile, so that the next account never recovers another's run. */
/** Analyses and stores a drop. A drop without a usable track is stored too, for timing by hand. */
export function saveDrop({ header, track, events, video }: RecordedDrop, journal: RunJournal): AppThunk {
  return async (dispatch, _getState, { fileStore }) => {
    // Without a `video` entry the file, if there is one, was never finalised and cannot be played.
    if (!video) await fileStore.remove(getRunVideoPath(header.id));

    const endMs = Math.max(
      0,
      ...[events, track.points, track.cameraPath].map((list) => list.at(-1)?.tMs ?? 0),
    );
    const hasEnded = events.some(({ kind }) => kind === 'bottom' || kind === 'stop');
    const stop: KeyEvent = { tMs: endMs, kind: 'stop' };
    const run = {
      ...header,
      source: 'tracked' as const,
      endedAt: addMilliseconds(header.startedAt, endMs).toISOString(),
      events: hasEnded ? events : [...events, stop],
      video,
      manualTiming: null,
      window: null,
      instrumentUncertainties: DEFAULT_INSTRUMENT_UNCERTAINTIES,
    };
    const { points, analysis } = analyseRun(run, track);
    const pathStartMs = Math.max(video?.startMs ?? 0, (points[0]?.tMs ?? 0) - CAMERA_PATH_LEAD_MS);
    const cameraPath = track.cameraPath.filter(({ tMs }) => tMs >= pathStartMs);

    await dispatch(
      createRun({
        run: { ...run, analysis, state: analysis ? 'analysed' : 'recorded' },
        track: { observations: track.observations, points, cameraPath },
      }),
    );
    await journal.remove();
  };
}

export function discardDrop(runId: string, journal: RunJournal): AppThunk {
  return async (_dispatch, _getState, { fileStore }) => {
    await fileStore.remove(getRunDirectory(runId));
    await journal.remove();
  };
}

export function isDropEmpty({ track, video }: RecordedDrop): boolean {
  return track.points.length === 0 && video === null;
}

/** Turns the journal of a killed app or a failed save into a run. Resolves to the saved drop, if any. */
export function recoverDrop(): AppThunk<RecordedDrop | null> {
  return async (dispatch, getState, { fileStore }) => {
    const journal = new RunJournal(fileStore, getJournalPath(selectProfileKey(getState())));
    const drop = await journal.read();
    if (!drop) return null;
    const isEmpty = isDropEmpty(drop);
    await dispatch(isEmpty ? discardDrop(drop.header.id, journal) : saveDrop(drop, journal));
    return isEmpty ? null : drop;
  };
}
