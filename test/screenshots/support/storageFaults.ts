import type { Page } from '@playwright/test';

/** Reloads the app with each AsyncStorage read of a key that contains `keyPart` failing, or never finishing. */
export async function breakStorageReads(page: Page, keyPart: string, fault: 'fail' | 'hang') {
  await page.addInitScript(
    ({ keyPart, fault }) => {
      const getItem = Storage.prototype.getItem;
      Storage.prototype.getItem = function (key) {
        if (!key.includes(keyPart)) return getItem.call(this, key);
        if (fault === 'fail') throw new Error(`Reading ${key} failed`);
        // AsyncStorage resolves its promise with this value, and so waits for it.
        return new Promise(() => undefined);
      };
    },
    { keyPart, fault },
  );
  await page.reload();
}
