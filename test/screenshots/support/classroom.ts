import type { Page } from '@playwright/test';

import { unwrap } from '@/app/services/api/client';
import type { TestServer } from '@/test/e2e/support/fixtures';
import { createAccount, postClassroom, postMembership, postRun } from '@/test/e2e/support/rooms';
import { createConditions } from '@/test/fakes/falls';
import { buildTrack } from '@/test/fakes/runs';
import { BUILT_IN_LIQUIDS } from '@/utils/physics/liquids';

export const CONDITIONS = createConditions(
  { liquidId: 'castor_oil', ballDiameterMm: 4.5 },
  BUILT_IN_LIQUIDS.castor_oil,
);
export const TASK = { dueDate: '2031-03-14', conditions: CONDITIONS };

export function selectTab(page: Page, name: string) {
  return page.getByRole('tab', { name, exact: true }).click();
}

/** `postClassroom`, with two more rooms, a third student and three runs that wait for review. */
export async function postActiveClassroom(server: TestServer) {
  const { room, accounts } = await postClassroom(server, TASK);
  const [secondRoom] = await unwrap(
    accounts.host.client.POST('/tasks/{taskId}/rooms', {
      params: { path: { taskId: room.task.id } },
      body: { names: ['Bench 2', 'Bench 3'] },
    }),
  );
  const student = await createAccount(server, 'Student 3');
  await postMembership(student, secondRoom);
  const uploads = [
    { account: accounts.participant, roomId: room.id, source: 'tracked', velocity: 0.0581 },
    { account: accounts.participant, roomId: room.id, source: 'importedTable', velocity: 0.0586 },
    { account: student, roomId: secondRoom.id, source: 'tracked', velocity: 0.0577 },
  ] as const;
  for (const { account, velocity, ...fields } of uploads) {
    await postRun(account, { ...CONDITIONS, ...fields }, buildTrack({ velocity, noiseM: 5e-5 }));
  }
  return { room, accounts };
}
