import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { TrackVideo } from '@/app/components/playback/TrackVideo';
import { usePlayback } from '@/app/components/scene/usePlayback';
import { compareViews } from '@/utils/analysis/compareViews';
import { getRunTimeline } from '@/utils/analysis/runTimeline';

import { useWorkstationSelector } from '../store/hooks';
import { ResultCard } from '../twin/ResultCard';
import { TwinLayout } from '../twin/TwinLayout';
import { TwinScene } from '../twin/TwinScene';
import { VideoPanel } from '../twin/VideoPanel';
import { ComparisonCard } from './ComparisonCard';
import type { Recording } from './fetchRecording';
import { ReplayToolbar } from './ReplayToolbar';
import { TransportBar } from './TransportBar';
import { useOverlay } from './useOverlay';

/** A recorded run: the twin, the video and the charts on one time cursor. */
export function ReplayView({ recording }: { recording: Recording }): ReactElement {
  const { t } = useTranslation('workstation');
  const isComparing = useWorkstationSelector((state) => state.view.tab === 'compare');
  const { run, track, mesh, videoUri, views, recorderName } = recording;
  const timeline = useMemo(() => getRunTimeline(run, track), [run, track]);
  const viewSpread = useMemo(() => compareViews(run, track, views)?.relativeSpread, [run, track, views]);
  const [rate, setRate] = useState(1);
  const autoPlay = !useReducedMotion();
  const playback = usePlayback({ ...timeline.range, rate, autoPlay });
  const overlayChoice = useOverlay(recording);
  const { cursorMs, isPlaying } = playback;
  const overlay = overlayChoice.selected;

  // A further view has its own clock, so its phone is drawn where it set its scale.
  const phones = views.map(({ id, scaleMarks }, index) => ({
    id,
    label: t('phoneNumber', { number: index + 2 }),
    view: scaleMarks,
  }));

  const summary = isComparing ? (
    <ComparisonCard analysis={run.analysis} overlay={overlay} />
  ) : (
    <>
      <VideoPanel emptyText={t(run.video ? 'videoPending' : 'noVideo')}>
        {videoUri && run.video ? (
          <TrackVideo
            {...{ run, track, cursorMs, isPlaying, rate }}
            uri={videoUri}
            video={run.video}
            style={styles.video}
          />
        ) : null}
      </VideoPanel>
      <ResultCard
        analysis={run.analysis}
        leadingResult={run.leadingResult}
        secondViewDifference={viewSpread}
      />
    </>
  );

  return (
    <TwinLayout
      toolbar={<ReplayToolbar {...{ recording, overlayChoice }} />}
      scene={
        <TwinScene
          {...{ run, mesh, cursorMs, overlay, phones }}
          points={track.points}
          cameraPath={track.cameraPath}
          recorderLabel={recorderName || undefined}
        />
      }
      controls={<TransportBar {...{ playback, timeline, rate }} onRateChange={setRate} />}
      summary={summary}
      chart={{
        points: track.points,
        events: run.events,
        originMs: timeline.originMs,
        overlay,
        window: run.analysis && { startMs: run.analysis.windowStartMs, endMs: run.analysis.windowEndMs },
        cursorMs,
        onCursorChange: playback.seek,
      }}
    />
  );
}

const styles = StyleSheet.create({ video: { flex: 1 } });
