/** Runs the production server on a fresh database, with a local inbox for its mail. */
import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import http from 'node:http';
import net, { type AddressInfo } from 'node:net';
import os from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { setTimeout as delay } from 'node:timers/promises';

import { pythonEnvironment, pythonExecutable } from '../../dev/scripts/python';
import type { components } from '../../types/api';
import { type MailInbox, startMailInbox } from './mailInbox';

const POLL_INTERVAL_MS = 100;

export type SignInResult = components['schemas']['SignInResult'];

export interface TestServerOptions {
  port?: number;
  corsOrigins?: string[];
  /** Further settings, such as `WORKSTATION_DIRECTORY`. */
  environment?: Record<string, string>;
}

export interface TestServer {
  url: string;
  databaseUrl: string;
  mediaDirectory: string;
  inbox: MailInbox;
  readCode(email: string): Promise<string>;
  signIn(email: string, displayName?: string): Promise<SignInResult>;
  /** Kills the process and keeps its data. */
  stop(): Promise<void>;
  /** Kills the process if it runs, and starts another on the same port and data. */
  restart(): Promise<void>;
  /** Stops everything and removes the data. */
  close(): Promise<void>;
}

async function findFreePort(): Promise<number> {
  const server = net.createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Uses node:http, because Jest's React Native environment replaces `fetch`. */
async function sendRequest<Result>(
  method: string,
  url: string,
  body?: object,
  token?: string,
): Promise<Result> {
  const headers = {
    'Content-Type': 'application/json',
    ...(token && { Authorization: `Bearer ${token}` }),
  };
  const request = http.request(url, { method, headers, agent: false });
  request.end(JSON.stringify(body));
  const [response] = (await once(request, 'response')) as [http.IncomingMessage];
  const content = await text(response);
  if (response.statusCode === undefined || response.statusCode >= 400) {
    throw new Error(`${method} ${url} returned ${response.statusCode}: ${content}`);
  }
  return JSON.parse(content || 'null') as Result;
}

function hasExited(child: ChildProcess): boolean {
  return child.exitCode !== null || child.signalCode !== null;
}

async function waitForExit(child: ChildProcess): Promise<void> {
  if (!hasExited(child)) {
    await once(child, 'exit');
  }
}

/** The holder drops the database when its input closes, so also when this process dies. */
async function holdDatabase(): Promise<{ holder: ChildProcess; databaseUrl: string }> {
  const holder = spawn(pythonExecutable, ['-m', 'viscope_dev.hold_database'], {
    env: pythonEnvironment,
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const databaseUrl = await new Promise<string>((resolve, reject) => {
    holder.stdout.once('data', (line) => resolve(String(line).trim()));
    holder.once('error', reject);
    holder.once('exit', () => reject(new Error('Could not create a database at DATABASE_URL')));
  });
  return { holder, databaseUrl };
}

async function startProcess(url: string, environment: NodeJS.ProcessEnv): Promise<ChildProcess> {
  const child = spawn(pythonExecutable, ['-m', 'viscope', 'serve'], {
    env: environment,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  child.stdout.on('data', (output) => {
    const errorLines = String(output).match(/^.*"level": "error".*$/gm) ?? [];
    errorLines.forEach((line) => process.stderr.write(`${line}\n`));
  });
  const killChild = (): boolean => child.kill('SIGKILL');
  process.once('exit', killChild);
  child.once('exit', () => process.off('exit', killChild));

  while (!hasExited(child)) {
    try {
      await sendRequest('GET', `${url}/health/ready`);
      return child;
    } catch {
      await delay(POLL_INTERVAL_MS);
    }
  }
  throw new Error(`The server for ${url} exited with status ${child.exitCode}`);
}

export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const { holder, databaseUrl } = await holdDatabase();
  const inbox = await startMailInbox();
  const mediaDirectory = await mkdtemp(path.join(os.tmpdir(), 'viscope-media-'));
  const port = options.port ?? (await findFreePort());
  const url = `http://127.0.0.1:${port}`;
  const environment = {
    ...pythonEnvironment,
    DATABASE_URL: databaseUrl,
    SECRET_KEY: 'a-secret-key-that-only-the-tests-use',
    HOST: '127.0.0.1',
    PORT: String(port),
    REDIS_URL: '',
    MEDIA_DIRECTORY: mediaDirectory,
    CORS_ORIGINS: (options.corsOrigins ?? []).join(','),
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: String(inbox.port),
    SMTP_SECURITY: 'none',
    MAIL_FROM: 'viscope@example.com',
    JOB_INTERVAL_SECONDS: '0.5',
    ...options.environment,
  };
  let child = await startProcess(url, environment);

  async function stop(): Promise<void> {
    child.kill('SIGKILL');
    await waitForExit(child);
  }

  return {
    url,
    databaseUrl,
    mediaDirectory,
    inbox,
    readCode: inbox.readCode,
    async signIn(email, displayName) {
      await sendRequest('POST', `${url}/auth/code`, { email });
      const code = await inbox.readCode(email);
      const result = await sendRequest<SignInResult>('POST', `${url}/auth/verify`, { email, code });
      if (displayName !== undefined) {
        result.user = await sendRequest('PATCH', `${url}/users/me`, { displayName }, result.token);
      }
      return result;
    },
    stop,
    async restart() {
      await stop();
      child = await startProcess(url, environment);
    },
    async close() {
      await stop();
      holder.stdin?.end();
      await Promise.all([
        waitForExit(holder),
        inbox.close(),
        rm(mediaDirectory, { recursive: true, force: true }),
      ]);
    },
  };
}
