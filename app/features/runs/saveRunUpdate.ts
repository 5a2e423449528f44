import { updateRun } from '@/app/features/library/runThunks';
import type { AppThunk } from '@/app/store/types';
import type { LibraryRun } from '@/types/library';
import type { RunUpdate } from '@/utils/analysis/runUpdates';

/** Stores a re-analysed run together with its newly located points. */
export function saveRunUpdate({ run, track }: RunUpdate): AppThunk<LibraryRun> {
  return updateRun({ runId: run.id, changes: run, track });
}
