import type { Page } from '@playwright/test';

import { FILE_CACHE_NAME } from '@/dev/preview/services/fileStore';
import type { TestPhone } from '@/test/support/TestPhone';

/** Opens the app in `page` on a copy of the records, tokens and files of `phone`, which stops. */
export async function openWithStorageOf(page: Page, phone: TestPhone, path = '/') {
  phone.kill();
  const { tokenStore, fileStore } = phone.services;
  const tokens = [...tokenStore.tokens].map(([key, token]) => [`token:${key}`, token]);
  await page.evaluate(
    async ({ values, files, cacheName }) => {
      for (const [key, value] of values) localStorage.setItem(key, value);
      const cache = await caches.open(cacheName);
      for (const { filePath, bytes } of files)
        await cache.put(`/${filePath}`, new Response(Uint8Array.from(bytes)));
    },
    {
      values: [...phone.keyValueStore.values, ...tokens],
      files: [...fileStore.files].map(([filePath, bytes]) => ({ filePath, bytes: [...bytes] })),
      cacheName: FILE_CACHE_NAME,
    },
  );
  await page.goto(path);
}
