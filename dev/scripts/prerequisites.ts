/** Each check returns the instruction that fixes it, or null when the prerequisite is met. */
import { spawnSync } from 'node:child_process';
import { createServer } from 'node:net';

import { pythonExecutable } from './python';

const INSTALL_COMMAND =
  'python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt';

export function checkServerPackages(): string | null {
  const { status } = spawnSync(pythonExecutable, ['-c', 'import fastapi, pytest']);
  return status === 0 ? null : `The server's packages are missing. Run: ${INSTALL_COMMAND}`;
}

function isPortFree(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const server = createServer();
    server.once('error', () => resolve(false));
    server.listen(port, () => server.close(() => resolve(true)));
  });
}

export async function checkPortsFree(ports: number[]): Promise<string | null> {
  for (const port of ports) {
    if (!(await isPortFree(port))) {
      return `Port ${port} is in use. Stop the program that listens on it, then run this again.`;
    }
  }
  return null;
}

export function exitIfUnmet(instruction: string | null): void {
  if (instruction !== null) {
    console.error(instruction);
    process.exit(1);
  }
}
