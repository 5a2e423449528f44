import { ascending, descending, group, sum } from 'd3-array';

import type { RunFilter, RunSort } from '@/types/library';

import type { ProfileStorage } from './ProfileStorage';
import { matchesFilter, type RunSummary } from './runSummary';

/** For each UTC day that has runs, how many of them have something to upload. */
type Manifest = Record<string, number>;

export interface IndexChange {
  id: string;
  startedAt: string;
  /** Null removes the run. */
  summary: RunSummary | null;
}

const MANIFEST_KEY = 'index/manifest';

function getDay({ startedAt }: { startedAt: string }): string {
  return startedAt.slice(0, 'YYYY-MM-DD'.length);
}

function getSegmentKey(day: string): string {
  return `index/days/${day}`;
}

function compareNewestFirst(first: RunSummary, second: RunSummary): number {
  return descending(first.startedAt, second.startedAt) || ascending(first.id, second.id);
}

/**
 * Summaries of all runs in one segment per day, so that a page of runs and a write touch only a few days.
 * Callers hold the storage's lock.
 */
export class RunIndex {
  private manifest: Manifest | null = null;
  private readonly segments = new Map<string, RunSummary[]>();

  constructor(private readonly storage: ProfileStorage) {}

  async countPending(): Promise<number> {
    return sum(Object.values(await this.loadManifest()));
  }

  /** Newest first, because the latest drop is the one that a teacher is waiting for. */
  async listPending(): Promise<RunSummary[]> {
    const manifest = await this.loadManifest();
    const days = (await this.listDays()).filter((day) => manifest[day] > 0);
    return (await this.loadSegments(days)).flat().filter((summary) => summary.pendingWork !== null);
  }

  async listAll(): Promise<RunSummary[]> {
    return (await this.loadSegments(await this.listDays())).flat();
  }

  /** The first `limit` matches. Sorting by date reads only the days that they need. */
  async query(filter: RunFilter, sort: RunSort, limit: number): Promise<RunSummary[]> {
    if (sort === 'newest' || sort === 'oldest') return this.queryByDate(filter, sort === 'oldest', limit);
    const compare = sort === 'viscosityLow' ? ascending : descending;
    const matches = (await this.listAll()).filter((summary) => matchesFilter(summary, filter));
    const measured = matches.filter((summary) => summary.viscosityPaS !== null);
    measured.sort((first, second) => compare(first.viscosityPaS ?? 0, second.viscosityPaS ?? 0));
    return [...measured, ...matches.filter((summary) => summary.viscosityPaS === null)].slice(0, limit);
  }

  async apply(changes: IndexChange[]): Promise<void> {
    const manifest = { ...(await this.loadManifest()) };
    const changesByDay = group(changes, getDay);
    const days = [...changesByDay.keys()];
    const segments = (await this.loadSegments(days)).map((segment, index) => {
      const dayChanges = changesByDay.get(days[index]) ?? [];
      const changedIds = new Set(dayChanges.map((change) => change.id));
      return [
        ...segment.filter((summary) => !changedIds.has(summary.id)),
        ...dayChanges.flatMap((change) => change.summary ?? []),
      ].sort(compareNewestFirst);
    });
    days.forEach((day, index) => {
      manifest[day] = segments[index].filter((summary) => summary.pendingWork !== null).length;
      if (segments[index].length === 0) delete manifest[day];
    });

    await this.storage.writeMany([
      ...days.map((day, index): [string, unknown] => [getSegmentKey(day), segments[index]]),
      [MANIFEST_KEY, manifest],
    ]);
    days.forEach((day, index) => this.segments.set(day, segments[index]));
    this.manifest = manifest;
  }

  private async queryByDate(filter: RunFilter, isOldestFirst: boolean, limit: number): Promise<RunSummary[]> {
    const days = await this.listDays();
    if (isOldestFirst) days.reverse();
    const matches: RunSummary[] = [];
    // Doubling the batch keeps a search with few matches to a logarithmic number of reads.
    for (let start = 0, size = 1; start < days.length && matches.length < limit; start += size, size *= 2) {
      for (const segment of await this.loadSegments(days.slice(start, start + size))) {
        const dayMatches = segment.filter((summary) => matchesFilter(summary, filter));
        matches.push(...(isOldestFirst ? dayMatches.reverse() : dayMatches));
      }
    }
    return matches.slice(0, limit);
  }

  private async listDays(): Promise<string[]> {
    return Object.keys(await this.loadManifest())
      .sort()
      .reverse();
  }

  private async loadManifest(): Promise<Manifest> {
    this.manifest ??= (await this.storage.read<Manifest>(MANIFEST_KEY)) ?? {};
    return this.manifest;
  }

  private async loadSegments(days: string[]): Promise<RunSummary[][]> {
    const missingDays = days.filter((day) => !this.segments.has(day));
    const segments = await this.storage.readMany<RunSummary[]>(missingDays.map(getSegmentKey));
    missingDays.forEach((day, index) => this.segments.set(day, segments[index] ?? []));
    return days.map((day) => this.segments.get(day) ?? []);
  }
}
