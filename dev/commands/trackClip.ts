import { getClipSetup } from '@/dev/clips/clip';
import { fitTerminalVelocity } from '@/utils/analysis/terminalFit';
import { createDetector } from '@/utils/vision/createDetector';

import { readClip, readClipFrames } from './readClip';
import { runDetector } from './runDetector';

async function printTrack(clipPath: string): Promise<void> {
  const clip = readClip(clipPath);
  const { points, events } = await runDetector(createDetector(getClipSetup(clip)), readClipFrames(clip));
  const vTerminal = fitTerminalVelocity(points, { events })?.vTerminal ?? null;
  console.log(JSON.stringify({ points, events, vTerminal }));
}

if (process.argv.length !== 3) throw new Error('Usage: track:clip NAME.clip.json');
void printTrack(process.argv[2]);
