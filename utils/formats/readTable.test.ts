import { type ColumnMapping, resolveMapping } from './columnMapping';
import { checkImportSize, MAX_IMPORT_BYTES } from './importError';
import { readTable, readTableInSteps } from './readTable';
import { extractTrack, MAX_IMPORTED_POINT_COUNT } from './tableTrack';

const ROWS = ['0.0,250.5', '0.5,225.5', '1.0,200.5', '1.5,175.5'];
const PLAIN = ['Time (s),Height (mm)', ...ROWS].join('\n');

function readTrack(text: string, overrides: Partial<ColumnMapping> = {}) {
  const table = readTable(text);
  return extractTrack(table, resolveMapping(table, overrides) as ColumnMapping);
}

function readMillimetres(text: string, overrides?: Partial<ColumnMapping>) {
  return readTrack(text, overrides).points.map(({ tMs, z }) => [
    Number(tMs.toFixed(6)),
    Number((z * 1000).toFixed(6)),
  ]);
}

function createPositionTable(positions: (number | string)[]) {
  return ['t (s),y (mm)', ...positions.map((position, index) => `${index},${position}`)].join('\n');
}

test.each([
  ['plain CSV', PLAIN],
  ['a byte-order mark and CRLF', `\uFEFF${PLAIN.replaceAll('\n', '\r\n')}\r\n`],
  ['CR line ends', PLAIN.replaceAll('\n', '\r')],
  ['semicolons and decimal commas', PLAIN.replaceAll(',', ';').replaceAll('.', ',')],
  ['spaces and decimal commas', PLAIN.replaceAll(',', ' ').replaceAll('.', ',')],
  ['quoted decimal commas', PLAIN.replace(/(\d+)\.(\d)/g, '"$1,$2"')],
  ['tabs', PLAIN.replaceAll(',', '\t')],
  ['title rows', `Lab 3, group 2\nTrial,4\n,\n${PLAIN}`],
  ['blank rows and a note below', `${PLAIN.replace('1.0', '\n,\n1.0')}\n\nMean,213`],
  ['trailing delimiters', PLAIN.replace(/$/gm, ',')],
  ['line breaks in quoted labels', ['"Time\n(s)","Height\r\n(mm)"', ...ROWS].join('\n')],
  ['line breaks in quoted notes', PLAIN.replace(/$/gm, ',"a ""first""\nand a second line"')],
  ['a row of units', ['Time,Height', '(s),(mm)', ...ROWS].join('\n')],
  ['a column of labels', PLAIN.replace(/^/gm, 'ball A,')],
  ['descending times', ['t/s,h/mm', ...[...ROWS].reverse()].join('\n')],
  ['a repeated row', PLAIN.replace(ROWS[1], `${ROWS[1]}\n${ROWS[1]}`)],
  ['other units and exponents', 'time_ms,z_m\n0,2.505E-1\n5e2,2.255E-1\n1e3,2.005D-1\n1500,1.755E-1'],
  ['thousands separators', 't [ms];z [mm]\n0;250,5\n500;225,5\n1.000;200,5\n1.500;175,5'],
  ['Chinese labels', PLAIN.replace('Time (s),Height (mm)', '时间（秒）,高度（毫米）')],
])('reads %s', (_, text) => {
  expect(readMillimetres(text)).toEqual([
    [0, 250.5],
    [500, 225.5],
    [1000, 200.5],
    [1500, 175.5],
  ]);
});

test.each([
  ['Tracker', 'mass A\nt\tx\ty\n0\t0.01\t0.3\n1\t0.011\t0.2\n2\t0.01\t0.1', [0, null, 2, null]],
  ['Tracker, filmed sideways', 't,x,y,\n0,0.3,0.010,\n1,0.2,0.011,\n2,0.1,0.010,', [0, null, 1, null]],
  [
    'Vernier',
    '"Video: Time (s)","Video: X (m)","Video: Y (m)","Video: Y Velocity (m/s)"\n0,0,3,-1\n1,0,2,-1.1\n2,0,1,-1',
    [0, 's', 2, 'm'],
  ],
  [
    'COMSOL',
    '% Model,ball.mph\n% Date,"May 1, 10:00"\n% Time (s),"Speed (m/s), Probe","Position (cm), Probe"\n0,0,9\n1,1,8\n2,1,7',
    [0, 's', 2, 'cm'],
  ],
  [
    'Fluent',
    '"ball"\n"Time Step" "ball-z etc.."\n("Time Step" "ball-z" "flow-time")\n0 0.3 0\n1 0.2 0.1\n2 0.1 0.2',
    [2, 's', 1, null],
  ],
  [
    'OpenFOAM',
    '# Probe 0 (0 0 0)\n# Probe 0\n# Time\n0.1 (0 0.3 0)\n0.2 (0 0.2 0)\n0.3 (0 0.1 0)',
    [0, 's', 2, null],
  ],
  ['two tracked objects', 't (s),Y red (m),Y blue (m)\n0,3,3\n1,2,1\n2,1,0', [0, 's', null, null]],
  ['pixels', 't (s),y (px)\n0,3\n1,2\n2,1', [0, 's', null, null]],
  ['no header', ROWS.join('\n'), [null, null, null, null]],
])(
  'takes from the header of %s only what it states',
  (_, text, [timeColumn, timeUnit, positionColumn, positionUnit]) => {
    expect(resolveMapping(readTable(text))).toEqual({ timeColumn, timeUnit, positionColumn, positionUnit });
  },
);

