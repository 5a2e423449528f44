import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Card } from '@/app/components/Card';
import { Timeline } from '@/app/components/playback/Timeline';
import { TrackVideo } from '@/app/components/playback/TrackVideo';
import { RunScene } from '@/app/components/scene/RunScene';
import { usePlayback } from '@/app/components/scene/usePlayback';
import { SegmentedControl } from '@/app/components/SegmentedControl';
import { useCalibrationMesh } from '@/app/features/library/hooks';
import { radius, spacing } from '@/app/theme/tokens';
import { getRunTimeline } from '@/utils/analysis/runTimeline';

import { RunChart } from './RunChart';
import type { LoadedRun } from './RunLoader';
import { RunVideoLoader } from './RunVideoLoader';

type ViewName = 'velocity' | 'position' | 'video' | 'scene';

function listViews({ run, track }: LoadedRun): ViewName[] {
  const hasTrack = track.points.length > 0;
  const availability: Record<ViewName, boolean> = {
    // Two marked frames give one mean speed and no velocity curve.
    velocity: hasTrack && run.source !== 'manual',
    position: hasTrack,
    video: run.video !== null,
    scene: hasTrack,
  };
  return (Object.keys(availability) as ViewName[]).filter((name) => availability[name]);
}

/** The charts, the video and the 3D twin of a run, which share one time cursor. */
export function RunViewer(loadedRun: LoadedRun): ReactElement | null {
  const { run, track } = loadedRun;
  const { t } = useTranslation('runs');
  const [chosenView, setChosenView] = useState<ViewName | null>(null);
  const [hasCursorMoved, setHasCursorMoved] = useState(false);
  const timeline = useMemo(() => getRunTimeline(run, track), [run, track]);
  const playback = usePlayback({ ...timeline.range, rate: 1 });
  const height = Math.min(420, useWindowDimensions().height * 0.38);

  const views = listViews(loadedRun);
  const view = views.find((name) => name === chosenView) ?? views.at(0);
  const mesh = useCalibrationMesh(view === 'scene' ? run.calibrationId : null).data ?? null;
  if (view === undefined) {
    return null;
  }
  const isChart = view === 'velocity' || view === 'position';
  const isCursorVisible = hasCursorMoved || playback.cursorMs > timeline.range.startMs;

  function moveCursor(tMs: number): void {
    setHasCursorMoved(true);
    playback.seek(tMs);
  }

  return (
    <Card style={styles.card}>
      {views.length > 1 && (
        <SegmentedControl
          label={t('viewer.label')}
          options={views.map((name) => ({ value: name, label: t(`viewer.${name}`) }))}
          value={view}
          onChange={setChosenView}
        />
      )}
      {isChart && (
        <RunChart
          {...loadedRun}
          quantity={view === 'velocity' ? 'velocity' : 'height'}
          timeline={timeline}
          cursorMs={isCursorVisible ? playback.cursorMs : undefined}
          onCursorChange={moveCursor}
        />
      )}
      {view === 'video' && (
        <RunVideoLoader run={run} height={height}>
          {(source) => (
            <>
              <TrackVideo
                {...source}
                run={run}
                track={track}
                cursorMs={playback.cursorMs}
                isPlaying={playback.isPlaying}
                style={{ height }}
              />
              <Timeline playback={playback} {...timeline} />
            </>
          )}
        </RunVideoLoader>
      )}
      {view === 'scene' && (
        <>
          <RunScene
            run={run}
            points={track.points}
            cameraPath={track.cameraPath}
            mesh={mesh}
            cursorMs={playback.cursorMs}
            style={styles.scene}
          />
          <Timeline playback={playback} {...timeline} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  scene: { height: 340, borderRadius: radius.md },
  card: { padding: spacing.md, gap: spacing.sm },
});
