import type { Rectangle } from '@/types/geometry';

import type { ColumnFrame } from './column';
import { copyLuma } from './luma';

/** Copies of the latest `capacity` frames, oldest first. A new copy takes over the buffer of the oldest. */
export class FrameQueue<Frame extends ColumnFrame> {
  readonly frames: Frame[] = [];

  constructor(private readonly capacity: number) {}

  push(frame: Frame, region: Rectangle): Frame {
    const evictedFrame = this.frames.length === this.capacity ? this.frames.shift() : undefined;
    const copy = { ...frame, luma: copyLuma(frame.luma, region, evictedFrame?.luma.pixels) };
    this.frames.push(copy);
    return copy;
  }
}