test('overrides replace a missing header, and depths become heights', () => {
  const overrides = { timeColumn: 1, timeUnit: 's', positionColumn: 0, positionUnit: 'cm' } as const;
  expect(readMillimetres('1,10\n2,11\n3,12', overrides)).toEqual([
    [0, 20],
    [1000, 10],
    [2000, 0],
  ]);
});

test.each([
  ['blank and NaN cells', [90, '', 70, 'NaN', 50, 40], 2],
  ['zeros inside the track', [90, 80, 0, 0, 50, 40, 30], 2],
  ['zeros before and after the track', [0, 0, 110, 120, 130, 140, 0], 3],
  ['a real zero at the start', [0, 1, 4, 9, 16, 25], 0],
  ['a real zero on the way', [20, 10, 0, -10, -20], 0],
  ['a rest at zero', [35, 25, 15, 5, 0, 0, 0], 0],
])('counts the missing rows among %s', (_, positions, missingRowCount) => {
  expect(readTrack(createPositionTable(positions))).toMatchObject({
    missingRowCount,
    usedRowCount: positions.length - missingRowCount,
  });
});

test.each([
  ['timeNotIncreasing', 6, `${PLAIN}\n0.0,150.5\n0.5,125.5`],
  ['notANumber', 4, PLAIN.replace('200.5', 'lost')],
  ['notANumber', 2, PLAIN.replace('250.5', '#REF!')],
  ['notANumber', 2, PLAIN.replace('0.0', '#DIV/0!')],
  ['notANumber', 4, PLAIN.replace('1.0', '#NAME?')],
  ['notANumber', 5, PLAIN.replace('250.5', '250.5,"two\nlines"').replace('200.5', 'lost')],
  ['ambiguousNumber', 2, 't (s);z (mm)\n1;250,125\n2;225,125\n3;200,125'],
  ['extraCells', 2, PLAIN.replaceAll('.', ',')],
  ['unclosedQuote', 5, `${PLAIN.replace('175.5', '"175.5')}\n2.0,150.5`],
  ['noData', undefined, 'Time (s),Height (mm)\n'],
  ['emptyFile', undefined, '\uFEFF\n'],
  ['notText', undefined, 'PK\u0003\u0004\u0000\u0000'],
])('reports %s at line %s', (code, line, text) => {
  expect(() => readTrack(text)).toThrow(
    expect.objectContaining({ code, details: line ? expect.objectContaining({ line }) : {} }),
  );
});

test('rejects a file over 20 MB', () => {
  expect(() => checkImportSize(MAX_IMPORT_BYTES)).not.toThrow();
  expect(() => checkImportSize(MAX_IMPORT_BYTES + 1)).toThrow(
    expect.objectContaining({ code: 'fileTooLarge' }),
  );
});

describe('a table of 7,999 rows', () => {
  const text = createPositionTable(Array.from({ length: 7999 }, (_, index) => 9000 - index));

  test('reports its progress', () => {
    expect([...readTableInSteps(text)].map((progress) => progress.toFixed(2))).toEqual([
      '0.00',
      '0.25',
      '0.50',
      '0.75',
    ]);
  });

  test('is downsampled evenly', () => {
    const { points, usedRowCount } = readTrack(text);
    expect([usedRowCount, points.length, points.at(-1)!.tMs]).toEqual([
      7999,
      MAX_IMPORTED_POINT_COUNT,
      7_998_000,
    ]);
  });
});
