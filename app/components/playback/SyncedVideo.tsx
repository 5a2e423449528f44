import { useEvent } from 'expo';
import { useVideoPlayer, VideoView, type VideoPlayer } from 'expo-video';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg from 'react-native-svg';

import { colorsByScheme } from '@/app/theme/colors';
import { radius, spacing } from '@/app/theme/tokens';
import type { Pixel, Size } from '@/types/geometry';
import type { RunVideo } from '@/types/run';
import { createAspectFitMapping, type ViewMapping } from '@/utils/geometry/viewMapping';

import { Text } from '../Text';

export interface SyncedVideoProps {
  uri: string;
  video: RunVideo;
  /** The run's `tMs` to show. */
  cursorMs: number;
  isPlaying: boolean;
  rate?: number;
  /** Magnifies the image around `pixel`. */
  focus?: { pixel: Pixel; zoom: number };
  /** Must give the video a height. */
  style?: StyleProp<ViewStyle>;
  /** SVG elements over the frame that is shown at `tMs`. */
  renderOverlay(mapping: ViewMapping, tMs: number): ReactNode;
}

/**
 * Keeps rounding from selecting a neighbouring frame. ExoPlayer shows the first frame at or after the
 * position; other players show the last frame at or before it.
 */
const SEEK_MARGIN_MS = Platform.OS === 'android' ? -4 : 4;
const MAX_DRIFT_S = 0.3;
const TIME_UPDATE_INTERVAL_S = 0.03;

function seekToCursor(player: VideoPlayer, positionS: number, isPlaying: boolean): void {
  if (!isPlaying || Math.abs(player.currentTime - positionS) > MAX_DRIFT_S) {
    player.currentTime = positionS;
  }
}

function setPlayback(player: VideoPlayer, isPlaying: boolean, rate: number): void {
  player.playbackRate = rate;
  player.timeUpdateEventInterval = isPlaying ? TIME_UPDATE_INTERVAL_S : 0;
  if (isPlaying) {
    player.play();
  } else {
    player.pause();
  }
}

function createMapping(imageSize: Size, viewSize: Size, focus: SyncedVideoProps['focus']): ViewMapping {
  const mapping = createAspectFitMapping(imageSize, viewSize);
  if (!focus) {
    return mapping;
  }
  const scale = mapping.scale * focus.zoom;
  return {
    scale,
    offsetX: viewSize.width / 2 - (focus.pixel.x + 0.5) * scale,
    offsetY: viewSize.height / 2 - (focus.pixel.y + 0.5) * scale,
  };
}

/** A run's video that follows a time cursor, with an overlay registered on its pixels. */
export function SyncedVideo({
  uri,
  video,
  cursorMs,
  isPlaying,
  rate = 1,
  focus,
  style,
  renderOverlay,
}: SyncedVideoProps): ReactElement {
  const { t } = useTranslation('runs');
  const [viewSize, setViewSize] = useState<Size>({ width: 0, height: 0 });
  const player = useVideoPlayer(uri, (newPlayer) => {
    newPlayer.muted = true;
  });
  const status = useEvent(player, 'statusChange')?.status;
  const reportedPositionS = useEvent(player, 'timeUpdate')?.currentTime ?? 0;
  // A native player starts loading at once, so a local file can be loaded before the event has a listener.
  const isLoaded = useEvent(player, 'sourceLoad') !== null || player.duration > 0;
  const positionS = Math.max(cursorMs - video.startMs + SEEK_MARGIN_MS, 0) / 1000;

  useEffect(() => seekToCursor(player, positionS, isPlaying), [player, positionS, isPlaying, isLoaded]);
  useEffect(() => setPlayback(player, isPlaying && isLoaded, rate), [player, isPlaying, isLoaded, rate]);

  // A playing video lags the cursor a little, and the overlay has to stay on its pixels.
  const isReportCurrent = isPlaying && Math.abs(reportedPositionS - positionS) <= MAX_DRIFT_S;
  const displayedMs = isReportCurrent ? video.startMs + reportedPositionS * 1000 : cursorMs;
  const mapping = createMapping(video.imageSize, viewSize, focus);

  return (
    <View
      accessible
      role="img"
      aria-label={t('video.label')}
      style={[styles.frame, style]}
      onLayout={({ nativeEvent }) => setViewSize(nativeEvent.layout)}
    >
      <VideoView
        player={player}
        nativeControls={false}
        contentFit="fill"
        surfaceType="textureView"
        style={{
          position: 'absolute',
          left: mapping.offsetX,
          top: mapping.offsetY,
          width: video.imageSize.width * mapping.scale,
          height: video.imageSize.height * mapping.scale,
        }}
      />
      {status === 'error' ? (
        <Text color="onCamera" align="center" style={styles.error}>
          {t('video.unplayable')}
        </Text>
      ) : (
        <Svg width={viewSize.width} height={viewSize.height} style={StyleSheet.absoluteFill}>
          {renderOverlay(mapping, displayedMs)}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: colorsByScheme.dark.background,
  },
  error: { padding: spacing.xl },
});
