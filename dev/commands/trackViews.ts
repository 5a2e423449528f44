import { basename } from 'node:path';

import { getClipSetup } from '@/dev/clips/clip';
import type { RunView } from '@/types/run';
import { compareViews } from '@/utils/analysis/compareViews';
import { createDetector } from '@/utils/vision/createDetector';

import { readClip, readClipFrames } from './readClip';
import { runDetector } from './runDetector';

async function recordView(clipPath: string): Promise<RunView> {
  const clip = readClip(clipPath);
  const setup = getClipSetup(clip);
  const { observations, events } = await runDetector(createDetector(setup), readClipFrames(clip));
  return { id: basename(clipPath), recordedBy: '', scaleMarks: setup.scaleMarks, observations, events };
}

/** The first clip is the run, and the others are further views of its drop. */
async function printComparison(clipPaths: string[]): Promise<void> {
  const [ownView, ...otherViews] = await Promise.all(clipPaths.map(recordView));
  const comparison = compareViews(
    { ...getClipSetup(readClip(clipPaths[0])), events: ownView.events },
    ownView,
    otherViews,
  );
  console.log(JSON.stringify(comparison, (key, value) => (key === 'points' ? undefined : value)));
}

if (process.argv.length < 4) throw new Error('Usage: track:views RUN.clip.json VIEW.clip.json...');
void printComparison(process.argv.slice(2));
