import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

import type { RunFilter, RunSort } from '@/types/library';
import type { RunState } from '@/types/run';

export const ANY = 'any';
export const PERIODS = [ANY, 'today', 'week', 'month', 'custom'] as const;
export const SORTS: RunSort[] = ['newest', 'oldest', 'viscosityHigh', 'viscosityLow'];
export const FILTERED_STATES = ['recorded', 'analysed', 'accepted', 'rejected'] as const satisfies RunState[];

/** The choices in the archive's filter sheet. */
export interface ArchiveCriteria {
  /** Also lists the runs that other members recorded in the user's rooms. */
  includesRoomRuns: boolean;
  liquidKey: string;
  state: (typeof FILTERED_STATES)[number] | typeof ANY;
  /** A room's id, `solo` or `ANY`. */
  room: string;
  period: (typeof PERIODS)[number];
  /** The days of the custom period, in either order. */
  customDays: [Date, Date];
  sort: RunSort;
}

const DAY_COUNTS = { today: 1, week: 7, month: 30 };

export function createDefaultCriteria(now: Date): ArchiveCriteria {
  return {
    includesRoomRuns: false,
    liquidKey: ANY,
    state: ANY,
    room: ANY,
    period: ANY,
    customDays: [now, now],
    sort: 'newest',
  };
}

export function countActiveFilters({ liquidKey, state, room, period }: ArchiveCriteria): number {
  return [liquidKey, state, room, period].filter((value) => value !== ANY).length;
}

/** Days are the user's, in the phone's time zone. */
function getDateRange(
  { period, customDays }: ArchiveCriteria,
  now: Date,
): Pick<RunFilter, 'startedFrom' | 'startedBefore'> {
  if (period === ANY) return {};
  if (period !== 'custom')
    return { startedFrom: startOfDay(addDays(now, 1 - DAY_COUNTS[period])).toISOString() };
  const [firstDay, lastDay] = [...customDays].sort((first, second) => first.getTime() - second.getTime());
  return {
    startedFrom: startOfDay(firstDay).toISOString(),
    startedBefore: startOfDay(addDays(lastDay, 1)).toISOString(),
  };
}

/** `liquidNames` maps each built-in liquid to its translated name, which stored runs do not hold. */
function parseSearch(searchText: string, liquidNames: Record<string, string>): RunFilter['searchTerms'] {
  const words = searchText.toLowerCase().split(/\s+/).filter(Boolean);
  return words.map((text) => ({
    text,
    liquidKeys: Object.keys(liquidNames).filter((key) => liquidNames[key].toLowerCase().includes(text)),
  }));
}

interface FilterContext {
  searchText: string;
  userId: string | null;
  liquidNames: Record<string, string>;
  now: Date;
}

export function toRunFilter(
  criteria: ArchiveCriteria,
  { searchText, userId, liquidNames, now }: FilterContext,
): RunFilter {
  const { includesRoomRuns, liquidKey, state, room } = criteria;
  return {
    ...(!includesRoomRuns && { ownerId: userId }),
    ...(liquidKey !== ANY && { liquidKey }),
    ...(state !== ANY && { state }),
    ...(room !== ANY && { roomId: room === 'solo' ? null : room }),
    ...getDateRange(criteria, now),
    searchTerms: parseSearch(searchText, liquidNames),
  };
}
