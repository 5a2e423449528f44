import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { fetchAllRuns } from '@/app/services/api/runRequests';

import { buildClipRun, createClassWithRuns } from './support/classData';
import { expect, test } from './support/fixtures';
import { createAccount, postMembership, uploadRun } from './support/rooms';
import { openArchivedRun, signInToWorkstation } from './support/workstation';

function getRunRow(page: Page, displayCode: string) {
  return page.getByRole('table', { name: 'Runs' }).getByRole('row', { name: new RegExp(displayCode) });
}

test('a teacher accepts and rejects runs, and exports the class’s results', async ({
  workstation,
  server,
}) => {
  const { teacher, room } = await createClassWithRuns(server, 3);
  await signInToWorkstation(workstation, server, teacher);
  await workstation.getByRole('tab', { name: 'Class results' }).click();

  await workstation.getByRole('button', { name: 'Accept run A001' }).click();
  await workstation.getByRole('dialog').getByRole('button', { name: 'Accept' }).click();
  await expect(getRunRow(workstation, 'A001')).toContainText('Accepted');
  await workstation.getByRole('button', { name: 'Reject run A002' }).click();
  await workstation.getByRole('dialog').getByRole('textbox').fill('A bubble clings to the ball');
  await workstation.getByRole('dialog').getByRole('button', { name: 'Reject' }).click();
  await expect(getRunRow(workstation, 'A002')).toContainText('Rejected');

  const storedRuns = await fetchAllRuns(teacher.client, { roomId: room.id });
  expect(storedRuns.find(({ displayCode }) => displayCode === 'A002')?.reviewComment).toBe(
    'A bubble clings to the ball',
  );

  const download = workstation.waitForEvent('download');
  await workstation.getByRole('button', { name: 'Export CSV' }).click();
  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv).toMatch(/^A001,.*,Student 1,tracked,accepted,Castor oil,/m);
  expect(csv).toMatch(/^A002,.*,Student 2,tracked,rejected,/m);
  expect(csv).toMatch(/^A003,.*,Student 3,tracked,analysed,/m);
});

test('a student sees the room’s results without the actions of its host', async ({ workstation, server }) => {
  const { room } = await createClassWithRuns(server, 1);
  const student = await createAccount(server, 'Student 2');
  await postMembership(student, room);
  await signInToWorkstation(workstation, server, student);

  await workstation.getByRole('tab', { name: 'Class results' }).click();

  await expect(workstation.getByRole('button', { name: 'Replay run A001' })).toBeVisible();
  await expect(workstation.getByRole('button', { name: 'Accept run A001' })).toBeHidden();
});

test('a teacher accepts a run from its replay', async ({ workstation, server }) => {
  const { teacher } = await createClassWithRuns(server, 1);
  await signInToWorkstation(workstation, server, teacher);
  await openArchivedRun(workstation, 'A001');

  await workstation.getByRole('button', { name: 'Accept' }).click();
  await workstation.getByRole('dialog').getByRole('button', { name: 'Accept' }).click();

  await expect(workstation.getByText('Accepted', { exact: true })).toBeVisible();
});

test('a replay says so when the stored result does not recompute', async ({ workstation, server }) => {
  const teacher = await createAccount(server, 'Teacher');
  const { run, track } = buildClipRun({ displayCode: 'A001' });
  const analysis = { ...run.analysis!, viscosityPaS: 0.9 * run.analysis!.viscosityPaS };
  await uploadRun(teacher, { run: { ...run, analysis }, track });
  await signInToWorkstation(workstation, server, teacher);

  await openArchivedRun(workstation, 'A001');

  await expect(workstation.getByText('The stored result differs')).toBeVisible();
});
