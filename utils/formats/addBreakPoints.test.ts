import { addBreakPoints } from './addBreakPoints';

test.each([
  ['student@example.com', ['student@', 'example.com']],
  ['student.one@physics.example.com', ['student', '.one@', 'physics', '.example.com']],
  ['https://viscope.example.com', ['https://viscope', '.example.com']],
])('%s can wrap between its parts', (address, expectedParts) => {
  expect(addBreakPoints(address).split('\u200b')).toEqual(expectedParts);
});
