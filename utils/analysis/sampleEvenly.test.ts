import { sampleEvenly } from './sampleEvenly';

test('the sample includes the first and the last item', () => {
  expect(sampleEvenly([0, 1, 2, 3, 4, 5, 6], 3)).toEqual([0, 3, 6]);
});

test('a list within the count is unchanged', () => {
  expect(sampleEvenly([0, 1], 3)).toEqual([0, 1]);
});
