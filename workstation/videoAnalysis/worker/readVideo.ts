import {
  ALL_FORMATS,
  BlobSource,
  CanvasSink,
  Input,
  type InputVideoTrack,
  UnsupportedInputFormatError,
  type VideoCodec,
} from 'mediabunny';

import {
  MAX_FILE_SIZE_BYTES,
  MAX_FRAME_COUNT,
  type TaskRequest,
  type VideoDetails,
  VideoError,
} from '../videoTasks';

const CODEC_NAMES: Partial<Record<VideoCodec, string>> = { avc: 'H.264', hevc: 'HEVC (H.265)' };

export interface OpenVideo {
  track: InputVideoTrack;
  codec: VideoCodec;
  /** The timestamps of the first frame and of the end, in seconds. */
  startS: number;
  endS: number;
}

async function findVideoTrack(file: File): Promise<InputVideoTrack | null> {
  try {
    return await new Input({ source: new BlobSource(file), formats: ALL_FORMATS }).getPrimaryVideoTrack();
  } catch (error) {
    throw error instanceof UnsupportedInputFormatError
      ? new VideoError('unknownFormat', error.message)
      : error;
  }
}

/** Rejects with a `VideoError` that names why `file` cannot be decoded here. */
export async function openVideo(file: File): Promise<OpenVideo> {
  if (!self.isSecureContext) throw new VideoError('insecureContext', 'WebCodecs needs a secure context');
  if (!('VideoDecoder' in self)) throw new VideoError('unsupportedBrowser', 'VideoDecoder is undefined');
  if (file.size > MAX_FILE_SIZE_BYTES)
    throw new VideoError('tooLarge', `file.size is ${file.size}; the limit is ${MAX_FILE_SIZE_BYTES}`);

  const track = await findVideoTrack(file);
  if (!track) throw new VideoError('noVideoTrack', `"${file.name}" has no video track`);
  const codec = await track.getCodec();
  if (!codec || !(await track.canDecode())) {
    const name =
      (codec && CODEC_NAMES[codec]) ?? String(codec ?? (await track.getInternalCodecId())).toUpperCase();
    throw new VideoError('unsupportedCodec', `No decoder supports codec ${name}`, name);
  }
  // Frames with negative timestamps were trimmed off, and remain only because later frames depend on them.
  const startS = Math.max(0, await track.getFirstTimestamp());
  return { track, codec, startS, endS: await track.computeDuration() };
}

export async function readDetails({ file }: TaskRequest<'readDetails'>): Promise<VideoDetails> {
  const { track, startS, endS } = await openVideo(file);
  const { packetCount } = await track.computePacketStats(MAX_FRAME_COUNT + 1);
  if (packetCount > MAX_FRAME_COUNT)
    throw new VideoError('tooLarge', `"${file.name}" has more than ${MAX_FRAME_COUNT} frames`);
  return {
    imageSize: { width: await track.getDisplayWidth(), height: await track.getDisplayHeight() },
    frameRateHz: (await track.computeFrameRateMetrics()).bestGuessFrameRate,
    durationMs: 1000 * (endS - startS),
  };
}

/** Resolves to an upright JPEG. */
export async function readFrame({ file, positionMs }: TaskRequest<'readFrame'>): Promise<Blob> {
  const { track, startS } = await openVideo(file);
  const frame = await new CanvasSink(track).getCanvas(startS + positionMs / 1000);
  if (!frame) throw new VideoError('damaged', `No frame is shown at positionMs ${positionMs}`);
  return (frame.canvas as OffscreenCanvas).convertToBlob({ type: 'image/jpeg', quality: 0.95 });
}
