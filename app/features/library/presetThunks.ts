import { requireLibrary } from '@/app/features/account/profileContext';
import type { AppThunk } from '@/app/store/types';
import type { Preset, Simulation } from '@/types/parameters';

function deleteItem(collectionName: 'presets' | 'simulations', id: string): AppThunk {
  return async (_dispatch, _getState, dependencies) => {
    const hasAccount = Boolean(dependencies.profileContext?.connection);
    await requireLibrary(dependencies)[collectionName].markDeleted(id, hasAccount);
  };
}

/** Creates a preset, or replaces the one with `id`. */
export function savePreset(fields: Omit<Preset, 'id' | 'updatedAt'> & { id?: string }): AppThunk<Preset> {
  return async (_dispatch, _getState, dependencies) => {
    const { presets, crypto } = requireLibrary(dependencies);
    const id = fields.id ?? crypto.createUuid();
    // The later edit wins on the server, so an edit must be later than its base even on a slow clock.
    const previousUpdatedAt = (await presets.get(id))?.item.updatedAt;
    const updatedAtMs = Math.max(Date.now(), previousUpdatedAt ? Date.parse(previousUpdatedAt) + 1 : 0);
    const item = { ...fields, id, updatedAt: new Date(updatedAtMs).toISOString() };
    await presets.put({ item, pending: 'upload' });
    return item;
  };
}

export function deletePreset(id: string): AppThunk {
  return deleteItem('presets', id);
}

export function saveSimulation(fields: Omit<Simulation, 'id' | 'createdAt'>): AppThunk<Simulation> {
  return async (_dispatch, _getState, dependencies) => {
    const { simulations, crypto } = requireLibrary(dependencies);
    const item = { ...fields, id: crypto.createUuid(), createdAt: new Date().toISOString() };
    await simulations.put({ item, pending: 'upload' });
    return item;
  };
}

export function deleteSimulation(id: string): AppThunk {
  return deleteItem('simulations', id);
}
