/** Starts the server, Metro for the phone, the browser preview and the workstation; Ctrl-C stops them all. */
import { concurrently } from 'concurrently';
import { networkInterfaces } from 'node:os';

import { checkPortsFree, checkServerPackages, exitIfUnmet } from './prerequisites';
import { pythonEnvironment, pythonExecutable, rootDirectory, serverDirectory } from './python';

const PORTS = { server: 8000, phone: 8081, preview: 8082, workstation: 8083 };

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address ?? 'localhost';
}

async function startDev(): Promise<void> {
  exitIfUnmet(checkServerPackages());
  exitIfUnmet(await checkPortsFree(Object.values(PORTS)));

  const lanAddress = getLanAddress();
  const previewUrl = `http://localhost:${PORTS.preview}`;
  const workstationUrl = `http://localhost:${PORTS.workstation}`;
  const browserEnvironment = { EXPO_PUBLIC_SERVER_URL: `http://localhost:${PORTS.server}`, BROWSER: 'none' };

  console.log(`
  Browser preview  ${previewUrl}
  Workstation      ${workstationUrl}
  Phone (Metro)    http://${lanAddress}:${PORTS.phone}
  Server           http://${lanAddress}:${PORTS.server}

  Sign-in codes are printed below. Ctrl-C stops everything.
`);

  const { result } = concurrently(
    [
      {
        name: 'server',
        command: `"${pythonExecutable}" -m viscope_dev --host 0.0.0.0 --port ${PORTS.server} --cors-origin ${previewUrl} --cors-origin ${workstationUrl}`,
        cwd: serverDirectory,
        env: pythonEnvironment,
      },
      { name: 'phone', command: `expo start --dev-client --port ${PORTS.phone}` },
      { name: 'preview', command: `expo start dev --web --port ${PORTS.preview}`, env: browserEnvironment },
      {
        name: 'workstation',
        command: `expo start workstation --web --port ${PORTS.workstation}`,
        env: {
          ...browserEnvironment,
          EXPO_PUBLIC_NETWORK_SERVER_URL: `http://${lanAddress}:${PORTS.server}`,
        },
      },
    ],
    { cwd: rootDirectory, prefixColors: 'auto', killOthersOn: ['failure', 'success'] },
  );
  await result.catch(() => process.exit(1));
}

void startDev();
