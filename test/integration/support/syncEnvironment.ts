import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';

import { requestSignInCode, verifySignInCode } from '@/app/features/account/accountThunks';
import { unwrap } from '@/app/services/api/client';
import type { PlatformServices } from '@/app/store/types';
import { TestPhone } from '@/test/support/TestPhone';
import { createRoomWithParticipant } from '@/test/support/testRoom';
import { startTestServer, type TestServer } from '@/test/support/testServer';

import { type FaultProxy, startFaultProxy } from './faultProxy';

export const SECRET_KEY = 'a-secret-key-that-only-the-sync-tests-use';

const POLL_INTERVAL_MS = 10;
const WAIT_TIMEOUT_MS = 50_000;

export async function waitUntil(condition: () => boolean | Promise<boolean>) {
  const deadlineMs = Date.now() + WAIT_TIMEOUT_MS;
  while (!(await condition())) {
    if (Date.now() > deadlineMs) throw new Error(`Timed out waiting for ${condition}`);
    await delay(POLL_INTERVAL_MS);
  }
}

/** Resolves once the phone has nothing left to upload, without prompting it to try. */
export function waitUntilSynced(phone: TestPhone) {
  return waitUntil(async () => (await phone.library.runs.countPending()) === 0);
}

export function createEmail() {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

/** Registers the hooks that run a real server for the calling file, behind a proxy that can inject faults. */
export function setUpSyncEnvironment(serverSettings: Record<string, string> = {}) {
  const phones: TestPhone[] = [];
  const environment = {
    server: undefined as unknown as TestServer,
    proxy: undefined as unknown as FaultProxy,

    createPhone(overrides?: Partial<PlatformServices>) {
      const phone = new TestPhone(overrides);
      phones.push(phone);
      return phone;
    },

    async signIn(phone: TestPhone, email = createEmail(), serverUrl?: string): Promise<TestPhone> {
      const target = { serverUrl: serverUrl ?? environment.proxy.url, email };
      await phone.dispatch(requestSignInCode(target, 'en'));
      await phone.dispatch(verifySignInCode(target, await environment.server.readCode(email)));
      await phone.setNetwork('wifi');
      return phone;
    },

    openPhone(email?: string): Promise<TestPhone> {
      return environment.signIn(environment.createPhone(), email);
    },

    async openRoom() {
      const [host, student] = [await environment.openPhone(), await environment.openPhone()];
      return { host, student, roomId: await createRoomWithParticipant(host, student) };
    },
  };

  beforeAll(async () => {
    environment.server = await startTestServer({ environment: { SECRET_KEY, ...serverSettings } });
    environment.proxy = await startFaultProxy(environment.server.url);
  }, 180_000);

  afterEach(() => {
    phones.splice(0).forEach((phone) => phone.kill());
    environment.proxy.reset();
  });

  afterAll(async () => {
    await environment.proxy.close();
    await environment.server.close();
  });

  return environment;
}

export async function listServerRuns(phone: TestPhone) {
  return (await unwrap(phone.connection.client.GET('/runs'))).items;
}
