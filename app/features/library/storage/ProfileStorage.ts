import { RequestError } from '@/app/services/api/errors';
import type { FileStore } from '@/types/services';
import type { KeyValueStore } from '@/types/storage';

import { decodeValue, encodeValue } from './format';

async function mapStorageErrors<Result>(operation: () => Promise<Result>): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    throw error instanceof RequestError ? error : new RequestError('storage', String(error));
  }
}

/** Versioned JSON records under one profile's key prefix, and versioned JSON files. */
export class ProfileStorage {
  private readonly prefix: string;
  private lastOperation: Promise<unknown> = Promise.resolve();

  constructor(
    readonly profileKey: string,
    private readonly keyValueStore: KeyValueStore,
    readonly fileStore: FileStore,
  ) {
    this.prefix = `profiles/${profileKey}/`;
  }

  /** Runs `operation` after all earlier ones have settled. It must not call `runExclusive` itself. */
  runExclusive<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = this.lastOperation.then(() => mapStorageErrors(operation));
    this.lastOperation = result.catch(() => undefined);
    return result;
  }

  async read<Value>(key: string): Promise<Value | null> {
    const [value] = await this.readMany<Value>([key]);
    return value;
  }

  readMany<Value>(keys: string[]): Promise<(Value | null)[]> {
    return mapStorageErrors(async () => {
      if (keys.length === 0) return [];
      // Android returns the pairs in database order.
      const textByKey = new Map(await this.keyValueStore.multiGet(keys.map((key) => this.prefix + key)));
      return keys.map((key) => decodeValue<Value>(textByKey.get(this.prefix + key) ?? null, key));
    });
  }

  write(key: string, value: unknown): Promise<void> {
    return this.writeMany([[key, value]]);
  }

  async writeMany(entries: [string, unknown][]): Promise<void> {
    if (entries.length === 0) return;
    await this.keyValueStore.multiSet(entries.map(([key, value]) => [this.prefix + key, encodeValue(value)]));
  }

  async remove(keys: string[]): Promise<void> {
    if (keys.length > 0) await this.keyValueStore.multiRemove(keys.map((key) => this.prefix + key));
  }

  async removeAll(): Promise<void> {
    const keys = (await this.keyValueStore.getAllKeys()).filter((key) => key.startsWith(this.prefix));
    if (keys.length > 0) await this.keyValueStore.multiRemove(keys);
  }

  readFile<Value>(path: string): Promise<Value | null> {
    return mapStorageErrors(async () => decodeValue<Value>(await this.fileStore.readText(path), path));
  }

  writeFile(path: string, value: unknown): Promise<void> {
    return this.fileStore.write(path, encodeValue(value));
  }
}
