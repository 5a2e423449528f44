import { z } from 'zod';

import { selectProfileKey } from '@/app/features/account/accountSlice';

import type { AppThunk, RootState } from './types';

interface PersistedRecordOptions<Value> {
  name: string;
  /** A stored value of another version reads as absent. */
  version: number;
  /** `profile` keeps one value for each account, and one for the local-only profile. */
  scope: 'device' | 'profile';
  schema: z.ZodType<Value>;
}

export interface PersistedRecord<Value> {
  load(): AppThunk<Value | null>;
  save(value: Value): AppThunk;
  remove(): AppThunk;
}

function parseJson(text: string | null): unknown {
  try {
    return JSON.parse(text ?? 'null');
  } catch {
    return null;
  }
}

/** A small remembered value that has a default. A damaged or outdated one reads as null. */
export function definePersistedRecord<Value>(options: PersistedRecordOptions<Value>): PersistedRecord<Value> {
  const { name, version, scope, schema } = options;
  const envelopeSchema = z.object({ version: z.literal(version), value: schema });
  const selectKey = (state: RootState): string =>
    scope === 'device' ? `device/${name}` : `profiles/${selectProfileKey(state)}/records/${name}`;

  return {
    load:
      () =>
      async (_dispatch, getState, { keyValueStore }) => {
        const text = await keyValueStore.getItem(selectKey(getState()));
        return envelopeSchema.safeParse(parseJson(text)).data?.value ?? null;
      },
    save:
      (value) =>
      (_dispatch, getState, { keyValueStore }) =>
        keyValueStore.setItem(selectKey(getState()), JSON.stringify({ version, value })),
    remove:
      () =>
      (_dispatch, getState, { keyValueStore }) =>
        keyValueStore.removeItem(selectKey(getState())),
  };
}
