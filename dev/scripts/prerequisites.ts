/** Each check returns the instruction that fixes it, or null when the prerequisite is met. */
import { spawnSync } from 'node:child_process';

import { pythonExecutable } from './python';

const INSTALL_COMMAND =
  'python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt';

export function checkServerPackages(): string | null {
  const { status } = spawnSync(pythonExecutable, ['-c', 'import fastapi, pytest']);
  return status === 0 ? null : `The server's packages are missing. Run: ${INSTALL_COMMAND}`;
}

export function exitIfUnmet(instruction: string | null): void {
  if (instruction !== null) {
    console.error(instruction);
    process.exit(1);
  }
}
