import type { Page } from '@playwright/test';

import { updateRun } from '@/app/features/library/runThunks';
import { createConditions } from '@/test/fakes/falls';
import { buildTrack } from '@/test/fakes/runs';
import { BALL_DENSITIES_KG_M3 } from '@/utils/physics/balls';
import { solveTerminalVelocity } from '@/utils/physics/dragBalance';
import { BUILT_IN_LIQUIDS } from '@/utils/physics/liquids';
import { getTabulatedViscosity } from '@/utils/physics/viscosityTable';

import { createTestUser, openTab, signIn } from './account';
import type { TestServer } from './fixtures';
import { getButton } from './measure';
import { openWithStorageOf } from './phoneStorage';
import { breakRequests } from './requestFaults';
import { createAccount, postRun } from './rooms';
import { signInTestPhone } from './sampleData';

const RUNS = [
  { displayCode: '9C31', tempC: 20, ballDiameterMm: 3 },
  { displayCode: '7B10', tempC: 20.5, ballDiameterMm: 3 },
  { displayCode: '4F2A', tempC: 24, ballDiameterMm: 4 },
];

/** Opens Ask for a new user with three falls in castor oil, of which 4F2A was the warmest. */
export async function openAskWithRuns(page: Page, server: TestServer) {
  const account = await createAccount(server, 'Student 1');
  const runs = [];
  for (const { displayCode, ...params } of RUNS) {
    const conditions = createConditions(
      { liquidId: 'castor_oil', ballDensityKgM3: BALL_DENSITIES_KG_M3.chromeSteel, ...params },
      BUILT_IN_LIQUIDS.castor_oil,
    );
    const velocity = solveTerminalVelocity(conditions, getTabulatedViscosity(conditions)!)!.vTerminal;
    runs.push(await postRun(account, { displayCode, ...conditions }, buildTrack({ velocity })));
  }
  await signIn(page, server, account);
  await openTab(page, 'Ask');
  return { account, runs };
}

/** Opens Ask about an uploaded run whose later edit the server refuses until the returned function is called. */
export async function openAskWithUnsyncedEdit(page: Page, server: TestServer) {
  const phone = await signInTestPhone(server, createTestUser());
  const { id: runId } = await phone.recordRun();
  await phone.setNetwork('wifi');
  await phone.setNetwork('offline');
  await phone.dispatch(updateRun({ runId, changes: { notes: 'A bubble stuck to the ball.' } }));
  const restoreRequests = await breakRequests(page, new RegExp(`^/runs/${runId}`), 403);
  const refusal = page.waitForResponse(
    (response) => response.status() === 403 && response.request().method() !== 'GET',
  );
  await openWithStorageOf(page, phone, `/ask?runId=${runId}`);
  await refusal;
  return restoreRequests;
}

export function getQuestionBox(page: Page) {
  return page.getByRole('textbox', { name: 'Your question' });
}

export async function askQuestion(page: Page, question: string) {
  await getQuestionBox(page).fill(question);
  await getButton(page, 'Send question').click();
}

export function getAnswer(page: Page) {
  return page.getByTestId('answer');
}

export function getCitation(page: Page, displayCode: string) {
  return page.getByTestId('citation').filter({ hasText: `Run ${displayCode}` });
}
