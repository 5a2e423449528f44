import { RequestError } from '@/app/services/api/errors';

/** Version of every record and file in the library; docs/sync.md describes the format. */
export const FORMAT_VERSION = 1;

export function encodeValue(value: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, value });
}

/** Throws for another version, so that an older release never overwrites what a newer one stored. */
export function decodeValue<Value>(text: string | null, location: string): Value | null {
  if (text === null) return null;
  const { version, value } = JSON.parse(text) as { version: unknown; value: Value };
  if (version !== FORMAT_VERSION) {
    throw new RequestError(
      'storage',
      `"${location}" has format version ${version}, expected ${FORMAT_VERSION}`,
    );
  }
  return value;
}
