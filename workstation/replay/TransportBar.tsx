import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { stepFrames } from '@/app/components/playback/Timeline';
import type { Playback } from '@/app/components/scene/usePlayback';
import { Stack } from '@/app/components/Stack';
import { Text } from '@/app/components/Text';
import { useFormat } from '@/app/i18n/useFormat';
import type { RunTimeline } from '@/utils/analysis/runTimeline';

import { PillSelect } from '../components/PillSelect';
import { RangeInput } from '../components/RangeInput';
import { ToolButton } from '../components/ToolButton';
import { useKeyboardShortcuts } from '../shell/useKeyboardShortcuts';

const RATES = [0.1, 0.25, 0.5, 1, 2, 4, 8];
const SHIFT_STEP_FRAME_COUNT = 10;

interface TransportBarProps {
  playback: Playback;
  timeline: RunTimeline;
  rate: number;
  onRateChange(rate: number): void;
}

/** Plays, steps and scrubs a replay, by pointer and by keyboard. */
export function TransportBar({ playback, timeline, rate, onRateChange }: TransportBarProps): ReactElement {
  const { t } = useTranslation(['workstation', 'runs']);
  const format = useFormat();
  const { range, originMs, frames } = timeline;
  const { cursorMs, isPlaying, seek } = playback;
  const timeText = `${format.number((cursorMs - originMs) / 1000, 2)} s`;
  const togglePlayback = isPlaying ? playback.pause : playback.play;

  const getFrameCount = ({ shiftKey }: KeyboardEvent): number => (shiftKey ? SHIFT_STEP_FRAME_COUNT : 1);
  const changeRate = (offset: number): void => onRateChange(RATES[RATES.indexOf(rate) + offset] ?? rate);
  useKeyboardShortcuts({
    ' ': togglePlayback,
    arrowleft: (event) => stepFrames(playback, frames, -getFrameCount(event)),
    arrowright: (event) => stepFrames(playback, frames, getFrameCount(event)),
    arrowdown: () => changeRate(-1),
    arrowup: () => changeRate(1),
    home: () => seek(range.startMs),
    end: () => seek(range.endMs),
  });

  return (
    <Stack direction="row">
      <Stack direction="row" gap="none">
        <ToolButton
          icon="play-skip-back"
          label={t('runs:timeline.previousFrame')}
          onPress={() => stepFrames(playback, frames, -1)}
        />
        <ToolButton
          variant="filled"
          icon={isPlaying ? 'pause' : 'play'}
          label={t(isPlaying ? 'runs:timeline.pause' : 'runs:timeline.play')}
          onPress={togglePlayback}
        />
        <ToolButton
          icon="play-skip-forward"
          label={t('runs:timeline.nextFrame')}
          onPress={() => stepFrames(playback, frames, 1)}
        />
      </Stack>
      <Text variant="bodyStrong" style={styles.time}>
        {timeText}
      </Text>
      <Stack flex>
        <RangeInput
          label={t('runs:timeline.position')}
          valueText={timeText}
          value={cursorMs}
          min={range.startMs}
          max={range.endMs}
          step="any"
          onChange={seek}
        />
      </Stack>
      <PillSelect
        label={t('playbackSpeed')}
        options={RATES.map((option) => ({ value: String(option), label: `${format.trimmed(option)}×` }))}
        value={String(rate)}
        onChange={(value) => onRateChange(Number(value))}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({ time: { minWidth: 52 } });
