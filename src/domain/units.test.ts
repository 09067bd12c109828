import * as fc from 'fast-check';

import { convertDistance, toDisplayDistance, toStoredDistance } from './units';

const MILES_SHOWN_IN_KM = { unit: 'mi', displayUnit: 'km' };
const KM_SHOWN_IN_MILES = { unit: 'km', displayUnit: 'mi' };

it('converts to three decimals', () => {
  expect(convertDistance(6000, 'mi', 'km')).toBe(9656.064);
  expect(convertDistance(800, 'km', 'mi')).toBe(497.097);
});

it('shows 6,000 mi as 9,656 km', () => {
  expect(toDisplayDistance(6000, MILES_SHOWN_IN_KM)).toBe(9656);
});

it.each([MILES_SHOWN_IN_KM, KM_SHOWN_IN_MILES])('reads back any typed distance for %j', (bike) => {
  const property = fc.property(fc.nat(2_000_000), (distance) => {
    expect(toDisplayDistance(toStoredDistance(distance, bike), bike)).toBe(distance);
  });

  fc.assert(property, { seed: 7, numRuns: 500 });
});

it('keeps the stored distance when its display value is saved unchanged', () => {
  expect(toStoredDistance(9656, MILES_SHOWN_IN_KM, 6000)).toBe(6000);
});
