import fc from 'fast-check';

import { createFakeFileStore } from '@/test/fakes/fileStore';
import { createFakeKeyValueStore } from '@/test/fakes/keyValueStore';

import { ProfileStorage } from './ProfileStorage';
import { RunIndex } from './RunIndex';
import type { RunSummary } from './runSummary';

const HOUR_MS = 3_600_000;

function createSummary(hour: number, overrides: Partial<RunSummary> = {}): RunSummary {
  return {
    id: `run-${hour}`,
    startedAt: new Date(hour * HOUR_MS).toISOString(),
    ownerId: null,
    roomId: null,
    roomName: null,
    taskId: null,
    state: 'analysed',
    liquidKey: 'castor_oil',
    viscosityPaS: 1,
    searchText: '',
    pendingWork: null,
    hasSyncedVideoFile: false,
    isDeleted: false,
    ...overrides,
  };
}

/** Stores `summaries`, and opens the index again as after a restart. */
async function createIndex(summaries: RunSummary[]) {
  const keyValueStore = createFakeKeyValueStore();
  const storage = new ProfileStorage('local', keyValueStore, createFakeFileStore());
  await new RunIndex(storage).apply(summaries.map((summary) => ({ ...summary, summary })));
  return { index: new RunIndex(storage), keyValueStore };
}

it('pages by date like a sorted list', () =>
  fc.assert(
    fc.asyncProperty(
      fc.uniqueArray(fc.nat(500)),
      fc.nat(12),
      fc.boolean(),
      async (hours, limit, isOldestFirst) => {
        const { index } = await createIndex(hours.map((hour) => createSummary(hour)));

        const page = await index.query({}, isOldestFirst ? 'oldest' : 'newest', limit);

        const expected = [...hours].sort((first, second) =>
          isOldestFirst ? first - second : second - first,
        );
        expect(page).toEqual(expected.slice(0, limit).map((hour) => createSummary(hour)));
      },
    ),
    { seed: 1, numRuns: 50 },
  ));

it.each([
  ['viscosityHigh', [2, 0.5, null]],
  ['viscosityLow', [0.5, 2, null]],
] as const)('sorts by %s with the runs that have no result last', async (sort, expected) => {
  const { index } = await createIndex(
    [0.5, null, 2].map((viscosityPaS, day) => createSummary(day * 24, { viscosityPaS })),
  );

  expect((await index.query({}, sort, 10)).map(({ viscosityPaS }) => viscosityPaS)).toEqual(expected);
});

it('hides a deleted run from queries while its deletion is pending', async () => {
  const { index } = await createIndex([createSummary(0, { isDeleted: true, pendingWork: 'result' })]);

  expect([await index.query({}, 'newest', 10), await index.countPending()]).toEqual([[], 1]);
});

it('reads a small part of 2,000 runs for the newest five and the pending count', async () => {
  const { index, keyValueStore } = await createIndex(
    Array.from({ length: 2000 }, (_, hour) => createSummary(hour, { pendingWork: 'result' })),
  );

  await index.query({}, 'newest', 5);
  await index.countPending();

  expect(keyValueStore.readCharacterCount).toBeLessThan(
    [...keyValueStore.values.values()].join('').length / 50,
  );
});
