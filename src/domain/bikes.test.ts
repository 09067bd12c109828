import { buildBike } from '@test/builders';

import { getBikeModelName, getBikeName, tracksDistance, tracksHours } from './bikes';

it('names the model by year, make and model', () => {
  expect(getBikeModelName(buildBike())).toBe('2021 Yamaha MT-07');
});

it.each([
  ['Daily', 'Daily'],
  ['', 'MT-07'],
])('names a bike with nickname %j as %j', (nickname, expected) => {
  expect(getBikeName(buildBike({ nickname }))).toBe(expected);
});

it.each([
  ['distance', [true, false]],
  ['hours', [false, true]],
  ['both', [true, true]],
])('meter type %s tracks distance and hours as %j', (meterType, expected) => {
  expect([tracksDistance({ meterType }), tracksHours({ meterType })]).toEqual(expected);
});
