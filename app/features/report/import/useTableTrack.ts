import { useMemo, useState } from 'react';

import type { TerminalFit } from '@/types/analysis';
import { fitTerminalVelocity } from '@/utils/analysis/terminalFit';
import {
  type ColumnMapping,
  isMappingComplete,
  type PartialMapping,
  resolveMapping,
} from '@/utils/formats/columnMapping';
import { ImportError } from '@/utils/formats/importError';
import type { Table } from '@/utils/formats/readTable';
import { extractTrack, type TableTrack } from '@/utils/formats/tableTrack';

export type TrackOutcome =
  | { status: 'incomplete' }
  | { status: 'failed'; error: ImportError }
  | { status: 'extracted'; track: TableTrack; fit: TerminalFit | null };

export interface TableTrackState {
  mapping: PartialMapping;
  outcome: TrackOutcome;
  addOverrides(overrides: Partial<ColumnMapping>): void;
}

function extractOutcome(table: Table, mapping: PartialMapping): TrackOutcome {
  if (!isMappingComplete(mapping)) return { status: 'incomplete' };
  try {
    const track = extractTrack(table, mapping);
    return { status: 'extracted', track, fit: fitTerminalVelocity(track.points) };
  } catch (error) {
    if (error instanceof ImportError) return { status: 'failed', error };
    throw error;
  }
}

/** The track of `table` under its header and the user's overrides so far. */
export function useTableTrack(table: Table): TableTrackState {
  const [overrides, setOverrides] = useState<Partial<ColumnMapping>>({});
  const resolved = useMemo(() => {
    const mapping = resolveMapping(table, overrides);
    return { mapping, outcome: extractOutcome(table, mapping) };
  }, [table, overrides]);
  return {
    ...resolved,
    addOverrides: (newOverrides) => setOverrides((previous) => ({ ...previous, ...newOverrides })),
  };
}
