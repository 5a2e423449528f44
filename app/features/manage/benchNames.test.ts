import { createBenchNames } from './benchNames';

test('bench numbers skip the rooms that exist', () => {
  expect(createBenchNames('Bench', 3, ['Bench 1', 'Bench 3', 'Table 2'])).toEqual([
    'Bench 2',
    'Bench 4',
    'Bench 5',
  ]);
});
