import { requestSignInCode, updateDisplayName, verifySignInCode } from '@/app/features/account/accountThunks';
import { addSampleRuns } from '@/dev/preview/sampleRuns';
import { TestPhone } from '@/test/support/TestPhone';

import { createTestUser, type TestUser } from './account';
import type { TestServer } from './fixtures';

/** A phone without a screen, which prepares data on the server much faster than a browser. */
export async function signInTestPhone(server: TestServer, { email, displayName }: TestUser) {
  const phone = new TestPhone();
  const target = { serverUrl: server.url, email };
  await phone.dispatch(requestSignInCode(target, 'en'));
  await phone.dispatch(verifySignInCode(target, await server.readCode(email)));
  await phone.dispatch(updateDisplayName(displayName));
  return phone;
}

/** A new account whose sample runs were uploaded from another phone. */
export async function createUserWithSampleRuns(server: TestServer, runCount?: number) {
  const user = createTestUser();
  const phone = await signInTestPhone(server, user);
  await phone.dispatch(addSampleRuns(runCount));
  await phone.setNetwork('wifi');
  phone.kill();
  return user;
}
