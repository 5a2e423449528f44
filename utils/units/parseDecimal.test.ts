import { parseDecimal } from './parseDecimal';

test.each(['4.5', '4,5', ' 4.50 ', '４。５', '0.45e1'])('reads "%s" as 4.5', (text) => {
  expect(parseDecimal(text)).toBe(4.5);
});

test.each(['', '-', '4,5,6', '1,234.5', '4 mm', '0x10', '1e999'])('rejects "%s"', (text) => {
  expect(parseDecimal(text)).toBeNull();
});
