import Papa from 'papaparse';

import { buildRun, buildTrack } from '@/test/fakes/runs';

import { type ColumnMapping, resolveMapping } from './columnMapping';
import { writePointsCsv, writeResultsCsv } from './csvExport';
import { readTable } from './readTable';
import { extractTrack } from './tableTrack';

function exportResult(overrides: object) {
  const text = writeResultsCsv([{ ...buildRun(), liquidName: 'Glycerol', ownerName: null, ...overrides }]);
  return Papa.parse<Record<string, string>>(text, { header: true }).data[0];
}

test('a result has both viscosities, with units in the header', () => {
  expect(exportResult({})).toMatchObject({
    run: '4F2A',
    'viscosity (Pa·s)': '1.37088462',
    'drag-corrected viscosity (Pa·s)': expect.stringMatching(/^1\.319/),
  });
});

test('a run without a result has empty result cells', () => {
  expect(exportResult({ analysis: null })).toMatchObject({ 'viscosity (Pa·s)': '', 'window start (s)': '' });
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', ' =1', '=1\n2', '\t1'])('the name %j stays text', (liquidName) => {
  expect(exportResult({ liquidName }).liquid).toBe(`'${liquidName}`);
});

test('exported points import again, negative numbers included', () => {
  const points = buildTrack().points.map((point) => ({ ...point, z: point.z - 0.255 }));
  const table = readTable(writePointsCsv([{ run: buildRun(), points }]));
  const imported = extractTrack(table, resolveMapping(table) as ColumnMapping).points;
  expect(imported).toMatchObject(
    points.map(({ tMs, z }) => ({ tMs: expect.closeTo(tMs, 4), z: expect.closeTo(z, 8) })),
  );
});
