import { RequestError } from '@/app/services/api/errors';
import type { LibraryRun, RunFilter, RunSort } from '@/types/library';
import type { RunAttachments, RunTrack } from '@/types/run';

import type { ProfileStorage } from './ProfileStorage';
import { RunIndex } from './RunIndex';
import { type RunRecord, toLibraryRun } from './runRecord';
import { type RunSummary, summarizeRun } from './runSummary';

/** The result of a change: a record to store, null to leave the run as it is, or one of the removals. */
export type RunWrite =
  | RunRecord
  | null
  /** Removes the record and its files, and leaves a tombstone that no later server copy can pass. */
  | 'purge'
  /** Removes the record and its files; the run may be fetched again. */
  | 'evict'
  /** Removes only the record, whose files another profile now owns. */
  | 'detach';

export type RunUpdate = (record: RunRecord | null, index: number) => RunWrite | Promise<RunWrite>;

export interface RunChangeEvent {
  runId: string;
  previous: RunRecord | null;
  current: RunRecord | null;
}

/** A run that is being written. Replaying the entry brings the index and the files in line with its record. */
interface JournalEntry {
  id: string;
  startedAt: string;
  /** A directory or track file to remove once the stored record no longer refers to it. */
  obsoletePath: string | null;
}

const BATCH_SIZE = 100;
const JOURNAL_KEY = 'index/journal';
const getRecordKey = (runId: string): string => `runs/${runId}`;
const getTombstoneKey = (runId: string): string => `tombstones/${runId}`;

export function getAttachmentsPath({ directory }: RunRecord): string {
  return `${directory}/attachments.json`;
}

function getTrackPath({ directory, trackFileName }: RunRecord): string | null {
  return trackFileName && `${directory}/${trackFileName}`;
}

function createJournalEntry({ runId, previous, current }: RunChangeEvent, write: RunWrite): JournalEntry[] {
  const record = current ?? previous;
  if (!record) return [];
  const obsoletePath = current ? previous && getTrackPath(previous) : record.directory;
  return [
    { id: runId, startedAt: record.run.startedAt, obsoletePath: write === 'detach' ? null : obsoletePath },
  ];
}

/** The runs of one profile. Writes are serialised, and one that is interrupted is indexed at the next use. */
export class RunRepository {
  private readonly index: RunIndex;
  /** Null for a run that is known to be absent. */
  private readonly cachedRecords = new Map<string, RunRecord | null>();
  /** An unchanged run keeps its identity, so that Redux does not walk it again in each longer list. */
  private readonly libraryRuns = new WeakMap<RunRecord, LibraryRun>();
  private isIndexConsistent = false;
  private uploadingRunId: string | null = null;

  constructor(
    private readonly storage: ProfileStorage,
    private readonly onChange: (events: RunChangeEvent[]) => void,
  ) {
    this.index = new RunIndex(storage);
  }

  async get(runId: string): Promise<RunRecord | null> {
    const [record] = await this.readRecords([runId]);
    return record;
  }

  /** In the order of `runIds`, without the runs that are absent or deleted. */
  async getRuns(runIds: string[]): Promise<LibraryRun[]> {
    const records = await this.readRecords(runIds);
    return records.flatMap((record) => (record && !record.isDeleted ? this.getLibraryRun(record) : []));
  }

  async isDeleted(runId: string): Promise<boolean> {
    return (await this.get(runId))?.isDeleted ?? (await this.storage.read(getTombstoneKey(runId))) !== null;
  }

  async findTombstoneIds(runIds: string[]): Promise<string[]> {
    const tombstones = await this.storage.readMany(runIds.map(getTombstoneKey));
    return runIds.filter((_runId, index) => tombstones[index] !== null);
  }

  query(filter: RunFilter, sort: RunSort = 'newest', limit = Infinity): Promise<RunSummary[]> {
    return this.runWithIndex(() => this.index.query(filter, sort, limit));
  }

  listAll(): Promise<RunSummary[]> {
    return this.runWithIndex(() => this.index.listAll());
  }

  listPending(): Promise<RunSummary[]> {
    return this.runWithIndex(() => this.index.listPending());
  }

  countPending(): Promise<number> {
    return this.runWithIndex(() => this.index.countPending());
  }

  /** The record with its track, read under the lock so that the two belong together. */
  getWithTrack(runId: string): Promise<{ record: RunRecord | null; track: RunTrack | null }> {
    return this.storage.runExclusive(async () => {
      const record = await this.get(runId);
      const trackPath = record && getTrackPath(record);
      return { record, track: trackPath ? await this.storage.readFile<RunTrack>(trackPath) : null };
    });
  }

  async getAttachments(record: RunRecord): Promise<RunAttachments> {
    return (
      (await this.storage.readFile<RunAttachments>(getAttachmentsPath(record))) ?? {
        references: [],
        views: [],
      }
    );
  }

