import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '@/app/i18n/useFormat';
import type { TimeWindow } from '@/types/analysis';

import { IconButton } from '../IconButton';
import { countSamplesUntil } from '../scene/timeline';
import type { Playback } from '../scene/usePlayback';
import { Slider } from '../Slider';
import { Stack } from '../Stack';
import { Text } from '../Text';

interface TimelineProps {
  playback: Playback;
  range: TimeWindow;
  /** The `tMs` that is shown as 0 s. */
  originMs: number;
  /** In time order; the step buttons move between them. */
  frames: readonly { tMs: number }[];
}

/** Pauses on the frame that lies `frameCount` frames from the cursor. */
export function stepFrames(playback: Playback, frames: TimelineProps['frames'], frameCount: number): void {
  const frame = frames[countSamplesUntil(frames, playback.cursorMs) - 1 + frameCount];
  if (frame !== undefined) {
    playback.seek(frame.tMs);
  }
  playback.pause();
}

export function Timeline({ playback, range, originMs, frames }: TimelineProps): ReactElement {
  const { t } = useTranslation('runs');
  const format = useFormat();
  const timeText = `${format.number((playback.cursorMs - originMs) / 1000, 2)} s`;
  return (
    <View>
      <Slider
        label={t('timeline.position')}
        valueText={timeText}
        value={playback.cursorMs}
        min={range.startMs}
        max={range.endMs}
        onChange={playback.seek}
      />
      <Stack direction="row" gap="sm">
        <Text variant="bodyStrong" style={styles.time}>
          {timeText}
        </Text>
        <IconButton
          icon="play-skip-back"
          label={t('timeline.previousFrame')}
          onPress={() => stepFrames(playback, frames, -1)}
        />
        {playback.isPlaying ? (
          <IconButton variant="tinted" icon="pause" label={t('timeline.pause')} onPress={playback.pause} />
        ) : (
          <IconButton variant="tinted" icon="play" label={t('timeline.play')} onPress={playback.play} />
        )}
        <IconButton
          icon="play-skip-forward"
          label={t('timeline.nextFrame')}
          onPress={() => stepFrames(playback, frames, 1)}
        />
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({ time: { flex: 1 } });
