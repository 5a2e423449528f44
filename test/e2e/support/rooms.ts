import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { createApiClient, unwrap } from '@/app/services/api/client';
import { buildRun, buildTrack } from '@/test/fakes/runs';
import type { GuestRole, RoomCreation, RoomDetail, TaskFields } from '@/types/room';
import type { Run, RunTrack } from '@/types/run';

import { createTestUser, openTab, signIn, type TestUser } from './account';
import type { TestServer } from './fixtures';
import { getButton } from './measure';

const TASK: TaskFields = {
  title: 'Stokes’ law',
  dueDate: null,
  conditions: null,
  leadingResult: 'ladenburg',
};

/** A new user with a client of their own, for the preparations that a test is not about. */
export async function createAccount(server: TestServer, displayName: string) {
  const user = createTestUser(displayName);
  const { token } = await server.signIn(user.email, displayName);
  const getToken = async () => token;
  const tokens = { getAccessToken: getToken, renewAccessToken: getToken };
  return { ...user, client: createApiClient({ baseUrl: server.url, tokens }) };
}

export type TestAccount = Awaited<ReturnType<typeof createAccount>>;

/** "Bench 1", in a new school and class. */
export function postRoom(
  { client }: TestAccount,
  task: Partial<TaskFields> = {},
  names: Pick<Partial<RoomCreation>, 'name' | 'newSchoolName' | 'newClassName'> = {},
): Promise<RoomDetail> {
  const body = {
    name: 'Bench 1',
    newSchoolName: 'School of Physics',
    newClassName: 'Physics 1B',
    newTask: { ...TASK, ...task },
    ...names,
  };
  return unwrap(client.POST('/rooms', { body }));
}

/** A class in `schoolId`, or a school without one. */
export function postOrganization({ client }: TestAccount, name: string, schoolId?: string) {
  const body = { name, kind: schoolId ? 'class' : 'school', parentId: schoolId } as const;
  return unwrap(client.POST('/organizations', { body }));
}

export async function postMembership(
  { client }: TestAccount,
  room: { joinCode: string },
  role: GuestRole = 'participant',
) {
  await client.POST('/rooms/join', { body: { code: room.joinCode, role } });
}

export async function postRemoval(host: TestAccount, roomId: string, member: TestAccount) {
  const { id: userId } = await unwrap(member.client.GET('/users/me'));
  await host.client.DELETE('/rooms/{roomId}/members/{userId}', { params: { path: { roomId, userId } } });
}

export async function uploadRun({ client }: TestAccount, { run, track }: { run: Run; track: RunTrack }) {
  const path = { runId: run.id, uploadId: randomUUID(), batchIndex: 0 };
  await client.PUT('/runs/{runId}', {
    params: { path },
    body: { uploadId: path.uploadId, run, batchCount: 1 },
  });
  await client.PUT('/runs/{runId}/uploads/{uploadId}/batches/{batchIndex}', {
    params: { path },
    body: track,
  });
}

/** Builds and uploads an analysed run, which takes a fraction of the time of recording one. */
export async function postRun(
  account: TestAccount,
  overrides: Partial<Run>,
  track = buildTrack(),
): Promise<Run> {
  const id = randomUUID();
  const displayCode = id.slice(0, 4).toUpperCase();
  const run = buildRun({ id, displayCode, startedAt: new Date().toISOString(), ...overrides }, track);
  await uploadRun(account, { run, track });
  return run;
}

export function getMemberRow(page: Page, displayName: string) {
  return page.getByTestId('room-member').filter({ hasText: displayName });
}

export function getDialogButton(page: Page, name: string) {
  return page.getByRole('dialog').getByRole('button', { name, exact: true });
}

/** An item's accessible name also holds its icon glyph and its disabled reason. */
export function getMenuItem(page: Page, label: string) {
  return page.getByRole('dialog').getByRole('button', { name: label });
}

/** Earlier screens of the stack stay in the document, so this matches only the one on top. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export async function expectRoomScreen(page: Page, roomName = 'Bench 1') {
  await expect(page.getByRole('heading', { name: roomName, exact: true })).toBeVisible();
  await expect(page.getByTestId('shared-anchor')).toBeVisible();
}

/** From any tab to the room's screen. */
export async function openRoom(page: Page, roomName = 'Bench 1') {
  await openTab(page, 'Rooms');
  await getButton(page, new RegExp(`^\\W*${roomName} \\d+ (of|member)`)).click();
  await expectRoomScreen(page, roomName);
}

/** From Home or the Rooms tab to the room's screen, by typing the code. */
export async function joinByCode(page: Page, code: string, role: 'Participant' | 'Observer' = 'Participant') {
  await getButton(page, 'Join room').click();
  await page.getByLabel('Join code').fill(code);
  await page.getByRole('checkbox', { name: role }).click();
  await getButton(page, 'Join').click();
  await expect(page.getByTestId('shared-anchor')).toBeVisible();
}

/** Signs a member in on a new phone, and resolves to it on the room's screen. */
export async function openMemberPhone(page: Page, server: TestServer, user: TestUser): Promise<Page> {
  await signIn(page, server, user);
  await openRoom(page);
  return page;
}

/** A room whose members are "Teacher" (host), "Student 1" (participant) and "Student 2" (observer). */
export async function postClassroom(server: TestServer, task: Partial<TaskFields> = {}) {
  const [host, participant, observer] = await Promise.all(
    ['Teacher', 'Student 1', 'Student 2'].map((name) => createAccount(server, name)),
  );
  const room = await postRoom(host, task);
  await postMembership(participant, room, 'participant');
  await postMembership(observer, room, 'observer');
  return { room, accounts: { host, participant, observer } };
}

/** `postClassroom`, with each member on the room's screen in a browser context of their own. */
export async function openClassroom(
  server: TestServer,
  openPhone: () => Promise<Page>,
  task: Partial<TaskFields> = {},
) {
  const { room, accounts } = await postClassroom(server, task);
  const [host, participant, observer] = await Promise.all(
    [accounts.host, accounts.participant, accounts.observer].map(async (account) =>
      openMemberPhone(await openPhone(), server, account),
    ),
  );
  return { room, accounts, host, participant, observer };
}
