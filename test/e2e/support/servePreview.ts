/** Exports the browser preview and serves it for the end-to-end tests. */
import { execSync } from 'node:child_process';
import { createServer } from 'node:http';
import sirv from 'sirv';

import { PREVIEW_PORT } from './environment';

execSync('npx expo export --platform web', { cwd: 'dev', stdio: 'inherit' });

createServer(sirv('dev/dist', { single: true })).listen(PREVIEW_PORT, 'localhost');
