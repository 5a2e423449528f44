import { execSync } from 'node:child_process';
import { createServer } from 'node:http';
import sirv from 'sirv';

import { PREVIEW_PORT } from './environment';

/**
 * Exports the workstation and the browser preview, serves the preview, and returns the function that stops it.
 * Does nothing when PREVIEW_URL names a running preview.
 */
export function startPreviewServer(): () => void {
  if (process.env.PREVIEW_URL) return () => {};
  execSync('npm run build:workstation', { stdio: 'inherit' });
  execSync('npx expo export --platform web', { cwd: 'dev', stdio: 'inherit' });
  const server = createServer(sirv('dev/dist', { single: true })).listen(PREVIEW_PORT, 'localhost');
  return () => server.close();
}
