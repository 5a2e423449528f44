/** Exports the workstation and the browser preview, and serves the preview for the end-to-end tests. */
import { execSync } from 'node:child_process';
import { createServer } from 'node:http';
import sirv from 'sirv';

import { PREVIEW_PORT } from './environment';

execSync('npm run build:workstation', { stdio: 'inherit' });
execSync('npx expo export --platform web', { cwd: 'dev', stdio: 'inherit' });

createServer(sirv('dev/dist', { single: true })).listen(PREVIEW_PORT, 'localhost');
