import type { Size } from '@/types/geometry';
import type { NativeFunctions } from '@/types/nativeSpatialSession';
import type { FileStore } from '@/types/services';
import type { SpatialSessionEvent, VideoRecording } from '@/types/spatialSession';

export const MAX_VIDEO_DIMENSION_PX = 1280;
/** 5 MB in 10 s. */
const BITS_PER_SECOND = 4_000_000;
/** Stepping to a frame decodes from the previous key frame. */
const KEY_FRAME_INTERVAL_SECONDS = 0.25;
/** The encoders do not name the cause of a failed write, so it is inferred from the free space. */
const STORAGE_FULL_BYTES = 50_000_000;

/** Records one video at a time and removes a file that is not playable. */
export class VideoRecorder {
  private path: string | null = null;

  constructor(
    private readonly native: NativeFunctions,
    private readonly fileStore: FileStore,
    private readonly onEvent: (event: SpatialSessionEvent) => void,
  ) {}

  async start(path: string, size: Size): Promise<void> {
    await this.native.startRecording({
      uri: await this.fileStore.getUri(path),
      ...size,
      bitsPerSecond: BITS_PER_SECOND,
      keyFrameIntervalSeconds: KEY_FRAME_INTERVAL_SECONDS,
    });
    this.path = path;
  }

  async stop(): Promise<VideoRecording | null> {
    const path = this.path;
    if (path === null) return null;
    this.path = null;
    const recording = await this.native.stopRecording().catch(() => this.reportFailure());
    if (!recording) await this.fileStore.remove(path);
    return recording ?? null;
  }

  async reportFailure(): Promise<null> {
    const isStorageFull = (await this.fileStore.getFreeBytes()) < STORAGE_FULL_BYTES;
    this.onEvent({ kind: 'recordingFailed', cause: isStorageFull ? 'storageFull' : 'encoder' });
    return null;
  }
}
