import { readFileSync } from 'node:fs';
import { dirname, resolve } from 'node:path';

import { type Clip, createClipFrame } from '@/dev/clips/clip';
import type { CameraFrame } from '@/types/camera';

import { decodeVideo } from './decodeVideo';

/** Reads a `NAME.clip.json` file; `video` becomes an absolute path. */
export function readClip(path: string): Clip {
  const clip = JSON.parse(readFileSync(path, 'utf8')) as Clip;
  return { ...clip, video: resolve(dirname(path), clip.video) };
}

/** Yields the frames of a clip from `readClip`, in order. The pixel buffer is reused. */
export async function* readClipFrames(clip: Clip): AsyncGenerator<CameraFrame> {
  let frameIndex = 0;
  for await (const luma of decodeVideo(clip.video, clip.image)) {
    if (frameIndex === clip.frames.length) return;
    yield createClipFrame(clip, frameIndex++, luma);
  }
}
