import {
  ALL_FORMATS,
  BlobSource,
  CanvasSink,
  Input,
  type InputTrack,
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

/** Keyed by mediabunny's name of a codec, or by the container's where it has none. */
const CODEC_NAMES: Partial<Record<string, string>> = {
  avc: 'H.264',
  hevc: 'HEVC (H.265)',
  prores: 'ProRes',
  mp4v: 'MPEG-4 Part 2',
};
/** A whole file can declare a little more than it holds, such as the last packet of its sound. */
const DURATION_TOLERANCE_S = 0.25;

export interface OpenVideo {
  track: InputVideoTrack;
  codec: VideoCodec;
  /** The timestamps of the first frame and of the end, in seconds. */
  startS: number;
  endS: number;
}

async function listTracks(file: File): Promise<InputTrack[]> {
  try {
    return await new Input({ source: new BlobSource(file), formats: ALL_FORMATS }).getTracks();
  } catch (error) {
    // A camera writes the index of an MP4 or MOV file last, so truncation leaves a known format without tracks.
    const problem = error instanceof UnsupportedInputFormatError ? 'unknownFormat' : 'incomplete';
    throw new VideoError(problem, String(error));
  }
}

async function findVideoTrack(file: File): Promise<InputVideoTrack> {
  const [firstTrack] = await listTracks(file);
  if (!firstTrack) throw new VideoError('incomplete', `"${file.name}" has no track`);
  const track = await firstTrack.input.getPrimaryVideoTrack();
  if (!track) throw new VideoError('noVideoTrack', `"${file.name}" has no video track`);
  return track;
}

/** Over all tracks, because Matroska declares only the duration of the longest. */
async function measureMissingDurationS(input: Input): Promise<number> {
  const declaredS = (await input.getDurationFromMetadata()) ?? 0;
  const missingS = declaredS - (await input.computeDuration());
  return missingS > DURATION_TOLERANCE_S ? missingS : 0;
}

/** Rejects with a `VideoError` that names why `file` cannot be decoded here. */
export async function openVideo(file: File): Promise<OpenVideo> {
  if (!('VideoDecoder' in self)) throw new VideoError('unsupportedBrowser', 'VideoDecoder is undefined');
  if (file.size > MAX_FILE_SIZE_BYTES)
    throw new VideoError('tooLarge', `file.size is ${file.size}; the limit is ${MAX_FILE_SIZE_BYTES}`);

  const track = await findVideoTrack(file);
  const codec = await track.getCodec();
  if (!codec || !(await track.canDecode())) {
    const codecId = String(codec ?? (await track.getInternalCodecId()));
    const name = CODEC_NAMES[codecId] ?? codecId.toUpperCase();
    throw new VideoError('unsupportedCodec', `No decoder supports codec ${name}`, name);
  }
  // Frames with negative timestamps were trimmed off, and remain only because later frames depend on them.
  const startS = Math.max(0, await track.getFirstTimestamp());
  return { track, codec, startS, endS: await track.computeDuration() };
}

export async function readDetails({ file }: TaskRequest<'readDetails'>): Promise<VideoDetails> {
  const { track, startS, endS } = await openVideo(file);
  const { packetCount } = await track.computePacketStats(MAX_FRAME_COUNT + 1);
  if (packetCount === 0) throw new VideoError('incomplete', `"${file.name}" has no frame`);
  if (packetCount > MAX_FRAME_COUNT)
    throw new VideoError('tooLarge', `"${file.name}" has more than ${MAX_FRAME_COUNT} frames`);
  return {
    imageSize: { width: await track.getDisplayWidth(), height: await track.getDisplayHeight() },
    frameRateHz: (await track.computeFrameRateMetrics()).bestGuessFrameRate,
    durationMs: 1000 * (endS - startS),
    missingDurationMs: 1000 * (await measureMissingDurationS(track.input)),
  };
}

/** Resolves to an upright JPEG. */
export async function readFrame({ file, positionMs }: TaskRequest<'readFrame'>): Promise<Blob> {
  const { track, startS } = await openVideo(file);
  const frame = await new CanvasSink(track).getCanvas(startS + positionMs / 1000);
  if (!frame) throw new VideoError('damaged', `No frame is shown at positionMs ${positionMs}`);
  return (frame.canvas as OffscreenCanvas).convertToBlob({ type: 'image/jpeg', quality: 0.95 });
}
