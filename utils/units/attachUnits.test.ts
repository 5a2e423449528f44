import { attachUnits } from './attachUnits';

test('a line cannot break between a number and its unit', () => {
  expect(attachUnits('At 20 °C, 1.02 ± 0.01 Pa·s')).toBe('At 20\u00a0°C, 1.02 ±\u00a00.01\u00a0Pa·s');
});

test('a word that only starts like a unit stays breakable', () => {
  expect(attachUnits('3 students, 2 members')).toBe('3 students, 2 members');
});
