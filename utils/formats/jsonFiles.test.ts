import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { buildRun, buildTrack } from '@/test/fakes/runs';
import { analyseRun } from '@/utils/analysis/analyseRun';
import { hasAnalysisChanged } from '@/utils/analysis/analysisMismatch';

import { isJsonFile, readJsonFile, writeBundle } from './jsonFiles';

const VERSION_1 = readFileSync(join(__dirname, 'fixtures/bundleVersion1.json'), 'utf8');
/** An accepted run with manual timing and tracked handles, and a rejected run with a chosen window. */
const VERSION_1_REVIEWED = readFileSync(join(__dirname, 'fixtures/bundleVersion1Reviewed.json'), 'utf8');

function readEntries(text: string) {
  const file = readJsonFile(text);
  return file.kind === 'bundle' ? file.entries : [];
}

test('a bundle holds everything of a run but its ties to an account', () => {
  const run = buildRun({ notes: '=1 <b>', state: 'accepted', ownerId: 'owner', roomId: 'room' });
  const { id, ownerId, roomId, calibrationId, video, revision, ...portable } = run;
  const record = { run, track: buildTrack(), attachments: { references: [], views: [] } };
  expect(readEntries(writeBundle([record]))).toEqual([{ ...record, run: portable }]);
});

describe.each([
  ['a tracked run', VERSION_1],
  ['reviewed runs', VERSION_1_REVIEWED],
])('the stored version 1 bundle of %s', (_, text) => {
  test('is read whole', () => {
    expect(readEntries(text)).toEqual(JSON.parse(text).runs);
  });

  test('has results that its tracks reproduce', () => {
    const changedEntries = readEntries(text).filter(({ run, track }) =>
      hasAnalysisChanged(run.analysis, analyseRun(run, track).analysis),
    );
    expect(changedEntries).toEqual([]);
  });
});

test('a bundle keeps the scale handles that were tracked in each frame', () => {
  const { run, track } = readEntries(VERSION_1)[0];
  const { topPixel, bottomPixel } = run.scaleMarks!;
  const observations = track.observations.map((observation) => ({
    ...observation,
    handles: { topPixel, bottomPixel },
  }));
  const text = writeBundle([
    { run: buildRun(), track: { ...track, observations }, attachments: { references: [], views: [] } },
  ]);
  expect(readEntries(text)[0].track.observations).toEqual(observations);
});

test('a reference needs only a speed or a trajectory, and may start with a byte-order mark', () => {
  expect(readJsonFile('\uFEFF{"vTerminal": 0.05}')).toEqual({
    kind: 'reference',
    reference: { vTerminal: 0.05, trajectory: [] },
  });
});

test('a null field of a reference counts as absent', () => {
  expect(readJsonFile('{"vTerminal": 0.05, "viscosityPaS": null, "trajectory": null}')).toEqual({
    kind: 'reference',
    reference: { vTerminal: 0.05, trajectory: [] },
  });
});

test.each([
  ['solver.JSON', '// comment\n{}', true],
  ['solver.txt', '\uFEFF {}', true],
  ['solver.csv', '[s],[mm]', false],
])('whether %s with the text %j is JSON is %s', (fileName, text, expected) => {
  expect(isJsonFile(fileName, text)).toBe(expected);
});

test.each([
  ['invalidField', 'format', '[1, 2]'],
  ['emptyFile', undefined, ''],
  ['invalidJson', undefined, VERSION_1.slice(0, 500)],
  ['newerVersion', '2', '{"format": "viscope-bundle", "version": 2}'],
  ['invalidField', 'runs[0].run.params.tempC', VERSION_1.replace(/"tempC": ?20\b/, '"tempC": 200')],
  ['invalidField', 'runs[0].run.state', VERSION_1.replace('"analysed"', '"recorded"')],
  ['invalidField', 'vTerminal', '{"vTerminal": -1}'],
  ['invalidField', 'trajectory', '{"name": "something else"}'],
  ['invalidField', 'trajectory', '{"trajectory": [{"tMs": 1, "z": 1}, {"tMs": 0, "z": 0}]}'],
])('reports %s for %s', (code, value, text) => {
  expect(() => readJsonFile(text)).toThrow(expect.objectContaining({ code, details: { value } }));
});
