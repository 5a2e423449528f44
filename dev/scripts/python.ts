import path from 'node:path';

export const rootDirectory = path.resolve(__dirname, '../..');
export const serverDirectory = path.join(rootDirectory, 'server');

export const pythonExecutable = path.join(
  serverDirectory,
  '.venv',
  process.platform === 'win32' ? 'Scripts/python.exe' : 'bin/python',
);

/** Makes the server's package and the development tooling importable. */
export const pythonEnvironment: NodeJS.ProcessEnv = {
  ...process.env,
  PYTHONPATH: [path.join(serverDirectory, 'src'), path.join(rootDirectory, 'dev/server')].join(
    path.delimiter,
  ),
  PYTHONUNBUFFERED: '1',
};
