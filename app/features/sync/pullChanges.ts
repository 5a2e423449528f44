import type { Collection } from '@/app/features/library/storage/Collection';
import { unwrap } from '@/app/services/api/client';
import { hasErrorKind } from '@/app/services/api/errors';
import type { ServerRun } from '@/app/services/api/runRequests';
import type { components } from '@/types/api';

import { requeueLostChanges } from './lostChanges';
import type { Remote } from './remote';
import { storeServerRuns } from './serverCopy';

type ChangePage = components['schemas']['ChangePage'];

const CURSOR_KEY = 'sync/cursor';
const RESTORED_AT_KEY = 'sync/restoredAt';
const PAGE_SIZE = 100;

function fetchChanges({ transferClient }: Remote, cursor: number): Promise<ChangePage> {
  return unwrap(transferClient.GET('/changes', { params: { query: { cursor, limit: PAGE_SIZE } } }));
}

async function fetchOwnRuns(remote: Remote): Promise<ServerRun[]> {
  let page = await fetchChanges(remote, 0);
  const runs = [...page.runs];
  while (page.hasMore) {
    page = await fetchChanges(remote, page.cursor);
    runs.push(...page.runs);
  }
  return runs;
}

async function storeServerItems<Item extends { id: string }>(
  collection: Collection<Item>,
  items: Item[],
): Promise<void> {
  for (const item of items) {
    await collection.update(item.id, (entry) => (entry?.pending ? entry : { item, pending: null }));
  }
}

/** A backup, or another phone that resends what the backup lacks, can bring back a deleted run. */
async function repeatDeletions({ library, client }: Remote, serverRuns: ServerRun[]): Promise<void> {
  for (const runId of await library.runs.findTombstoneIds(serverRuns.map(({ id }) => id))) {
    try {
      await unwrap(client.DELETE('/runs/{runId}', { params: { path: { runId } } }));
    } catch (error) {
      // Only its host may delete a room's accepted run.
      if (!hasErrorKind(error, 'forbidden')) throw error;
    }
  }
}

async function applyChanges(remote: Remote, page: ChangePage): Promise<void> {
  const { library } = remote;
  await storeServerRuns(library, page.runs);
  await repeatDeletions(remote, page.runs);
  await storeServerItems(library.presets, page.presets);
  await storeServerItems(library.simulations, page.simulations);
  for (const { kind, id } of page.deletions) {
    if (kind === 'run') await library.runs.update(id, () => 'purge');
    else await (kind === 'preset' ? library.presets : library.simulations).update(id, () => null);
  }
}

async function fetchNextPage(remote: Remote): Promise<{ page: ChangePage; newRestoredAt: string | null }> {
  const { storage } = remote.library;
  const page = await fetchChanges(remote, (await storage.read<number>(CURSOR_KEY)) ?? 0);
  const isHandled = page.restoredAt === (await storage.read<string>(RESTORED_AT_KEY));
  return { page, newRestoredAt: isHandled ? null : page.restoredAt };
}

/** Whether the server was restored from a backup, and this phone has yet to queue what the backup lacks. */
export async function hasUnhandledRestore(remote: Remote): Promise<boolean> {
  return Boolean((await fetchNextPage(remote)).newRestoredAt);
}

/** Applies what happened to the user's own runs, presets and simulations since the stored cursor. */
export async function pullChanges(remote: Remote): Promise<void> {
  const { storage } = remote.library;
  const writeValue = (key: string, value: number | string): Promise<void> =>
    storage.runExclusive(() => storage.write(key, value));

  let hasMore = true;
  while (hasMore) {
    const { page, newRestoredAt } = await fetchNextPage(remote);
    if (newRestoredAt) {
      await requeueLostChanges(remote, await fetchOwnRuns(remote));
      await writeValue(CURSOR_KEY, 0);
      // Written last, so that an interrupted comparison starts again.
      await writeValue(RESTORED_AT_KEY, newRestoredAt);
    } else {
      await applyChanges(remote, page);
      await writeValue(CURSOR_KEY, page.cursor);
      hasMore = page.hasMore;
    }
  }
}
