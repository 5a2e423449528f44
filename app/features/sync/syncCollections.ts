import type { Collection } from '@/app/features/library/storage/Collection';
import { unwrap } from '@/app/services/api/client';
import { hasErrorKind, isTombstoneError } from '@/app/services/api/errors';

import type { Remote } from './remote';
import { storeServerRuns } from './serverCopy';

const CURSOR_KEY = 'sync/cursor';
const CHANGES_PAGE_SIZE = 100;

interface CollectionRequests<Item> {
  put(item: Item): Promise<Item>;
  remove(id: string): Promise<unknown>;
}

async function pushCollection<Item extends { id: string }>(
  collection: Collection<Item>,
  requests: CollectionRequests<Item>,
): Promise<void> {
  for (const sent of await collection.listPending()) {
    const { id } = sent.item;
    try {
      if (sent.pending === 'deletion') {
        await requests.remove(id);
        await collection.update(id, () => null);
      } else {
        const item = await requests.put(sent.item);
        await collection.update(id, (entry) =>
          JSON.stringify(entry) === JSON.stringify(sent) ? { item, pending: null } : entry,
        );
      }
    } catch (error) {
      if (isTombstoneError(error) || (sent.pending === 'deletion' && hasErrorKind(error, 'notFound'))) {
        await collection.update(id, () => null);
      } else if (!hasErrorKind(error, 'invalid')) {
        // An item that the server refuses stays on the phone and does not hold up the others.
        throw error;
      }
    }
  }
}

export async function pushPresetsAndSimulations({ library, client }: Remote): Promise<void> {
  await pushCollection(library.presets, {
    put: (body) =>
      unwrap(client.PUT('/presets/{presetId}', { params: { path: { presetId: body.id } }, body })),
    remove: (presetId) => unwrap(client.DELETE('/presets/{presetId}', { params: { path: { presetId } } })),
  });
  await pushCollection(library.simulations, {
    put: (body) =>
      unwrap(
        client.PUT('/simulations/{simulationId}', { params: { path: { simulationId: body.id } }, body }),
      ),
    remove: (simulationId) =>
      unwrap(client.DELETE('/simulations/{simulationId}', { params: { path: { simulationId } } })),
  });
}

async function storeServerItems<Item extends { id: string }>(
  collection: Collection<Item>,
  items: Item[],
): Promise<void> {
  for (const item of items) {
    await collection.update(item.id, (entry) => (entry?.pending ? entry : { item, pending: null }));
  }
}

/** Applies what happened to the user's own runs, presets and simulations since the stored cursor. */
export async function pullChanges({ library, transferClient }: Remote): Promise<void> {
  const { storage } = library;
  let page = { cursor: (await storage.read<number>(CURSOR_KEY)) ?? 0, hasMore: true };
  while (page.hasMore) {
    const query = { cursor: page.cursor, limit: CHANGES_PAGE_SIZE };
    const changes = await unwrap(transferClient.GET('/changes', { params: { query } }));
    await storeServerRuns(library, changes.runs);
    await storeServerItems(library.presets, changes.presets);
    await storeServerItems(library.simulations, changes.simulations);
    for (const { kind, id } of changes.deletions) {
      if (kind === 'run') await library.runs.update(id, () => 'purge');
      else await (kind === 'preset' ? library.presets : library.simulations).update(id, () => null);
    }
    await storage.runExclusive(() => storage.write(CURSOR_KEY, changes.cursor));
    page = changes;
  }
}
