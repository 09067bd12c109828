import { getFormatters } from './formatters';

afterEach(() => jest.restoreAllMocks());

test("accepts a tag with Android's regional preferences", () => {
  const { formatDate } = getFormatters('en-US-u-fw-mon-mu-celsius');
  expect(formatDate('2026-05-09')).toBe('May 9, 2026');
});

test.each(['th-TH', 'en-US-u-ca-japanese'])('formats the Gregorian year in %s', (languageTag) => {
  expect(getFormatters(languageTag).formatDate('2026-05-09')).toContain('2026');
});

test.each([
  [-13 * 60, 'May 10, 2026'],
  [13 * 60, 'May 8, 2026'],
])('formats an instant at the offset %i that Date reports', (offsetMinutes, expected) => {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(offsetMinutes);
  expect(getFormatters('en-US').formatDate(new Date('2026-05-09T12:00:00Z'))).toBe(expected);
});
