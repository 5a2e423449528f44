import type { Page } from '@playwright/test';

import { SCENARIO_STORAGE_KEY, type Scenario } from '@/dev/preview/scenario';

import { previewUrl } from './environment';

/** Changes the preview's scenario, before the app is opened or while it runs. */
export async function setScenario(page: Page, changes: Partial<Scenario>) {
  if (!page.url().startsWith(previewUrl)) {
    // Storage belongs to an origin, so the page needs an empty document there.
    await page.route('**/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }), {
      times: 1,
    });
    await page.goto(`${previewUrl}/blank`);
  }
  await page.evaluate(
    ({ key, changes }) => {
      localStorage.setItem(
        key,
        JSON.stringify({ ...JSON.parse(localStorage.getItem(key) ?? '{}'), ...changes }),
      );
      window.dispatchEvent(new StorageEvent('storage', { key }));
    },
    { key: SCENARIO_STORAGE_KEY, changes },
  );
}
