import type { NewRun } from '@/types/library';
import type { Run } from '@/types/run';

const DISPLAY_CODE_LENGTH = 4;

/** Fills in the fields that a new run leaves out. */
export function completeRun(run: NewRun, id: string, ownerId: string | null): Run {
  const defaults = {
    displayCode: id.slice(0, DISPLAY_CODE_LENGTH).toUpperCase(),
    roomId: null,
    calibrationId: null,
    endedAt: null,
    notes: '',
    scaleMarks: null,
    events: [],
    manualTiming: null,
    window: null,
    leadingResult: 'ladenburg',
    analysis: null,
    video: null,
    parameterEdits: [],
    reviewComment: null,
  } satisfies Partial<Run>;
  // The run index compares instants as text, which needs one format.
  const startedAt = new Date(run.startedAt ?? Date.now()).toISOString();
  return { ...defaults, ...run, id, ownerId, startedAt, revision: 0 };
}
