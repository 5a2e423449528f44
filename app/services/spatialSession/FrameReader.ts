import type { CameraFrame } from '@/types/camera';
import type { Rectangle } from '@/types/geometry';
import type { NativeFrame, NativeFunctions, SensorFormat } from '@/types/nativeSpatialSession';
import { convertRegionToSensor, createUprightLuma, getUprightSize } from '@/utils/camera/sensorOrientation';
import { expandRectangle, intersectRectangles } from '@/utils/geometry/rectangle';

import { type CameraState, decodeCameraState } from './nativeEncoding';

/** 667 ms at 60 fps. */
export const BUFFER_FRAME_CAPACITY = 40;
const POLL_INTERVAL_MS = 8;
/** A backlog is spread over several polls, so that touches and rendering run in between. */
const MAX_FRAMES_PER_POLL = 4;
/** Row padding never doubles a row. */
const MAX_BYTES_PER_PIXEL = 2;

/** Polls the native ring buffer of one started session and delivers its frames upright. */
export class FrameReader {
  latestState: CameraState | null = null;

  private readonly pixels: Uint8Array;
  private readonly timer: ReturnType<typeof setInterval>;
  private nextSequenceNumber = 0;
  private isClosed = false;

  constructor(
    private readonly native: NativeFunctions,
    readonly format: SensorFormat,
    private readonly onFrame: (frame: CameraFrame) => void,
  ) {
    this.pixels = new Uint8Array(format.width * format.height * MAX_BYTES_PER_PIXEL);
    this.timer = setInterval(() => this.deliverFrames(MAX_FRAMES_PER_POLL), POLL_INTERVAL_MS);
  }

  setCropRegion(region: Rectangle | null): void {
    const image = { x: 0, y: 0, ...getUprightSize(this.format) };
    const visibleRegion = region && intersectRectangles(expandRectangle(region, 0), image);
    if (visibleRegion === null) {
      this.native.setCrop(0, 0, 0, 0);
      return;
    }
    const { x, y, width, height } = convertRegionToSensor(this.format, visibleRegion);
    this.native.setCrop(x, y, width, height);
  }

  /** Delivers the frames that are buffered now. Not for use inside `onFrame`, whose pixels it overwrites. */
  flush(): void {
    this.deliverFrames(BUFFER_FRAME_CAPACITY);
  }

  close(): void {
    this.isClosed = true;
    clearInterval(this.timer);
  }

  private deliverFrames(maxFrameCount: number): void {
    for (let frameCount = 0; frameCount < maxFrameCount && !this.isClosed; frameCount++) {
      const nativeFrame = this.native.readFrame(this.pixels);
      if (!nativeFrame) return;
      this.deliverFrame(nativeFrame);
    }
  }

  private deliverFrame({
    sequenceNumber,
    crop: [x, y, width, height],
    rowStride,
    camera,
  }: NativeFrame): void {
    const droppedFrameCount = sequenceNumber - this.nextSequenceNumber;
    this.nextSequenceNumber = sequenceNumber + 1;
    this.latestState = decodeCameraState(this.format, camera);
    const luma = createUprightLuma(this.format, this.pixels, { x, y, width, height }, rowStride);
    this.onFrame({ ...this.latestState, luma, droppedFrameCount });
  }
}
