import { execFileSync } from 'node:child_process';

import { pythonEnvironment, pythonExecutable } from '@/dev/scripts/python';
import type { TestServer } from '@/test/support/testServer';

import { SECRET_KEY } from './syncEnvironment';

function toLibpqUrl({ databaseUrl }: TestServer) {
  return databaseUrl.replace('+psycopg', '');
}

function executeSql(server: TestServer, input: string) {
  const options = ['--quiet', '--single-transaction', '--set=ON_ERROR_STOP=1', '--file=-'];
  execFileSync('psql', [...options, toLibpqUrl(server)], { input });
}

export function runFinishRestoreCommand({ databaseUrl, mediaDirectory }: TestServer) {
  execFileSync(pythonExecutable, ['-m', 'viscope', 'finish-restore'], {
    env: { ...pythonEnvironment, DATABASE_URL: databaseUrl, MEDIA_DIRECTORY: mediaDirectory, SECRET_KEY },
  });
}

/** Announces the restore without the seconds that the command takes to start. */
function insertRestoreRow(server: TestServer) {
  executeSql(server, 'INSERT INTO database_restores VALUES (now());');
}

/** Dumps the server's rows, and returns the function that restores them as an operator would. */
export function backUpDatabase(server: TestServer) {
  const dump = execFileSync('pg_dump', ['--no-owner', '--clean', toLibpqUrl(server)], {
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  return function restoreDatabase(finishRestore = insertRestoreRow) {
    executeSql(server, dump);
    finishRestore(server);
  };
}
