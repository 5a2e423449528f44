import path from 'node:path';

import { expect, type Page } from '@playwright/test';

import type { Clip } from '@/dev/clips/clip';
import { getClipVideoMarks } from '@/dev/clips/videoMarks';
import type { VideoMarks } from '@/utils/geometry/videoCamera';

import { getButton } from './measure';

const MARK_LABELS = {
  topPixel: '1 Surface',
  bottomPixel: '2 Bottom',
  leftWallPixel: '3 Left wall',
  rightWallPixel: '4 Right wall',
} as const;
const ANALYSIS_TIMEOUT_MS = 120_000;

export async function chooseVideo(workstation: Page, file: Parameters<Page['setInputFiles']>[1]) {
  await workstation.getByRole('tab', { name: 'Video file' }).click();
  await workstation.locator('input[type="file"]').setInputFiles(file);
}

/** Holds a file over the page, as a drag from the desktop does. The returned function drops it. */
export async function dragFile(workstation: Page, filePath: string) {
  const devTools = await workstation.context().newCDPSession(workstation);
  const data = { items: [], files: [path.resolve(filePath)], dragOperationsMask: 1 };
  const dispatchDrag = (type: 'dragEnter' | 'dragOver' | 'drop') =>
    devTools.send('Input.dispatchDragEvent', { type, x: 300, y: 300, data });
  await dispatchDrag('dragEnter');
  await dispatchDrag('dragOver');
  return () => dispatchDrag('drop');
}

export function getVideoFrame(workstation: Page) {
  return workstation.getByRole('img', { name: 'Video frame' });
}

async function typeValues(workstation: Page, values: Record<string, number>) {
  for (const [name, value] of Object.entries(values)) {
    await workstation.getByRole('textbox', { name, exact: true }).fill(String(value));
  }
}

async function enterVideoSetup(workstation: Page, marks: VideoMarks, params: Clip['params']) {
  for (const [name, label] of Object.entries(MARK_LABELS)) {
    const { x, y } = marks[name as keyof typeof MARK_LABELS];
    await workstation.getByText(label, { exact: true }).click();
    await typeValues(workstation, { 'From the left': x, 'From the top': y });
  }
  await typeValues(workstation, {
    'Distance to the tube': marks.cameraDistanceMm,
    'Lens height': marks.cameraHeightMm,
    Temperature: params.tempC,
    'Ball diameter': params.ballDiameterMm,
    'Cylinder inner diameter': params.cylinderInnerDiameterMm,
    'Liquid height': params.liquidHeightMm,
  });
}

export function enterClipSetup(workstation: Page, clip: Clip) {
  return enterVideoSetup(workstation, getClipVideoMarks(clip), clip.params);
}

/** Resolves when the analysis has ended, with or without a result. */
export async function analyseVideo(workstation: Page) {
  await getButton(workstation, 'Analyse').click();
  await expect(workstation.getByRole('progressbar')).toHaveCount(0, { timeout: ANALYSIS_TIMEOUT_MS });
}
