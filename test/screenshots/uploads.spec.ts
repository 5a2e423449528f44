import { randomUUID } from 'node:crypto';

import { attachReference, attachView, loadRun } from '@/app/features/library/runThunks';
import { updateSettings } from '@/app/features/settings/updateSettings';
import { addSampleRuns } from '@/dev/preview/sampleRuns';
import { createTestUser, openTab } from '@/test/e2e/support/account';
import { confirmDialog, getRunRows } from '@/test/e2e/support/archive';
import type { TestServer } from '@/test/e2e/support/fixtures';
import { getButton } from '@/test/e2e/support/measure';
import { openWithStorageOf } from '@/test/e2e/support/phoneStorage';
import { getVisibleText } from '@/test/e2e/support/rooms';
import { signInTestPhone } from '@/test/e2e/support/sampleData';
import { createConditions } from '@/test/fakes/falls';
import { buildReference, buildView } from '@/test/fakes/runs';
import { createRoomWithParticipant } from '@/test/support/testRoom';

import { expect, test } from './support/fixtures';
import { breakStorageReads } from './support/storageFaults';

async function recordUnsyncedRuns(server: TestServer) {
  const phone = await signInTestPhone(server, createTestUser());
  await phone.setNetwork('offline');
  await phone.dispatch(addSampleRuns(2));
  return phone;
}

test('an upload in progress', async ({ page, server, captureScene }) => {
  const phone = await recordUnsyncedRuns(server);
  await phone.recordRun({ video: new Uint8Array(100) });
  await page.route('**/chunks/0?*', () => undefined);
  await openWithStorageOf(page, phone);
  await getButton(page, '1 to upload').click();
  await getButton(page, 'Pause').waitFor();
  await captureScene('uploads-in-progress');
});

test('uploads with long names', async ({ page, server, captureScene }) => {
  const { params, liquid } = createConditions({ liquidId: null });
  const name = 'Glycerol and distilled water, mixed for the afternoon laboratory group';
  const run = { params, liquid: { ...liquid, name } };
  const phone = await signInTestPhone(server, createTestUser());
  await phone.setNetwork('offline');
  await phone.recordRun({ run, video: new Uint8Array(100) });
  await page.route('**/chunks/0?*', () => undefined);
  await openWithStorageOf(page, phone);
  await getButton(page, '1 to upload').click();
  await getButton(page, 'Pause').waitFor();
  await captureScene('uploads-long-names');
});

test('failed uploads', async ({ page, server, captureScene }) => {
  const runUrl = `${server.url}/runs/*`;
  await page.route(runUrl, (route) => route.fulfill({ status: 403 }));
  await openWithStorageOf(page, await recordUnsyncedRuns(server));
  await expect(page.getByText('Upload failed')).toHaveCount(2);
  await captureScene('home-failed-uploads');
  await getButton(page, '2 to upload').click();
  await captureScene('uploads-failed');
  await confirmDialog(page, 'Close');
  await getRunRows(page).first().click();
  await getButton(page, 'Retry now').scrollIntoViewIfNeeded();
  await captureScene('run-upload-failed');
  await getButton(page, 'Back').click();

  await page.context().setOffline(true);
  await openTab(page, 'Settings');
  await getButton(page, 'Sign out').click();
  await page.getByText(/^2 runs are not fully uploaded/).waitFor();
  await captureScene('settings-sign-out-unsynced');
  await confirmDialog(page, 'Cancel');
  await getButton(page, '2 to upload').click();
  await captureScene('uploads-offline');

  await page.unroute(runUrl);
  await page.context().setOffline(false);
  await confirmDialog(page, 'Upload all now');
  await page.getByText('Everything is uploaded.').waitFor();
  await captureScene('uploads-empty');
});

for (const { state, fault, role } of [
  { state: 'loading', fault: 'hang', role: 'progressbar' },
  { state: 'error', fault: 'fail', role: 'alert' },
] as const) {
  test(`the ${state} state of the uploads`, async ({ page, server, captureScene }) => {
    await page.route(`${server.url}/**`, () => undefined);
    await openWithStorageOf(page, await recordUnsyncedRuns(server));
    await getButton(page, '2 to upload').waitFor();
    await breakStorageReads(page, '/runs/', fault);
    await getButton(page, '2 to upload').click();
    await page.getByRole('dialog').getByRole(role).waitFor();
    await captureScene(`uploads-${state}`);
  });
}

test('an expired session', async ({ page, server, captureScene }) => {
  await page.route(`${server.url}/**`, (route) => route.fulfill({ status: 401 }));
  await openWithStorageOf(page, await recordUnsyncedRuns(server));
  await getVisibleText(page, 'Sign in again').waitFor();
  await captureScene('home-session-expired');
  await getButton(page, '2 to upload').click();
  await captureScene('uploads-session-expired');
});

test('a run with a waiting video and a notice', async ({ page, server, captureScene }) => {
  const phone = await signInTestPhone(server, createTestUser());
  await phone.dispatch(updateSettings({ videoUploadPolicy: 'manual' }));
  const { id } = await phone.recordRun({ video: new Uint8Array(100) });
  await phone.setNetwork('wifi');
  await phone.library.runs.update(id, (record) => ({ ...record, notice: 'reviewLost' }));
  await openWithStorageOf(page, phone, `/runs/${id}`);
  await getButton(page, 'Upload video now').scrollIntoViewIfNeeded();
  await captureScene('run-sync-notice');
});

test('a refused attachment', async ({ page, server, captureScene }) => {
  const phone = await signInTestPhone(server, createTestUser());
  const { id: runId } = await phone.recordRun();
  await phone.setNetwork('wifi');
  await phone.setNetwork('offline');
  await phone.dispatch(attachReference({ runId, reference: buildReference(randomUUID()) }));
  await page.route('**/references/*', (route) => route.fulfill({ status: 403 }));
  await openWithStorageOf(page, phone, `/runs/${runId}`);
  await getButton(page, 'Discard').scrollIntoViewIfNeeded();
  await captureScene('run-refused-attachment');
  await getButton(page, 'Discard').click();
  await captureScene('run-discard-attachment');
  await confirmDialog(page, 'Discard');
  await expect(page.getByText('Synced', { exact: true })).toBeVisible();
});

test('a waiting view of a run that the user may no longer read', async ({ page, server, captureScene }) => {
  const host = await signInTestPhone(server, createTestUser('Teacher'));
  const student = await signInTestPhone(server, createTestUser());
  const roomId = await createRoomWithParticipant(host, student);
  const { id: runId } = await host.recordRun({ run: { roomId } });
  await host.setNetwork('wifi');
  await student.dispatch(loadRun(runId));
  await student.setNetwork('offline');
  const { userId } = student.connection;
  await student.dispatch(attachView({ runId, view: buildView(randomUUID(), userId) }));
  await host.connection.client.DELETE('/rooms/{roomId}/members/{userId}', {
    params: { path: { roomId, userId } },
  });
  host.kill();
  await student.setNetwork('wifi');
  await openWithStorageOf(page, student, `/runs/${runId}`);
  await getButton(page, 'Discard').waitFor();
  await captureScene('run-unreadable-refused-view');
});
