import { encodeValue } from '@/app/features/library/storage/format';
import { continueWithoutAccount } from '@/test/e2e/support/account';

import { test } from './support/fixtures';
import { breakStorageReads } from './support/storageFaults';

test('a crash and unreadable settings', async ({ page, captureScene }) => {
  await continueWithoutAccount(page);
  const presetWithoutLiquid = { item: { id: 'broken', name: 'Oil' }, pending: null };
  await page.evaluate(
    ([ids, entry]) => {
      localStorage.setItem('profiles/local/presets/ids', ids);
      localStorage.setItem('profiles/local/presets/items/broken', entry);
    },
    [encodeValue(['broken']), encodeValue(presetWithoutLiquid)],
  );
  await page.goto('/simulation');
  await page.getByText('This screen hit a problem').waitFor();
  await captureScene('crash');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('heading', { name: 'Home' }).waitFor();

  await breakStorageReads(page, 'settings', 'fail');
  await page.getByText('Viscope could not read its data').waitFor();
  await captureScene('start-storage-error');
});
