import { getChargeLevel } from './battery';

test.each([
  [13.3, 'good'],
  [12.4, 'good'],
  [12.39, 'low'],
  [12, 'low'],
  [11.9, 'flat'],
  [6.3, null],
  [null, null],
])('%s V is rated %s', (voltage, expected) => {
  expect(getChargeLevel(voltage, { engineType: 'four_stroke' })).toBe(expected);
});

test('the voltage of an electric bike is not rated', () => {
  expect(getChargeLevel(12.6, { engineType: 'electric' })).toBeNull();
});
