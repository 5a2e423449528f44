import { readFileSync, statSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import { fitTerminalVelocity } from '@/utils/analysis/terminalFit';
import { type ColumnMapping, isMappingComplete, resolveMapping } from '@/utils/formats/columnMapping';
import { checkImportSize, ImportError } from '@/utils/formats/importError';
import { readTable } from '@/utils/formats/readTable';
import { extractTrack } from '@/utils/formats/tableTrack';
import { POSITION_UNITS, TIME_UNITS } from '@/utils/formats/units';

const FLAGS: Record<keyof ColumnMapping, string> = {
  timeColumn: 'time-column',
  timeUnit: 'time-unit',
  positionColumn: 'position-column',
  positionUnit: 'position-unit',
};

const USAGE = `Usage: npm run analyse:table -- FILE [--time-column N] [--position-column N]
  [--position-unit ${POSITION_UNITS.join('|')}] [--time-unit ${TIME_UNITS.join('|')}]
Columns count from 0. Time is in seconds unless the header or --time-unit says otherwise.`;

const columnSchema = z.coerce.number().int().min(0).optional();
const overridesSchema = z.object({
  timeColumn: columnSchema,
  timeUnit: z.enum(TIME_UNITS).optional(),
  positionColumn: columnSchema,
  positionUnit: z.enum(POSITION_UNITS).optional(),
});

function analyseTable(
  path: string,
  overrides: Partial<ColumnMapping>,
): { vTerminal: number | null } | { error: string } {
  try {
    checkImportSize(statSync(path).size);
    const table = readTable(readFileSync(path, 'utf8'));
    const resolved = resolveMapping(table, overrides);
    const mapping = { ...resolved, timeUnit: resolved.timeUnit ?? 's' };
    if (!isMappingComplete(mapping)) {
      const missingFlags = Object.entries(FLAGS)
        .filter(([key]) => mapping[key as keyof ColumnMapping] === null)
        .map(([, flag]) => `--${flag}`);
      return {
        error: `The header ${JSON.stringify(table.labels)} does not say enough. Pass ${missingFlags.join(', ')}.`,
      };
    }
    return { vTerminal: fitTerminalVelocity(extractTrack(table, mapping).points)?.vTerminal ?? null };
  } catch (error) {
    if (error instanceof ImportError) return { error: error.message };
    throw error;
  }
}

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: Object.fromEntries(Object.values(FLAGS).map((flag) => [flag, { type: 'string' as const }])),
});
const overrides = overridesSchema.safeParse(
  Object.fromEntries(Object.entries(FLAGS).map(([key, flag]) => [key, values[flag]])),
);
if (positionals.length === 1 && overrides.success) {
  console.log(JSON.stringify(analyseTable(positionals[0], overrides.data)));
} else {
  console.error(USAGE);
  process.exitCode = 2;
}
