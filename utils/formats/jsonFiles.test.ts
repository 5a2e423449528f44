import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { buildRun, buildTrack } from '@/test/fakes/runs';
import { analyseRun } from '@/utils/analysis/analyseRun';
import { hasAnalysisChanged } from '@/utils/analysis/runUpdates';

import { readJsonFile, writeBundle } from './jsonFiles';

const VERSION_1 = readFileSync(join(__dirname, 'fixtures/bundleVersion1.json'), 'utf8');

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

test('the bundle of version 1 is read whole, and its observations give its stored result', () => {
  const entries = readEntries(VERSION_1);
  expect(entries).toEqual(JSON.parse(VERSION_1).runs);
  const { run, track } = entries[0];
  expect(hasAnalysisChanged(run.analysis, analyseRun(run, track).analysis)).toBe(false);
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

test.each([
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
