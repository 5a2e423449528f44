/** Runs the server's Python interpreter in server/ with this command's arguments. */
import { spawnSync } from 'node:child_process';

import { exitIfUnmet, checkServerPackages } from './prerequisites';
import { pythonEnvironment, pythonExecutable, serverDirectory } from './python';

exitIfUnmet(checkServerPackages());

const { status } = spawnSync(pythonExecutable, process.argv.slice(2), {
  cwd: serverDirectory,
  env: pythonEnvironment,
  stdio: 'inherit',
});
process.exit(status ?? 1);
