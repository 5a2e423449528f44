import { selectHasProfile } from '@/app/features/account/accountSlice';
import {
  continueWithoutAccount,
  deleteAccount,
  exportAccount,
  getAccessToken,
  signOut,
} from '@/app/features/account/accountThunks';
import { adoptLocalData, countLocalData } from '@/app/features/account/adoption';
import { getJournalPath, getPendingViewsPath } from '@/app/features/library/paths';
import { savePreset } from '@/app/features/library/presetThunks';
import { synchronizeLibrary } from '@/app/features/sync/syncThunks';
import { unwrap } from '@/app/services/api/client';
import { createConditions } from '@/test/fakes/falls';

import {
  createEmail,
  listServerRuns,
  setUpSyncEnvironment,
  waitUntilSynced,
} from './support/syncEnvironment';

const environment = setUpSyncEnvironment();

const video = new Uint8Array(1000).fill(7);

async function recordLocallyAndSignIn() {
  const phone = environment.createPhone();
  await phone.dispatch(continueWithoutAccount());
  const run = await phone.recordRun({ run: { calibrationId: await phone.calibrate() }, video });
  await phone.dispatch(savePreset({ name: 'Honey', ...createConditions() }));
  await environment.signIn(phone);
  return { phone, run };
}

async function recordOfflineAndSignOut() {
  const email = createEmail();
  const phone = await environment.openPhone(email);
  await phone.setNetwork('offline');
  const run = await phone.recordRun({ video });
  await phone.dispatch(signOut());
  return { phone, run, email };
}

describe('local-only data', () => {
  it('stays out of an account until the user confirms', async () => {
    const { phone } = await recordLocallyAndSignIn();

    expect([await phone.listRunIds(), await listServerRuns(phone)]).toEqual([[], []]);
    expect(await phone.dispatch(countLocalData())).toEqual({ runCount: 1, otherCount: 1 });
  });

  it('moves to the account and uploads once it is adopted', async () => {
    const { phone, run } = await recordLocallyAndSignIn();

    await phone.dispatch(adoptLocalData());
    await phone.dispatch(synchronizeLibrary());

    const { userId, client } = phone.connection;
    expect(await listServerRuns(phone)).toMatchObject([
      { id: run.id, ownerId: userId, calibrationId: run.calibrationId, video: { key: expect.any(String) } },
    ]);
    expect((await unwrap(client.GET('/presets'))).items).toMatchObject([{ name: 'Honey' }]);
    expect(await phone.dispatch(countLocalData())).toEqual({ runCount: 0, otherCount: 0 });
  });

  it('survives the app being killed after any write of the adoption', async () => {
    const { phone, run } = await recordLocallyAndSignIn();
    const storedValues = new Map(phone.keyValueStore.values);
    let isInterrupted = true;
    for (let writeCount = 0; isInterrupted; writeCount++) {
      phone.keyValueStore.values.clear();
      storedValues.forEach((value, key) => phone.keyValueStore.values.set(key, value));
      await phone.restart();
      await phone.setNetwork('offline');
      phone.keyValueStore.remainingWriteCount = writeCount;
      isInterrupted = await phone.dispatch(adoptLocalData()).then(
        () => false,
        () => true,
      );

      await phone.restart();
      await phone.setNetwork('offline');
      await phone.dispatch(adoptLocalData());

      expect(await phone.listRunIds()).toEqual([run.id]);
      expect(await phone.library.presets.listPending()).toHaveLength(1);
      expect(phone.listFiles(run.id)).toHaveLength(2);
    }
  });
});

describe('signing out', () => {
  it('keeps an unsynced run, which uploads at its owner’s next sign-in', async () => {
    const { phone, run, email } = await recordOfflineAndSignOut();

    await environment.signIn(phone, email);

    expect(await listServerRuns(phone)).toMatchObject([{ id: run.id, video: { key: expect.any(String) } }]);
  });

  it('hides an unsynced run from the next account, which does not upload it', async () => {
    const { phone, run } = await recordOfflineAndSignOut();

    await environment.signIn(phone);

    expect(await phone.listRunIds()).toEqual([]);
    expect(await phone.dispatch(countLocalData())).toEqual({ runCount: 0, otherCount: 0 });
    expect(environment.proxy.requestLines.join()).not.toContain(run.id);
  });

  it('keeps the data of one user id apart for two server addresses', async () => {
    const { phone, email } = await recordOfflineAndSignOut();

    await environment.signIn(phone, email, environment.server.url);

    expect([await phone.listRunIds(), await listServerRuns(phone)]).toEqual([[], []]);
  });

  it('removes the tokens from the phone and revokes them', async () => {
    const phone = await environment.openPhone();
    const headers = { Authorization: `Bearer ${await phone.dispatch(getAccessToken())}` };

    await phone.dispatch(signOut());

    expect(phone.services.tokenStore.tokens.size).toBe(0);
    expect((await fetch(`${environment.server.url}/users/me`, { headers })).status).toBe(401);
  });

  it('works without a connection, and revokes the tokens once there is one', async () => {
    const phone = await environment.openPhone();
    const headers = { Authorization: `Bearer ${await phone.dispatch(getAccessToken())}` };
    const fetchStatus = async () => (await fetch(`${environment.server.url}/users/me`, { headers })).status;
    environment.proxy.inject(/sign-out/, (exchange) => exchange.disconnect());

    await phone.dispatch(signOut());
    await phone.restart();
    expect(selectHasProfile(phone.store.getState())).toBe(false);
    expect(await fetchStatus()).toBe(200);

    await phone.setNetwork('wifi');

    expect(await fetchStatus()).toBe(401);
    expect(phone.services.tokenStore.tokens.size).toBe(0);
  });
});

describe('an account', () => {
  it('is exported as a ZIP file', async () => {
    const phone = await environment.openPhone();

    await phone.dispatch(exportAccount());

    const [{ url, headers }] = phone.services.documentExchange.sharedDownloads;
    expect((await (await fetch(url, { headers })).text()).slice(0, 2)).toBe('PK');
  });

  it('leaves nothing on the phone once deleted, and spares other profiles', async () => {
    const { phone, run: otherUsersRun } = await recordOfflineAndSignOut();
    await environment.signIn(phone);
    const { userId } = phone.connection;
    await phone.recordRun({ run: { calibrationId: await phone.calibrate() }, video });
    await waitUntilSynced(phone);
    const { fileStore, profileKey } = phone.library.storage;
    await fileStore.write(getJournalPath(profileKey), '{}');
    await fileStore.write(getPendingViewsPath(profileKey), '{}');

    await phone.dispatch(deleteAccount());

    expect(
      JSON.stringify([...phone.keyValueStore.values, ...phone.services.tokenStore.tokens]),
    ).not.toContain(userId);
    expect([...phone.services.fileStore.files.keys()]).toEqual(phone.listFiles(otherUsersRun.id));
    expect(phone.listFiles(otherUsersRun.id)).toHaveLength(2);
  });
});
