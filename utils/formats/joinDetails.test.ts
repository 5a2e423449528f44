import { joinDetails } from './joinDetails';

test('short details break only after a separator', () => {
  expect(joinDetails(['Due 14 Mar', 'Castor oil']).split(' ')).toEqual([
    'Due\u00a014\u00a0Mar\u00a0·',
    'Castor\u00a0oil',
  ]);
});

test('a long detail keeps its spaces', () => {
  expect(joinDetails(['Second-year fluid mechanics'])).toBe('Second-year fluid mechanics');
});

test('absent details add no separator', () => {
  expect(joinDetails([false, 'Host', null, ''])).toBe('Host');
});
