import { existsSync } from 'node:fs';
import path from 'node:path';

export const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8090);
export const previewUrl = process.env.PREVIEW_URL ?? `http://localhost:${PREVIEW_PORT}`;

/** With PREVIEW_URL nothing is exported, so run `npm run build:workstation` before the workstation's tests. */
export const WORKSTATION_DIRECTORY = path.resolve('workstation/dist');

/** In order of preference: the headless shell needs half the CPU time of the full browser. */
const CHROMIUM_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  'chrome.exe',
];

export function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = CHROMIUM_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const executable = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (executable === undefined) {
    console.error('Chromium was not found. Install it on PATH, or set CHROMIUM_PATH to its executable.');
    process.exit(1);
  }
  return executable;
}
