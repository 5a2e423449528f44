import { RequestError } from '@/app/services/api/errors';

import { addFailure, getRetryDelayMs } from './retryPolicy';

it.each([
  [1, 2000],
  [2, 4000],
  [3, 8000],
  [4, 16_000],
])('waits after try %i for %i ms plus at most a half', (tryCount, minDelayMs) => {
  expect(getRetryDelayMs(tryCount)).toBeGreaterThanOrEqual(minDelayMs);
  expect(getRetryDelayMs(tryCount)).toBeLessThan(minDelayMs * 1.5);
});

it.each([
  ['timeout', 2],
  ['rateLimited', 2],
  ['tooLarge', 5],
] as const)('counts a second failure of kind %s as %i tries', (kind, tryCount) => {
  expect(addFailure({ kind: 'offline', tryCount: 1 }, new RequestError(kind, ''))).toEqual({
    kind,
    tryCount,
  });
});
