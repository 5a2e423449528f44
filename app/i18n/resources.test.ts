import { en } from './en/resources';
import { zh } from './zh/resources';

function flattenStrings(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenStrings(value, `${prefix}${key}.`),
  );
}

function getPlaceholders(text) {
  return [...new Set(text.match(/{{\w+/g))].filter((name) => name !== '{{count').sort();
}

const englishStrings = Object.fromEntries(flattenStrings(en));
const chineseStrings = Object.fromEntries(flattenStrings(zh));

test('Chinese has exactly the keys of English', () => {
  expect(Object.keys(chineseStrings).sort()).toEqual(Object.keys(englishStrings).sort());
});

test('each translation uses the placeholders of its English text', () => {
  const mismatchedKeys = Object.keys(englishStrings).filter(
    (key) => String(getPlaceholders(englishStrings[key])) !== String(getPlaceholders(chineseStrings[key])),
  );
  expect(mismatchedKeys).toEqual([]);
});

test('no English sentence is left untranslated', () => {
  const untranslatedKeys = Object.keys(englishStrings).filter(
    (key) => /[a-z]{3,} [a-z]{3,}/.test(englishStrings[key]) && chineseStrings[key] === englishStrings[key],
  );
  expect(untranslatedKeys).toEqual([]);
});
