import * as fc from 'fast-check';

import {
  addCalendarDays,
  addCalendarMonths,
  countDaysBetween,
  findLatestDate,
  isCalendarDate,
  toCalendarDate,
} from './dates';

it.each([0, 23])('keeps the local date at hour %i', (hour) => {
  expect(toCalendarDate(new Date(2026, 8, 8, hour, 30))).toBe('2026-09-08');
});

it.each([
  ['2024-02-29', true],
  ['2026-02-29', false],
  ['2026-13-01', false],
  ['2026-1-5', false],
  ['2026-01-05T00:00', false],
])('isCalendarDate(%j) is %s', (text, expected) => {
  expect(isCalendarDate(text)).toBe(expected);
});

it('clamps added months to the last day of a shorter month', () => {
  expect(addCalendarMonths('2026-01-31', 1)).toBe('2026-02-28');
});

it('counts the days that were added, across daylight saving changes', () => {
  const property = fc.property(fc.integer({ min: -5000, max: 5000 }), (dayCount) => {
    expect(countDaysBetween('2026-03-07', addCalendarDays('2026-03-07', dayCount))).toBe(dayCount);
  });

  fc.assert(property, { seed: 7 });
});

it('finds the latest date among nulls', () => {
  expect(findLatestDate([null, '2026-03-01', '2025-12-31', null])).toBe('2026-03-01');
});
