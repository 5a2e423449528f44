import {
  BufferTarget,
  EncodedPacketSink,
  EncodedVideoPacketSource,
  Mp4OutputFormat,
  Output,
  WebMOutputFormat,
} from 'mediabunny';

import { type TaskRequest, type VideoClip, VideoError } from '../videoTasks';
import { openVideo } from './readVideo';

/**
 * Copies the frames of `range`, from the key frame before it, without encoding them again. The copy
 * plays in real time, as a run's video must, and has neither sound nor location metadata.
 */
export async function extractClip({
  file,
  range,
  timeScale,
}: TaskRequest<'extractClip'>): Promise<VideoClip> {
  const { track, codec, startS } = await openVideo(file);
  const toRunTimeMs = (timestampS: number): number => 1000 * (timestampS - startS) * timeScale;
  const sink = new EncodedPacketSink(track);
  const keyPacket =
    (await sink.getKeyPacket(startS + range.startMs / 1000 / timeScale, { verifyKeyPackets: true })) ??
    (await sink.getFirstPacket());
  const decoderConfig = await track.getDecoderConfig();
  if (!keyPacket || !decoderConfig) throw new VideoError('damaged', `"${file.name}" has no key frame`);

  // Browsers play VP8 only from WebM.
  const format = codec === 'vp8' ? new WebMOutputFormat() : new Mp4OutputFormat({ fastStart: 'in-memory' });
  const output = new Output({ format, target: new BufferTarget() });
  const source = new EncodedVideoPacketSource(codec);
  output.addVideoTrack(source, { rotation: await track.getRotation(), flip: await track.getFlip() });
  await output.start();

  let endS = keyPacket.timestamp;
  for await (const packet of sink.packets(keyPacket)) {
    if (toRunTimeMs(packet.timestamp) > range.endMs) break;
    // In an open group of pictures, these frames depend on frames before the key frame.
    if (packet.timestamp < keyPacket.timestamp) continue;
    const timestamp = (packet.timestamp - keyPacket.timestamp) * timeScale;
    await source.add(packet.clone({ timestamp, duration: packet.duration * timeScale }), { decoderConfig });
    endS = Math.max(endS, packet.timestamp + packet.duration);
  }
  await output.finalize();
  return {
    blob: new Blob([output.target.buffer ?? ''], { type: format.mimeType }),
    startMs: toRunTimeMs(keyPacket.timestamp),
    endMs: toRunTimeMs(endS),
  };
}