  /** Not stored, so that a run whose upload was killed reads as `local`. */
  setUploadingRun(runId: string | null): void {
    const runIds = [this.uploadingRunId, runId].filter((id) => id !== null);
    this.uploadingRunId = runId;
    this.notifyChanged(runIds);
  }

  /** Announces a change that is not in the record. */
  notifyChanged(runIds: string[]): void {
    this.onChange(runIds.map((runId) => ({ runId, previous: null, current: null })));
  }

  /** Changes a run that the user can see; throws when it is absent or deleted. */
  async edit(runId: string, change: (record: RunRecord) => RunWrite | Promise<RunWrite>): Promise<void> {
    await this.updateMany([runId], (record) => {
      if (!record || record.isDeleted) throw new RequestError('gone', `Run "${runId}" is not stored`);
      return change(record);
    });
  }

  /** Changes a run if it is stored. */
  async update(runId: string, change: (record: RunRecord) => RunWrite | Promise<RunWrite>): Promise<void> {
    await this.updateMany([runId], (record) => record && change(record));
  }

  /** Releases the lock between batches, so that the screens' reads do not wait for the whole library. */
  async updateAll(change: (record: RunRecord) => RunWrite | Promise<RunWrite>): Promise<void> {
    const runIds = (await this.listAll()).map(({ id }) => id);
    for (let start = 0; start < runIds.length; start += BATCH_SIZE) {
      await this.updateMany(runIds.slice(start, start + BATCH_SIZE), (record) => record && change(record));
    }
  }

  /** `update` runs under the lock, and may write files before it returns the record that names them. */
  updateMany(runIds: string[], update: RunUpdate): Promise<void> {
    return this.runWithIndex(async () => {
      const records = await this.readRecords(runIds);
      const tombstones = await this.storage.readMany(runIds.map(getTombstoneKey));
      const writes: [RunChangeEvent, RunWrite][] = [];
      for (const [index, runId] of runIds.entries()) {
        const previous = records[index];
        const write = !previous && tombstones[index] ? null : await update(previous, index);
        if (write === null || JSON.stringify(write) === JSON.stringify(previous)) continue;
        writes.push([{ runId, previous, current: typeof write === 'string' ? null : write }, write]);
      }
      if (writes.length > 0) await this.commit(writes);
    });
  }

  private getLibraryRun(record: RunRecord): LibraryRun {
    if (record.run.id === this.uploadingRunId) return toLibraryRun(record, true);
    const run = this.libraryRuns.get(record) ?? toLibraryRun(record, false);
    this.libraryRuns.set(record, run);
    return run;
  }

  private async readRecords(runIds: string[]): Promise<(RunRecord | null)[]> {
    const missingIds = runIds.filter((runId) => !this.cachedRecords.has(runId));
    const records = await this.storage.readMany<RunRecord>(missingIds.map(getRecordKey));
    missingIds.forEach((runId, index) => {
      // A write that finished during the read has cached the newer record.
      if (!this.cachedRecords.has(runId)) this.cachedRecords.set(runId, records[index]);
    });
    return runIds.map((runId) => this.cachedRecords.get(runId) ?? null);
  }

  private async commit(writes: [RunChangeEvent, RunWrite][]): Promise<void> {
    const events = writes.map(([event]) => event);
    const journal = writes.flatMap(([event, write]) => createJournalEntry(event, write));
    // AsyncStorage has no transaction on iOS, and none that covers files.
    this.isIndexConsistent = false;
    await this.storage.write(JOURNAL_KEY, journal);
    await this.storage.writeMany(
      writes.flatMap(([{ runId, current }, write]): [string, unknown][] => {
        if (write === 'purge') return [[getTombstoneKey(runId), true]];
        return current ? [[getRecordKey(runId), current]] : [];
      }),
    );
    await this.storage.remove(
      events.filter(({ current }) => !current).map(({ runId }) => getRecordKey(runId)),
    );
    await this.replayJournal(journal);
    this.onChange(events);
  }

  private async replayJournal(journal: JournalEntry[]): Promise<void> {
    if (journal.length > 0) {
      const records = await this.storage.readMany<RunRecord>(journal.map(({ id }) => getRecordKey(id)));
      records.forEach((record, index) => this.cachedRecords.set(journal[index].id, record));
      await this.index.apply(
        records.map((record, index) => ({ ...journal[index], summary: record && summarizeRun(record) })),
      );
      for (const [index, { obsoletePath }] of journal.entries()) {
        const record = records[index];
        const usedPaths = record ? [record.directory, getTrackPath(record)] : [];
        if (obsoletePath && !usedPaths.includes(obsoletePath))
          await this.storage.fileStore.remove(obsoletePath);
      }
      await this.storage.remove([JOURNAL_KEY]);
    }
    this.isIndexConsistent = true;
  }

  private runWithIndex<Result>(operation: () => Promise<Result>): Promise<Result> {
    return this.storage.runExclusive(async () => {
      if (!this.isIndexConsistent)
        await this.replayJournal((await this.storage.read<JournalEntry[]>(JOURNAL_KEY)) ?? []);
      return operation();
    });
  }
}
