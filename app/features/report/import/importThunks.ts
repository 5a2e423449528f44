import { attachReference, createRun } from '@/app/features/library/runThunks';
import { lastConditionsRecord } from '@/app/features/setup/lastConditions';
import type { AppThunk } from '@/app/store/types';
import type { ReferenceValues } from '@/types/analysis';
import type { LibraryRun } from '@/types/library';
import type { Conditions } from '@/types/parameters';
import type { TrackPoint } from '@/types/run';
import { analysePoints } from '@/utils/analysis/analysePoints';
import { DEFAULT_INSTRUMENT_UNCERTAINTIES } from '@/utils/analysis/instrumentUncertainties';
import { sampleEvenly } from '@/utils/analysis/sampleEvenly';
import { type BundleEntry, MAX_SOURCE_LENGTH } from '@/utils/formats/bundleSchema';

/** A reference's trajectory is only drawn, and a chart shows no more than this. */
const MAX_TRAJECTORY_SAMPLE_COUNT = 400;

/** Also remembers `conditions`, since a class imports table after table from the same bench. */
export function importTableRun(
  conditions: Conditions,
  points: TrackPoint[],
  notes: string,
): AppThunk<LibraryRun> {
  return async (dispatch) => {
    await dispatch(lastConditionsRecord.save(conditions));
    const analysis = analysePoints(points, { conditions });
    return dispatch(
      createRun({
        run: {
          ...conditions,
          source: 'importedTable',
          state: analysis ? 'analysed' : 'recorded',
          instrumentUncertainties: DEFAULT_INSTRUMENT_UNCERTAINTIES,
          analysis,
          notes,
        },
        track: { points, observations: [], cameraPath: [] },
      }),
    );
  };
}

export function importReference(runId: string, fileName: string, values: ReferenceValues): AppThunk {
  return (dispatch, _getState, { crypto }) => {
    const trajectory = sampleEvenly(values.trajectory, MAX_TRAJECTORY_SAMPLE_COUNT);
    const source = fileName.slice(0, MAX_SOURCE_LENGTH);
    return dispatch(
      attachReference({
        runId,
        reference: { ...values, trajectory, id: crypto.createUuid(), kind: 'imported', source },
      }),
    );
  };
}

/** Stores one run of a bundle under `runId`; repeating it with the same id adds no second copy. */
export function importBundleEntry(
  runId: string,
  { run, track, attachments }: BundleEntry,
): AppThunk<LibraryRun> {
  return (dispatch, _getState, { crypto }) => {
    const references = attachments.references.map((reference) => ({ ...reference, id: crypto.createUuid() }));
    const views = attachments.views.map((view) => ({ ...view, id: crypto.createUuid(), recordedBy: '' }));
    return dispatch(createRun({ run: { ...run, id: runId }, track, attachments: { references, views } }));
  };
}
