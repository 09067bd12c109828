import { TEMPLATES, TEMPLATES_BY_FILE } from '@test/schedules';

import { getDefaultMeterType, selectSchedule } from './scheduleChoices';

const KX450 = { make: 'Kawasaki', model: 'KX450', year: 2024 };

test.each([
  ['hours', 1],
  ['both', 1],
  ['distance', 0],
] as const)('with meterType %s, an hour-based manual is among %i options', (meterType, count) => {
  expect(selectSchedule(TEMPLATES, { ...KX450, meterType }, undefined).options).toHaveLength(count);
});

test('a template of another model falls back to the match', () => {
  const otherId = TEMPLATES_BY_FILE['ktm-85-sx-2022'].id;
  const { template } = selectSchedule(TEMPLATES, { ...KX450, meterType: 'hours' }, otherId);
  expect(template.model).toBe('KX450');
});

test('only a model with an hour-based manual defaults to the hour meter', () => {
  expect(getDefaultMeterType(TEMPLATES, KX450)).toBe('hours');
  expect(getDefaultMeterType(TEMPLATES, { ...KX450, model: 'Z650' })).toBe('distance');
});
