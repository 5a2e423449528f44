import { z } from 'zod';

import { selectDeviceId } from '@/app/features/account/accountSlice';
import { continueWithoutAccount } from '@/app/features/account/accountThunks';
import { switchProfile } from '@/app/features/account/profileThunks';
import { TestPhone } from '@/test/support/TestPhone';

import { definePersistedRecord } from './persistedRecord';

const options = { name: 'count', version: 1, scope: 'device', schema: z.number() } as const;
const account = {
  serverUrl: 'https://example.com',
  userId: 'user',
  email: 'student@example.com',
  displayName: '',
};

it.each([
  ['device', 3],
  ['profile', null],
] as const)(
  'shares a value of scope %s with the next profile only if it is the device’s',
  async (scope, expected) => {
    const phone = new TestPhone();
    const record = definePersistedRecord({ ...options, scope });
    await phone.dispatch(continueWithoutAccount());
    await phone.dispatch(record.save(3));

    await phone.dispatch(switchProfile({ kind: 'signedIn', account }));

    expect(await phone.dispatch(record.load())).toBe(expected);
  },
);

it.each(['{"version":2,"value":3}', '{"version":1,"value":"three"}', '{"vers'])(
  'reads %s as absent',
  async (text) => {
    const phone = new TestPhone();
    phone.keyValueStore.values.set('device/count', text);

    expect(await phone.dispatch(definePersistedRecord(options).load())).toBeNull();
  },
);

it('keeps the device id across restarts', async () => {
  const phone = new TestPhone();
  await phone.restart();
  const deviceId = selectDeviceId(phone.store.getState());

  await phone.restart();

  expect([deviceId.length, selectDeviceId(phone.store.getState())]).toEqual([36, deviceId]);
});
