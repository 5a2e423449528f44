import { matchesFilter, type RunSummary } from '@/app/features/library/storage/runSummary';

import { type ArchiveCriteria, createDefaultCriteria, toRunFilter } from './archiveCriteria';

const now = new Date(2026, 2, 10, 12);
const run = {
  startedAt: now.toISOString(),
  ownerId: 'user',
  roomId: null,
  state: 'analysed',
  liquidKey: 'castor_oil',
  searchText: '4f2a\nwarm bench',
  isDeleted: false,
} as RunSummary;

function isListed(summary: Partial<RunSummary>, criteria: Partial<ArchiveCriteria>, searchText = '') {
  const context = { searchText, userId: 'user', liquidNames: { castor_oil: '蓖麻油 Castor oil' }, now };
  return matchesFilter(
    { ...run, ...summary },
    toRunFilter({ ...createDefaultCriteria(now), ...criteria }, context),
  );
}

const createStart = (day: number, hour: number, minute = 0) => ({
  startedAt: new Date(2026, 2, day, hour, minute).toISOString(),
});

it.each([
  ['4F2A', true],
  ['  castor   WARM ', true],
  ['蓖麻', true],
  ['castor cold', false],
  ['.*', false],
])('searches the code, notes and translated liquid for every word of "%s"', (searchText, expected) => {
  expect(isListed({}, {}, searchText)).toBe(expected);
});

it('lists other members’ runs only on request', () => {
  expect(
    [false, true].map((includesRoomRuns) => isListed({ ownerId: 'member' }, { includesRoomRuns })),
  ).toEqual([false, true]);
});

it('tells solo runs from those of a room', () => {
  expect(['solo', 'room'].map((room) => isListed({}, { room }))).toEqual([true, false]);
  expect(['solo', 'room'].map((room) => isListed({ roomId: 'room' }, { room }))).toEqual([false, true]);
});

it('counts the last 7 days from local midnight', () => {
  expect(
    [createStart(3, 23, 59), createStart(4, 0)].map((summary) => isListed(summary, { period: 'week' })),
  ).toEqual([false, true]);
});

it('includes both days of a custom period, also when they are reversed', () => {
  const criteria: Partial<ArchiveCriteria> = {
    period: 'custom',
    customDays: [new Date(2026, 2, 6, 15), new Date(2026, 2, 5, 15)],
  };
  const summaries = [createStart(4, 23, 59), createStart(5, 0), createStart(6, 23, 59), createStart(7, 0)];

  expect(summaries.map((summary) => isListed(summary, criteria))).toEqual([false, true, true, false]);
});
