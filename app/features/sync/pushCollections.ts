import type { Collection } from '@/app/features/library/storage/Collection';
import { REFUSAL_KINDS } from '@/app/features/library/storage/runRecord';
import { unwrap } from '@/app/services/api/client';
import { hasErrorKind, isTombstoneError } from '@/app/services/api/errors';

import type { Remote } from './remote';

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
      } else if (!hasErrorKind(error, ...REFUSAL_KINDS)) {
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
