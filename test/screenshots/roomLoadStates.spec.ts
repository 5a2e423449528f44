import { randomUUID } from 'node:crypto';

import type { Locator, Page, Route } from '@playwright/test';

import { signIn } from '@/test/e2e/support/account';
import type { TestServer } from '@/test/e2e/support/fixtures';
import { getButton } from '@/test/e2e/support/measure';
import { getVisibleText, openMemberPhone, postClassroom, postRun } from '@/test/e2e/support/rooms';

import { expect, test } from './support/fixtures';

const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*' };
const FAILURES = {
  error: {
    title: 'Server problem',
    failRoute: (route: Route) => route.fulfill({ status: 500, headers: CORS_HEADERS }),
  },
  offline: { title: 'Needs connection', failRoute: (route: Route) => route.abort() },
  'no-permission': {
    title: 'Needs permission',
    failRoute: (route: Route) => route.fulfill({ status: 403, headers: CORS_HEADERS }),
  },
};
type FailureName = keyof typeof FAILURES;

/**
 * Holds the requests to `server` whose path matches `pathPattern`. The returned function fails them, and
 * all later ones, and waits until the screen shows that failure.
 */
async function holdRequests(page: Page, server: TestServer, pathPattern: RegExp) {
  const heldRoutes: Route[] = [];
  let failureName: FailureName | null = null;
  await page.unrouteAll();
  await page.route(
    (url) => url.origin === server.url && pathPattern.test(url.pathname),
    (route) => (failureName ? FAILURES[failureName].failRoute(route) : heldRoutes.push(route)),
  );
  return async (name: FailureName) => {
    const isRetry = failureName !== null;
    failureName = name;
    if (isRetry) await getButton(page, 'Try again').click();
    await Promise.all(heldRoutes.splice(0).map(FAILURES[name].failRoute));
    await expect(getVisibleText(page, FAILURES[name].title)).toBeVisible();
  };
}

function getSkeleton(parent: Page | Locator) {
  return parent.getByRole('progressbar', { name: 'Loading' });
}

test.beforeEach(async ({ page }) => {
  // Capturing all variants of a scene can take longer than the client's request timeout.
  await page.addInitScript('AbortSignal.timeout = () => new AbortController().signal');
});

test('screens whose first request is pending or fails', async ({ page, server, captureScene }) => {
  const id = randomUUID();
  const screens: [name: string, path: string, failureNames: FailureName[]][] = [
    ['rooms', '/rooms', ['error', 'offline', 'no-permission']],
    ['room', `/rooms/${id}`, ['error', 'offline', 'no-permission']],
    ['room-form', '/rooms/new', ['error', 'offline']],
    ['watch', `/capture?roomId=${id}&mode=watch`, ['error', 'offline']],
    ['manage', '/manage', ['error', 'offline']],
    ['organization', `/manage/${id}`, ['error', 'offline']],
    ['task', `/manage/tasks/${id}`, ['error', 'offline']],
    ['task-form', `/manage/tasks/${id}/edit`, ['error', 'offline']],
    ['review-queue', '/review', ['error', 'offline']],
  ];
  await signIn(page, server);
  for (const [name, path, failureNames] of screens) {
    await page.goto('about:blank');
    const failRequests = await holdRequests(page, server, /^\/(rooms|organizations|tasks|runs)/);
    await page.goto(path);
    await getSkeleton(page).waitFor();
    await captureScene(`${name}-loading`);
    for (const failureName of failureNames) {
      await failRequests(failureName);
      await captureScene(`${name}-${failureName}`);
    }
  }
});

test('sections whose request is pending or fails', async ({ page, server, captureScene }) => {
  const { room, accounts } = await postClassroom(server);
  const run = await postRun(accounts.participant, {});
  await signIn(page, server, accounts.participant);

  await page.goto(`/rooms/${room.id}`);
  await page.getByTestId('shared-anchor').waitFor();
  const failRunRequests = await holdRequests(page, server, /^\/runs$/);
  await page.getByRole('tab', { name: 'Runs' }).click();
  await getSkeleton(page).waitFor();
  await captureScene('room-runs-loading');
  await failRunRequests('error');
  await captureScene('room-runs-error');

  await page.goto('about:blank');
  const failRoomRequests = await holdRequests(page, server, /^\/rooms$/);
  await page.goto(`/runs/${run.id}`);
  await getButton(page, /Submit to a room/).click();
  await getSkeleton(page.getByRole('dialog')).waitFor();
  await captureScene('submit-to-room-loading');
  await failRoomRequests('error');
  await captureScene('submit-to-room-error');
  await failRoomRequests('offline');
  await captureScene('submit-to-room-offline');
});

test('an expired session', async ({ page, server, captureScene }) => {
  const { room, accounts } = await postClassroom(server);
  await openMemberPhone(page, server, accounts.host);
  await page.route(`${server.url}/**`, (route) => route.fulfill({ status: 401, headers: CORS_HEADERS }));
  await page.getByRole('tab', { name: 'Runs', exact: true }).click();
  await getVisibleText(page, 'Sign in again').first().waitFor();
  await captureScene('room-session-expired-cached');
  await getButton(page, 'Back').click();
  await getButton(page, /Classes and tasks/).waitFor();
  await captureScene('rooms-session-expired-cached');

  for (const [name, path] of [
    ['rooms', '/rooms'],
    ['room', `/rooms/${room.id}`],
    ['manage', '/manage'],
  ]) {
    await page.goto(path);
    await getButton(page, 'Sign in').waitFor();
    await captureScene(`${name}-session-expired`);
  }
});
