import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';

import type { LumaImage } from '@/types/camera';
import type { Size } from '@/types/geometry';

/** The size of the upright frames, after the file's rotation. */
export function probeVideoSize(path: string): Size {
  const entries = 'stream=width,height:stream_side_data=rotation';
  const output = execFileSync('ffprobe', [
    '-v',
    'error',
    '-select_streams',
    'v:0',
    '-show_entries',
    entries,
    '-of',
    'json',
    path,
  ]);
  const [stream] = JSON.parse(output.toString()).streams as (Size & {
    side_data_list?: { rotation?: number }[];
  })[];
  const isTransposed = stream.side_data_list?.some(({ rotation = 0 }) => Math.abs(rotation) % 180 === 90);
  return isTransposed
    ? { width: stream.height, height: stream.width }
    : { width: stream.width, height: stream.height };
}

/** Yields the upright luma of each frame, scaled to `size`. The pixel buffer is reused, as on a phone. */
export async function* decodeVideo(path: string, size: Size): AsyncGenerator<LumaImage> {
  const { width, height } = size;
  const output = [
    '-vf',
    `scale=${width}:${height}`,
    '-vsync',
    'passthrough',
    '-f',
    'rawvideo',
    '-pix_fmt',
    'gray',
    '-',
  ];
  const ffmpeg = spawn('ffmpeg', ['-v', 'error', '-i', path, '-an', ...output], {
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const closed = once(ffmpeg, 'close');
  let errorText = '';
  ffmpeg.stderr.on('data', (data) => (errorText += data));
  const pixels = new Uint8Array(width * height);
  let byteCount = 0;
  try {
    for await (const chunk of ffmpeg.stdout as AsyncIterable<Buffer>) {
      for (let chunkOffset = 0; chunkOffset < chunk.length;) {
        const copiedCount = chunk.copy(pixels, byteCount, chunkOffset);
        chunkOffset += copiedCount;
        byteCount = (byteCount + copiedCount) % pixels.length;
        if (byteCount === 0)
          yield { pixels, region: { x: 0, y: 0, width, height }, offset: 0, xStride: 1, yStride: width };
      }
    }
    const [exitCode] = await closed;
    if (exitCode !== 0)
      throw new Error(`ffmpeg exited with status ${exitCode} while decoding ${path}: ${errorText}`);
  } finally {
    ffmpeg.kill('SIGKILL');
  }
}

/** The presentation time of each frame, from 0. */
export function probeFrameTimesMs(path: string): number[] {
  const output = execFileSync(
    'ffprobe',
    ['-v', 'error', '-select_streams', 'v:0', '-show_entries', 'packet=pts_time', '-of', 'json', path],
    { maxBuffer: Infinity },
  );
  const { packets } = JSON.parse(output.toString()) as { packets: { pts_time: string }[] };
  const timesMs = packets.map((packet) => 1000 * Number(packet.pts_time)).sort((a, b) => a - b);
  return timesMs.map((tMs) => tMs - timesMs[0]);
}
