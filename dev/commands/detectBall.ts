import { readFileSync } from 'node:fs';
import { dirname, resolve } from 'node:path';

import type { Rectangle } from '@/types/geometry';
import { RegionTracker } from '@/utils/vision/RegionTracker';

import { decodeVideo, probeVideoSize } from './decodeVideo';

/** The tracker needs times only to order and pace the frames, so any steady rate serves. */
const FRAME_INTERVAL_MS = 40;

interface Footage {
  video: string;
  region: Rectangle;
  ballDiameterPx: number;
}

async function printDetections(footagePath: string): Promise<void> {
  const footage = JSON.parse(readFileSync(footagePath, 'utf8')) as Footage;
  const videoPath = resolve(dirname(footagePath), footage.video);
  const tracker = new RegionTracker(footage.region, footage.ballDiameterPx);
  const detections = [];
  let frameCount = 0;
  for await (const luma of decodeVideo(videoPath, probeVideoSize(videoPath))) {
    for (const { tMs, ...detection } of tracker.processFrame(frameCount++ * FRAME_INTERVAL_MS, luma)) {
      detections.push({ frameIndex: tMs / FRAME_INTERVAL_MS, ...detection });
    }
  }
  console.log(JSON.stringify({ detections }));
}

if (process.argv.length !== 3) throw new Error('Usage: detect:ball NAME.footage.json');
void printDetections(process.argv[2]);
