import { requestSignInCode, updateDisplayName, verifySignInCode } from '@/app/features/account/accountThunks';
import { addSampleRuns } from '@/dev/preview/sampleRuns';
import { TestPhone } from '@/test/support/TestPhone';

import { createTestUser } from './account';
import type { TestServer } from './fixtures';

/** A new account whose sample runs were uploaded from another phone. */
export async function createUserWithSampleRuns(server: TestServer, runCount?: number) {
  const user = createTestUser();
  const phone = new TestPhone();
  const target = { serverUrl: server.url, email: user.email };
  await phone.dispatch(requestSignInCode(target, 'en'));
  await phone.dispatch(verifySignInCode(target, await server.readCode(user.email)));
  await phone.dispatch(updateDisplayName(user.displayName));
  await phone.dispatch(addSampleRuns(runCount));
  await phone.setNetwork('wifi');
  phone.kill();
  return user;
}
