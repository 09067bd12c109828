import { TEMPLATES } from '@test/schedules';

import { spellBikeName, suggestMakes, suggestModels } from './suggestNames';

test('suggests makes that start with the text before those that contain it', () => {
  expect(suggestMakes(TEMPLATES, 'ya')).toEqual(['Yamaha', 'Royal Enfield']);
});

test('suggests common makes without a catalog', () => {
  expect(suggestMakes([], 'moto g')).toEqual(['Moto Guzzi']);
});

test('suggests nothing once the text is a known name', () => {
  expect(suggestMakes(TEMPLATES, 'Yamaha')).toEqual([]);
});

test('suggests a model once, whatever its markets and spellings', () => {
  expect(suggestModels(TEMPLATES, 'yamaha', 'mt')).toEqual(['MT-07']);
  expect(suggestModels(TEMPLATES, 'suzuki', 'sv')).toEqual(['SV650', 'SV650A', 'SV650X']);
});

test('suggests no alias for an empty model', () => {
  expect(suggestModels(TEMPLATES, 'KTM', '')).toEqual(['390 Duke', '85 SX']);
});

test.each([
  [
    ['yamaha', 'mt07'],
    ['Yamaha', 'MT-07'],
  ],
  [
    ['suzuki', 'sv650x'],
    ['Suzuki', 'SV650X'],
  ],
  [
    ['harley', 'Fat Boy '],
    ['Harley-Davidson', 'Fat Boy'],
  ],
  [
    [' MZ', 'etz 250'],
    ['MZ', 'etz 250'],
  ],
])('spells %j as %j', ([make, model], [expectedMake, expectedModel]) => {
  expect(spellBikeName(TEMPLATES, { make, model })).toEqual({
    make: expectedMake,
    model: expectedModel,
  });
});
