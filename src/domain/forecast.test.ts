import {
  buildBike,
  buildJob,
  buildOdometerReading,
  buildReminderPrefs,
  buildStorageSession,
} from '@test/builders';

import { addCalendarDays, toLocalDate } from './dates';
import { getBikeDue } from './due';
import { estimateUsageRates, forecastDueDate } from './forecast';
import { buildBikeMeters } from './odometer';

const TODAY = '2026-06-12';

function buildReading(ageDays, odometer, overrides = {}) {
  return buildOdometerReading({ date: addCalendarDays(TODAY, -ageDays), odometer, ...overrides });
}

function buildSession(startAgeDays, endAgeDays) {
  const toTimestamp = (ageDays) => toLocalDate(addCalendarDays(TODAY, -ageDays)).toISOString();
  return buildStorageSession({
    startedAt: toTimestamp(startAgeDays),
    endedAt: endAgeDays === null ? null : toTimestamp(endAgeDays),
  });
}

function estimateRates(records, sessions = []) {
  return estimateUsageRates({ meters: buildBikeMeters(records, []), records, sessions }, TODAY);
}

describe('estimateUsageRates', () => {
  it('prefers recent readings to old ones', () => {
    const readings = [buildReading(300, 0), buildReading(80, 4000), buildReading(0, 4800)];

    expect(estimateRates(readings).distance.perDay).toBe(10);
  });

  it('leaves out time in storage', () => {
    const readings = [buildReading(140, 4000), buildReading(0, 4800)];

    expect(estimateRates(readings, [buildSession(120, 20)]).distance.perDay).toBe(20);
  });

  it('leaves out overlapping storage periods once', () => {
    const readings = [buildReading(140, 4000), buildReading(0, 4800)];
    const sessions = [buildSession(110, 20), buildSession(120, 20)];

    expect(estimateRates(readings, sessions).distance.perDay).toBe(20);
  });

  it('counts across an odometer replacement', () => {
    const readings = [
      buildReading(40, 4000),
      buildReading(5, 0, { odometerOffset: 4700 }),
      buildReading(0, 100),
    ];

    expect(estimateRates(readings).distance.perDay).toBe(20);
  });

  it.each([
    ['one reading', [buildReading(0, 4000)]],
    ['readings less than a week apart', [buildReading(6, 4000), buildReading(0, 4800)]],
    ['readings more than a year apart', [buildReading(400, 4000), buildReading(0, 4800)]],
    ['an old latest reading', [buildReading(150, 4000), buildReading(91, 4800)]],
    ['an unchanged odometer', [buildReading(30, 4000), buildReading(0, 4000)]],
  ])('gives no rate for %s', (_name, readings) => {
    expect(estimateRates(readings).distance).toBeNull();
  });

  it('gives no rate during storage', () => {
    const readings = [buildReading(40, 4000), buildReading(5, 4800)];

    expect(estimateRates(readings, [buildSession(2, null)]).distance).toBeNull();
  });
});

describe('forecastDueDate', () => {
  // 20 mi and half an hour a day, last recorded two days ago.
  const readings = [
    buildReading(42, 4000, { engineHours: 10 }),
    buildReading(2, 4800, { engineHours: 30 }),
  ];

  function forecastJob(overrides, sessions = []) {
    const job = buildJob({ monthInterval: null, baselineEngineHours: 10, ...overrides });
    const records = { bike: buildBike({ meterType: 'both' }), jobs: [job], readings, logs: [] };
    const [due] = getBikeDue(records, buildReminderPrefs(), TODAY).activeJobs;
    return forecastDueDate(due, estimateRates(readings, sessions), TODAY);
  }

  it('counts from the latest reading', () => {
    expect(forecastJob({ distanceInterval: 1200 })).toBe('2026-06-30');
  });

  it('postpones the date by storage since the latest reading', () => {
    expect(forecastJob({ distanceInterval: 1200 }, [buildSession(2, 0)])).toBe('2026-07-02');
  });

  it('takes the meter that comes first', () => {
    expect(forecastJob({ distanceInterval: 1200, hourInterval: 25 })).toBe('2026-06-20');
  });

  it('gives today for a limit that has probably been passed', () => {
    expect(forecastJob({ distanceInterval: 810 })).toBe(TODAY);
  });

  it.each([
    ['whose time limit comes first', { distanceInterval: 6000, monthInterval: 6 }],
    ['that is overdue', { distanceInterval: 500 }],
    ['that the rider is not sure about', { isLastDoneUnknown: true }],
    ['more than five years away', { distanceInterval: 40_000 }],
  ])('gives no date for a job %s', (_name, overrides) => {
    expect(forecastJob(overrides)).toBeNull();
  });
});
