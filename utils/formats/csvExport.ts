import Papa from 'papaparse';

import type { Run, TrackPoint } from '@/types/run';
import { getLiquidDensity } from '@/utils/physics/liquids';

/** Excel reads a CSV file as UTF-8 only when it starts with this. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Papa Parse's own pattern misses text with a line break or a leading space. */
const FORMULA_START = /^(?:\s*[=+\-@]|[\t\r])/;
const SIGNIFICANT_DIGIT_COUNT = 9;

type Cell = string | number | null | undefined;

function writeCsv(header: string[], rows: Cell[][]): string {
  const data = rows.map((row) =>
    row.map((cell) => (typeof cell === 'number' ? Number(cell.toPrecision(SIGNIFICANT_DIGIT_COUNT)) : cell)),
  );
  return `${BYTE_ORDER_MARK}${Papa.unparse({ fields: header, data }, { escapeFormulae: FORMULA_START })}\r\n`;
}

/** One row for each point. The file of a single run imports again as a table. */
export function writePointsCsv(entries: { run: Run; points: TrackPoint[] }[]): string {
  const rows = entries.flatMap(({ run: { displayCode, analysis }, points }) =>
    points.map(({ tMs, x, y, z, confidence }) => {
      const isInWindow = analysis !== null && tMs >= analysis.windowStartMs && tMs <= analysis.windowEndMs;
      return [tMs / 1000, x, y, z, confidence, Number(isInWindow), displayCode];
    }),
  );
  return writeCsv(['time (s)', 'x (m)', 'y (m)', 'z (m)', 'confidence', 'in window', 'run'], rows);
}

/** A run with the names that only the app can supply. */
export interface NamedRun extends Run {
  liquidName: string;
  ownerName: string | null;
}

const RESULT_COLUMNS: Record<string, (run: NamedRun) => Cell> = {
  run: (run) => run.displayCode,
  'started at': (run) => run.startedAt,
  'recorded by': (run) => run.ownerName,
  source: (run) => run.source,
  state: (run) => run.state,
  liquid: (run) => run.liquidName,
  'temperature (°C)': ({ params }) => params.tempC,
  'liquid density (kg/m³)': ({ liquid, params }) => getLiquidDensity(liquid, params.tempC),
  'ball diameter (mm)': ({ params }) => params.ballDiameterMm,
  'ball density (kg/m³)': ({ params }) => params.ballDensityKgM3,
  'cylinder inner diameter (mm)': ({ params }) => params.cylinderInnerDiameterMm,
  'liquid height (mm)': ({ params }) => params.liquidHeightMm,
  'window start (s)': ({ analysis }) => analysis && analysis.windowStartMs / 1000,
  'window end (s)': ({ analysis }) => analysis && analysis.windowEndMs / 1000,
  points: ({ analysis }) => analysis?.pointCount,
  'terminal velocity (m/s)': ({ analysis }) => analysis?.vTerminal,
  'terminal velocity U95 (m/s)': ({ analysis }) => analysis?.uncertainty?.vTerminal,
  'wall correction': ({ analysis }) => analysis?.wallCorrection,
  'viscosity (Pa·s)': ({ analysis }) => analysis?.viscosityPaS,
  'viscosity U95 (Pa·s)': ({ analysis }) => analysis?.uncertainty?.viscosityPaS,
  'drag factor': ({ analysis }) => analysis?.dragFactor,
  'drag-corrected viscosity (Pa·s)': ({ analysis }) => analysis?.dragCorrectedViscosityPaS,
  'drag-corrected viscosity U95 (Pa·s)': ({ analysis }) => analysis?.uncertainty?.dragCorrectedViscosityPaS,
  Reynolds: ({ analysis }) => analysis?.reynolds,
  'Reynolds U95': ({ analysis }) => analysis?.uncertainty?.reynolds,
  warnings: ({ analysis }) => analysis?.warnings.join(' '),
  notes: (run) => run.notes,
};

/** One row for each run. */
export function writeResultsCsv(runs: NamedRun[]): string {
  return writeCsv(
    Object.keys(RESULT_COLUMNS),
    runs.map((run) => Object.values(RESULT_COLUMNS).map((getCell) => getCell(run))),
  );
}
