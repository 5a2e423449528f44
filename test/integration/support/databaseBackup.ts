import { execFileSync } from 'node:child_process';

import type { TestServer } from '@/test/support/testServer';

function toLibpqUrl(databaseUrl: string) {
  return databaseUrl.replace('+psycopg', '');
}

/** Dumps the server's rows, and returns the function that restores them as an operator would. */
export function backUpDatabase({ databaseUrl }: TestServer) {
  const url = toLibpqUrl(databaseUrl);
  const dump = execFileSync('pg_dump', ['--no-owner', '--clean', url], {
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  return function restoreDatabase() {
    const input = `${dump}\nINSERT INTO public.database_restores VALUES (now());`;
    execFileSync('psql', ['--quiet', '--single-transaction', '--set=ON_ERROR_STOP=1', '--file=-', url], {
      input,
    });
  };
}
