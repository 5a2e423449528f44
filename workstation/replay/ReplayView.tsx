import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { stepFrames, Timeline } from '@/app/components/playback/Timeline';
import { TrackVideo } from '@/app/components/playback/TrackVideo';
import { usePlayback } from '@/app/components/scene/usePlayback';
import { SelectRow } from '@/app/components/SelectRow';
import { Stack } from '@/app/components/Stack';
import { useFormat } from '@/app/i18n/useFormat';
import { compareViews } from '@/utils/analysis/compareViews';
import { getRunTimeline } from '@/utils/analysis/runTimeline';

import { ErrorBanner } from '../shell/QueryFallback';
import { useKeyboardShortcuts } from '../shell/useKeyboardShortcuts';
import { useWorkstationSelector } from '../store/hooks';
import { ResultCard } from '../twin/ResultCard';
import { TwinLayout } from '../twin/TwinLayout';
import { TwinScene } from '../twin/TwinScene';
import { VideoPanel } from '../twin/VideoPanel';
import { ComparisonCard } from './ComparisonCard';
import type { Recording } from './fetchRecording';
import { OverlaySelect } from './OverlaySelect';
import { useOverlay } from './useOverlay';

const RATES = [0.1, 0.25, 0.5, 1, 2, 4, 8];
const SHIFT_STEP_FRAME_COUNT = 10;

/** A recorded run: the twin, the video and the charts on one time cursor. */
export function ReplayView({ recording }: { recording: Recording }): ReactElement {
  const { t } = useTranslation('workstation');
  const format = useFormat();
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

  const step = (direction: number) => (event: KeyboardEvent) =>
    stepFrames(playback, timeline.frames, direction * (event.shiftKey ? SHIFT_STEP_FRAME_COUNT : 1));
  const changeRate = (offset: number): void => setRate(RATES[RATES.indexOf(rate) + offset] ?? rate);
  useKeyboardShortcuts({
    ' ': isPlaying ? playback.pause : playback.play,
    arrowleft: step(-1),
    arrowright: step(1),
    arrowdown: () => changeRate(-1),
    arrowup: () => changeRate(1),
    home: () => playback.seek(timeline.range.startMs),
    end: () => playback.seek(timeline.range.endMs),
  });

  // A further view has its own clock, so its phone is drawn where it set its scale.
  const phones = views.map(({ id, scaleMarks }, index) => ({
    id,
    label: t('phoneNumber', { number: index + 2 }),
    view: scaleMarks,
  }));

  const controls = (
    <>
      <ErrorBanner error={overlayChoice.error} />
      <Stack direction="row" gap="xl" align="flex-end" wrap style={styles.controls}>
        <View style={styles.timeline}>
          <Timeline playback={playback} {...timeline} />
        </View>
        <View style={styles.selects}>
          <OverlaySelect {...overlayChoice} />
          <SelectRow
            isFlush
            label={t('playbackSpeed')}
            options={RATES.map((option) => ({ value: String(option), label: `${format.trimmed(option)}×` }))}
            value={String(rate)}
            onChange={(value) => setRate(Number(value))}
          />
        </View>
      </Stack>
    </>
  );
  const summary = isComparing ? (
    <ComparisonCard analysis={run.analysis} overlay={overlay} />
  ) : (
    <>
      <VideoPanel emptyText={t('noVideo')}>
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
      scene={
        <TwinScene
          {...{ run, mesh, cursorMs, overlay, phones }}
          points={track.points}
          cameraPath={track.cameraPath}
          recorderLabel={recorderName || undefined}
        />
      }
      controls={controls}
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

const styles = StyleSheet.create({
  controls: { rowGap: 0 },
  timeline: { flexGrow: 3, flexBasis: 260 },
  selects: { flexGrow: 1, flexBasis: 220 },
  video: { flex: 1 },
});
