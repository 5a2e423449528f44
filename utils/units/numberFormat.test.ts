import {
  formatFixed,
  formatQuantity,
  formatSignificant,
  getLatinDigitLocale,
  joinQuantityParts,
} from './numberFormat';
import { getUnitScales } from './scales';

function formatViscosity(value, uncertainty, viscosityUnit) {
  const { viscosity } = getUnitScales({ viscosityUnit, lengthUnit: 'mm' });
  return joinQuantityParts(formatQuantity({ value, uncertainty, defaultDigitCount: 4 }, viscosity, 'en'));
}

test('a value is rounded to the second digit of its uncertainty', () => {
  expect(formatViscosity(1.01834, 0.01761, 'Pa·s')).toBe('1.018 ± 0.018 Pa·s');
});

test('a large uncertainty rounds the value to tens', () => {
  expect(formatViscosity(1.4137, 0.123, 'cP')).toBe('1410 ± 120 cP');
});

test('a value without an uncertainty keeps its default digits', () => {
  expect(formatViscosity(0.0010024, null, 'mPa·s')).toBe('1.002 mPa·s');
});

test('rounding up to a power of ten adds no digit', () => {
  expect(formatSignificant(0.9996, 3, 'en')).toBe('1.00');
});

test('a negative value that rounds to zero has no sign', () => {
  expect(formatFixed(-0.004, 1, 'en')).toBe('0.0');
});

test('the decimal separator follows the locale', () => {
  expect(formatFixed(1.25, 2, 'de')).toBe('1,25');
});

test.each([
  ['de-DE', '1,5'],
  ['de-DE-u-fw-mon-mu-celsius', '1,5'],
  ['zh-Hans-CN-u-nu-hanidec', '1.5'],
])('the device locale %s formats 1.5 as %s', (languageTag, expected) => {
  expect(formatFixed(1.5, 1, getLatinDigitLocale(languageTag))).toBe(expected);
});
