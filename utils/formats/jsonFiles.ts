import { z } from 'zod';

import type { Run, RunAttachments, RunTrack } from '@/types/run';
import type { PartialReference } from '@/utils/analysis/references';

import { type BundleEntry, bundleEntrySchema, referenceValuesSchema } from './bundleSchema';
import { ImportError } from './importError';

const BUNDLE_FORMAT = 'viscope-bundle';
/** Of both formats. Raise it only with a migration, and keep the fixture of each earlier version. */
const FORMAT_VERSION = 1;

const envelopeSchema = z.object({
  format: z.enum([BUNDLE_FORMAT, 'viscope-reference']).optional(),
  version: z.int().min(1).default(1),
});
const bundleSchema = z.object({ runs: z.array(bundleEntrySchema).min(1) });
/** A script writes null for a value that it does not have. */
const referenceFileSchema = z.preprocess(
  (fields: object) => Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== null)),
  referenceValuesSchema
    .partial()
    .refine(({ vTerminal, trajectory }) => vTerminal !== undefined || trajectory !== undefined, {
      path: ['trajectory'],
    }),
);

export interface RunRecord<Item extends Run = Run> {
  run: Item;
  track: RunTrack;
  attachments: RunAttachments;
}

export type JsonFile =
  { kind: 'bundle'; entries: BundleEntry[] } | { kind: 'reference'; reference: PartialReference };

/** The schema leaves out ids, owners and media keys, which mean nothing to another account. */
export function writeBundle(records: RunRecord[]): string {
  return JSON.stringify({
    format: BUNDLE_FORMAT,
    version: FORMAT_VERSION,
    runs: records.map((record) => bundleEntrySchema.parse(record)),
  });
}

export function isJsonFile(fileName: string, text: string): boolean {
  return /\.json$/i.test(fileName) || /^\s*\{/.test(text);
}

function parseJson(text: string): unknown {
  if (text.trim() === '') throw new ImportError('emptyFile');
  try {
    // trimStart also removes a byte-order mark.
    return JSON.parse(text.trimStart());
  } catch {
    throw new ImportError('invalidJson');
  }
}

function validateJson<Output>(schema: z.ZodType<Output>, json: unknown): Output {
  const result = schema.safeParse(json);
  if (result.success) return result.data;
  // The path is empty when the top-level value is no object, and so has no `format`.
  throw new ImportError('invalidField', { value: z.core.toDotPath(result.error.issues[0].path) || 'format' });
}

export function readJsonFile(text: string): JsonFile {
  const json = parseJson(text);
  const { format, version } = validateJson(envelopeSchema, json);
  if (version > FORMAT_VERSION) throw new ImportError('newerVersion', { value: String(version) });
  if (format === BUNDLE_FORMAT) return { kind: 'bundle', entries: validateJson(bundleSchema, json).runs };
  const { trajectory = [], ...values } = validateJson(referenceFileSchema, json);
  return { kind: 'reference', reference: { ...values, trajectory } };
}
