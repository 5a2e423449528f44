import { readFileSync } from 'node:fs';

import { readClip, readClipFrames } from '@/dev/commands/readClip';
import { runDetector } from '@/dev/commands/runDetector';
import type { DetectorSetup } from '@/types/detector';
import { compareViews } from '@/utils/analysis/compareViews';
import { fitTerminalVelocity } from '@/utils/analysis/terminalFit';
import { createVideoFrame, solveVideoCamera, type VideoCamera } from '@/utils/geometry/videoCamera';
import { createDetector, createVideoDetector } from '@/utils/vision/createDetector';
import { proposeScaleHandles } from '@/utils/vision/proposeScaleHandles';

import { getClipSetup } from './clip';
import { getClipVideoMarks } from './videoMarks';

function loadClip(name: string) {
  const clip = readClip(`${__dirname}/${name}.clip.json`);
  const truth = JSON.parse(readFileSync(`${__dirname}/${name}.truth.json`, 'utf8'));
  return { clip, truth, setup: getClipSetup(clip) };
}

async function recordClip(name: string, setup: DetectorSetup = loadClip(name).setup) {
  const recording = await runDetector(createDetector(setup), readClipFrames(loadClip(name).clip));
  return { ...setup, ...recording, id: name, recordedBy: 'student' };
}

function expectVelocity(actual: number | null | undefined, expected: number, tolerance: number) {
  expect(Math.abs(actual! / expected - 1)).toBeLessThan(tolerance);
}

test('measures a hand-held drop within 0.5 % from the proposed handles alone', async () => {
  const { clip, truth, setup } = loadClip('castor-handheld');
  const frames = readClipFrames(clip);
  const { topPixel, bottomPixel } = proposeScaleHandles(
    (await frames.next()).value.luma,
    setup.scaleMarks,
    setup,
  );
  await frames.return(undefined);
  const { points, events } = await recordClip('castor-handheld', {
    ...setup,
    scaleMarks: { ...setup.scaleMarks, topPixel, bottomPixel },
  });
  expect(events.map(({ kind }) => kind)).toEqual(['enterLiquid', 'bottom']);
  expectVelocity(fitTerminalVelocity(points, { events })?.vTerminal, truth.vTerminal, 0.005);
});

test('reports nothing for bubbles and a hand without a ball', async () => {
  expect(await recordClip('no-ball')).toMatchObject({ points: [], events: [] });
});

test('finds an off-axis ball within 2 mm and its velocity within 0.7 % from two phones', async () => {
  const { truth } = loadClip('off-axis-a');
  const run = await recordClip('off-axis-a');
  const { axisOffset, isOffAxis, views } = compareViews(run, run, [await recordClip('off-axis-b')])!;
  const { x, y } = truth.frames[80];
  expect(Math.hypot(axisOffset!.x - x, axisOffset!.y - y)).toBeLessThan(0.002);
  expect(isOffAxis).toBe(true);
  expectVelocity(views[0].vTerminal, truth.vTerminal, 0.007);
});

test('measures a tripod video without poses within 1.5 %', async () => {
  const { clip, truth, setup } = loadClip('castor-second-view');
  const { scaleMarks } = solveVideoCamera(getClipVideoMarks(clip), setup) as VideoCamera;
  async function* readFrames() {
    for await (const { tMs, luma } of readClipFrames(clip)) yield createVideoFrame(scaleMarks, tMs, luma);
  }
  const { points, events } = await runDetector(createVideoDetector({ ...setup, scaleMarks }), readFrames());
  expectVelocity(fitTerminalVelocity(points, { events })?.vTerminal, truth.vTerminal, 0.015);
});
