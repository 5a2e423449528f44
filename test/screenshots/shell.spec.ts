import { encodeValue } from '@/app/features/library/storage/format';
import { continueWithoutAccount } from '@/test/e2e/support/account';

import { test } from './support/fixtures';
import { breakStorageReads } from './support/storageFaults';

test('a crash and unreadable settings', async ({ page, captureScene }) => {
  await continueWithoutAccount(page);
  const simulationWithoutLiquid = { item: { id: 'broken', params: {} }, pending: null };
  await page.evaluate(
    ([ids, entry]) => {
      localStorage.setItem('profiles/local/simulations/ids', ids);
      localStorage.setItem('profiles/local/simulations/items/broken', entry);
    },
    [encodeValue(['broken']), encodeValue(simulationWithoutLiquid)],
  );
  await page.goto('/simulation?simulationId=broken');
  await page.getByText('This screen hit a problem').waitFor();
  await captureScene('crash');

  await breakStorageReads(page, 'settings', 'fail');
  await page.getByText('Viscope could not read its data').waitFor();
  await captureScene('start-storage-error');
});
