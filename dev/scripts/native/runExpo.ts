import { execFileSync } from 'node:child_process';

import { rootDirectory } from '../python';

/** Runs one of the `expo` package's commands and returns its standard output. */
export function runExpo(command: 'cli' | 'autolinking', args: string[], cwd = rootDirectory): string {
  return execFileSync(process.execPath, [require.resolve(`expo/bin/${command}`), ...args], {
    cwd,
    encoding: 'utf8',
    env: { ...process.env, CI: '1' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}
