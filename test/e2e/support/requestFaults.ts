import type { Page } from '@playwright/test';

type RequestFault = 'hang' | 'offline' | 403 | 404 | 500;

/** Breaks the requests whose path matches. The returned function ends that, and lets hung requests continue. */
export async function breakRequests(page: Page, pathPattern: RegExp, fault: RequestFault) {
  let releaseRequests = () => {};
  const released = new Promise<void>((resolve) => (releaseRequests = resolve));
  let isBroken = true;
  await page.route(
    ({ pathname }) => isBroken && pathPattern.test(pathname),
    async (route) => {
      if (fault === 'offline') return route.abort();
      if (fault !== 'hang') return route.fulfill({ status: fault, json: {} });
      await released;
      await route.fallback();
    },
  );
  return () => {
    isBroken = false;
    releaseRequests();
  };
}
