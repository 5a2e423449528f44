import type { z } from 'zod';

import type { TokenStore } from '@/types/services';

const KEY_PREFIX = 'viscope.workstation.';

export const browserTokenStore: TokenStore = {
  get: async (key) => localStorage.getItem(KEY_PREFIX + key),
  set: async (key, token) => localStorage.setItem(KEY_PREFIX + key, token),
  remove: async (key) => localStorage.removeItem(KEY_PREFIX + key),
};

/** Null when the record is absent or does not match `schema`. */
export function readRecord<Value>(key: string, schema: z.ZodType<Value>): Value | null {
  try {
    return schema.parse(JSON.parse(localStorage.getItem(KEY_PREFIX + key) ?? 'null'));
  } catch {
    return null;
  }
}

export function writeRecord(key: string, value: object | null): void {
  localStorage.setItem(KEY_PREFIX + key, JSON.stringify(value));
}

/** Removes every record and token whose key starts with one of `keyPrefixes`. */
export function removeRecords(...keyPrefixes: string[]): void {
  Object.keys(localStorage)
    .filter((key) => keyPrefixes.some((prefix) => key.startsWith(KEY_PREFIX + prefix)))
    .forEach((key) => localStorage.removeItem(key));
}
