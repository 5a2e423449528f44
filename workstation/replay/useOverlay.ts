import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReferenceValues } from '@/types/analysis';
import type { TrackPoint } from '@/types/run';
import type { ComparedValues } from '@/utils/analysis/comparison';
import { getMeasuredTrajectory } from '@/utils/analysis/trajectory';
import { solveBuiltInReference } from '@/utils/analysis/references';

import { useWorkstationSelector } from '../store/hooks';
import { serverApi } from '../store/serverApi';
import type { Recording } from './fetchRecording';
import { convertRunToReference, createOverlayPoints } from './overlays';

export interface Overlay {
  id: string;
  label: string;
  /** Null for a second run without a result. */
  values: ComparedValues | null;
  points: TrackPoint[];
}

export interface OverlayChoice {
  overlays: Overlay[];
  selected: Overlay | undefined;
  /** Why the second run could not be loaded. */
  error: unknown;
}

/** What can be overlaid on `recording`. Until the user chooses, Compare selects the first and Twin none. */
export function useOverlay(recording: Recording): OverlayChoice {
  const { t } = useTranslation('workstation');
  const { tab, secondSource, overlayId } = useWorkstationSelector((state) => state.view);
  const { currentData: secondRecording, error } = serverApi.useGetRecordingQuery(secondSource ?? skipToken);

  const overlays = useMemo(() => {
    const alignTrajectory = (trajectory: ReferenceValues['trajectory']): TrackPoint[] =>
      createOverlayPoints(trajectory, recording.track.points, recording.run.events);
    const createOverlay = (id: string, label: string, values: ReferenceValues): Overlay => ({
      id,
      label,
      values,
      points: alignTrajectory(values.trajectory),
    });
    const candidates = recording.references
      .filter(({ kind }) => kind === 'imported')
      .map((reference) => createOverlay(reference.id, reference.source, reference));

    const builtIn = solveBuiltInReference(recording.run);
    if (typeof builtIn !== 'string') candidates.push(createOverlay('builtIn', t('overlay.builtIn'), builtIn));

    if (secondRecording) {
      const { run, track } = secondRecording;
      candidates.push({
        id: 'secondRun',
        label: t('runName', { code: run.displayCode }),
        values: convertRunToReference(secondRecording),
        points: alignTrajectory(getMeasuredTrajectory(track.points, run.events)),
      });
    }
    return candidates;
  }, [recording, secondRecording, t]);

  const isDefault = overlayId === null && tab === 'compare';
  return {
    overlays,
    selected: isDefault ? overlays.at(0) : overlays.find(({ id }) => id === overlayId),
    error,
  };
}
