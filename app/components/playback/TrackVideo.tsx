import { useMemo, type ReactElement } from 'react';
import { Circle, G } from 'react-native-svg';

import { colorsByScheme } from '@/app/theme/colors';
import type { Run, RunTrack } from '@/types/run';
import { sampleEvenly } from '@/utils/analysis/sampleEvenly';
import { projectThroughWall } from '@/utils/geometry/locate';
import { solveTube } from '@/utils/geometry/tube';
import { mapImageToView, type ViewMapping } from '@/utils/geometry/viewMapping';

import { findSampleAt } from '../scene/timeline';
import { SyncedVideo, type SyncedVideoProps } from './SyncedVideo';

interface TrackVideoProps extends Omit<SyncedVideoProps, 'renderOverlay' | 'focus'> {
  run: Pick<Run, 'params' | 'liquid' | 'scaleMarks'>;
  track: RunTrack;
}

/** Each dot is refracted again for every frame, so their number bounds the cost. */
const TRAIL_DOT_COUNT = 20;
const MAX_DETECTION_AGE_MS = 100;
const TRACK_COLOR = colorsByScheme.dark.primary;

/** The video with a ring on the detected ball and a trail that stays on the tube as the phone moves. */
export function TrackVideo({ run, track, ...videoProps }: TrackVideoProps): ReactElement {
  const tube = useMemo(() => run.scaleMarks && solveTube(run.scaleMarks, run), [run]);
  const trailPoints = useMemo(() => sampleEvenly(track.points, TRAIL_DOT_COUNT), [track]);

  function renderTrack(mapping: ViewMapping, tMs: number): ReactElement {
    const observation = findSampleAt(track.observations, tMs);
    const camera = findSampleAt(track.cameraPath, tMs) ?? observation;
    const trailPixels = trailPoints
      .filter((point) => point.tMs < tMs)
      .flatMap((point) => (tube && camera && projectThroughWall(tube, camera, point)) ?? [])
      .map((pixel) => mapImageToView(mapping, pixel));
    const isBallVisible =
      observation !== undefined && Math.abs(tMs - observation.tMs) <= MAX_DETECTION_AGE_MS;
    const ballPixel = isBallVisible ? mapImageToView(mapping, observation.pixel) : null;
    return (
      <G>
        {trailPixels.map(({ x, y }, index) => (
          <Circle
            key={index}
            cx={x}
            cy={y}
            r={2.2}
            fill={TRACK_COLOR}
            stroke={colorsByScheme.dark.onPrimary}
            strokeWidth={0.6}
          />
        ))}
        {ballPixel && (
          <Circle cx={ballPixel.x} cy={ballPixel.y} r={10} fill="none" stroke={TRACK_COLOR} strokeWidth={2} />
        )}
      </G>
    );
  }

  return <SyncedVideo {...videoProps} renderOverlay={renderTrack} />;
}
