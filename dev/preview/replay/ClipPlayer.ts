import { BufferSource, Input, MP4, VideoSampleSink } from 'mediabunny';

import { getScenario } from '../scenario';
import { coverTube, createContext, dimImage } from './canvasImages';
import type { ReplayClip } from './replayClips';

const HELD_FRAME_INTERVAL_MS = 100;

export function sleep(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

interface PlayerListener {
  /** `hasImageChanged` is false when the frame repeats the previous image. */
  onFrame(hasImageChanged: boolean): void;
  onError(error: unknown): void;
}

/** Decodes a clip into a canvas. A slow machine slows the playback down; no frame is skipped. */
export class ClipPlayer {
  readonly context: OffscreenCanvasRenderingContext2D;
  frameIndex = 0;
  /** The time of the current frame, which increases across playbacks. */
  tMs = 0;

  private readonly input: Input;
  private playback = new AbortController();

  constructor(
    readonly source: ReplayClip,
    private readonly listener: PlayerListener,
  ) {
    this.context = createContext(source.clip.image);
    this.input = new Input({ source: new BufferSource(source.video), formats: [MP4] });
  }

  holdFirstFrame(): void {
    this.play(1);
  }

  /** Plays the whole clip, then holds its last frame. Returns the `tMs` of the first frame. */
  playDrop(): number {
    return this.play(this.source.clip.frames.length);
  }

  stop(): void {
    this.playback.abort();
  }

  private play(frameCount: number): number {
    this.stop();
    this.playback = new AbortController();
    const startMs = this.tMs + HELD_FRAME_INTERVAL_MS;
    this.deliverFrames(frameCount, startMs, this.playback.signal).catch(this.listener.onError);
    return startMs;
  }

  private async deliverFrames(frameCount: number, startMs: number, signal: AbortSignal): Promise<void> {
    const { clip } = this.source;
    const track = await this.input.getPrimaryVideoTrack();
    if (!track) throw new Error(`${clip.video} has no video track.`);

    const wallStartMs = performance.now();
    let frameIndex = 0;
    for await (const sample of new VideoSampleSink(track).samples()) {
      await sleep(wallStartMs + clip.frames[frameIndex].tMs - performance.now());
      if (!signal.aborted) sample.draw(this.context, 0, 0);
      sample.close();
      if (signal.aborted) return;
      if (getScenario().isLightingChanged) dimImage(this.context);
      if (getScenario().isTubeCovered) coverTube(this.context);
      this.frameIndex = frameIndex;
      this.tMs = startMs + clip.frames[frameIndex].tMs;
      this.listener.onFrame(true);
      while (getScenario().pausedFrameIndex === frameIndex && !signal.aborted)
        await sleep(HELD_FRAME_INTERVAL_MS);
      if (++frameIndex === frameCount) break;
    }

    for (;;) {
      await sleep(HELD_FRAME_INTERVAL_MS);
      if (signal.aborted) return;
      this.tMs += HELD_FRAME_INTERVAL_MS;
      this.listener.onFrame(false);
    }
  }
}
