import './setup';

import { buildBike, buildJob, buildOdometerReading, buildReminderPrefs } from '@test/builders';
import { t } from 'i18next';

import { getBikeDue } from '@/domain/due';

import { getFormatters } from './formatters';
import { createJobText } from './jobText';

const TODAY = '2026-06-12';

function createText(bikeOverrides = {}) {
  return createJobText(t, getFormatters('en-US'), buildBike(bikeOverrides), TODAY);
}

function evaluateJob(overrides) {
  const readings = [buildOdometerReading({ odometer: 9580 })];
  const records = { bike: buildBike(), jobs: [buildJob(overrides)], readings, logs: [] };
  return getBikeDue(records, buildReminderPrefs(), TODAY).activeJobs[0];
}

it.each([
  [{ lastDoneDate: '2025-07-27' }, 'in 420 mi / 45 days'],
  [{ lastDoneDate: '2025-06-13' }, 'in 1 day / 420 mi'],
  [{ lastDoneDate: '2025-05-31' }, '12 days overdue'],
  [{ lastDoneDate: '2025-06-12' }, 'Due today'],
  [{ distanceInterval: 5500 }, '80 mi overdue'],
  [{ distanceInterval: 5580 }, 'Due now'],
  [{ distanceInterval: 5580.3, monthInterval: null }, 'in 1 mi'],
  [{ distanceInterval: null, monthInterval: 36 }, 'in 2.5 years'],
  [{ distanceInterval: null, monthInterval: 53 }, 'in 4 years'],
  [{ isLastDoneUnknown: true }, 'Not sure when last done'],
  [{ distanceInterval: null, monthInterval: null, hourInterval: 15 }, 'Nothing to count yet'],
])('formats the remainder of %j as %j', (job, expected) => {
  expect(createText().formatRemainder(evaluateJob(job))).toBe(expected);
});

it.each([
  [{}, { hourInterval: 15 }, 'Every 6,000 mi or 12 months'],
  [{ displayUnit: 'km' }, {}, 'Every 9,656 km or 12 months'],
  [{ meterType: 'hours' }, { hourInterval: 7.5 }, 'Every 7.5 h or 12 months'],
  [{}, { distanceInterval: null, monthInterval: 1 }, 'Every month'],
  [{}, { distanceInterval: 600, monthInterval: null, isRecurring: false }, 'Once, after 600 mi'],
])('formats the intervals for bike %j and job %j as %j', (bike, job, expected) => {
  expect(createText(bike).formatIntervals(buildJob(job))).toBe(expected);
});

it.each([
  [{}, 'Next at 10,000 mi or Jan 2027'],
  [{ distanceInterval: null }, 'Next in Jan 2027'],
])('formats the due point of %j as %j', (job, expected) => {
  expect(createText().formatNextDue(evaluateJob(job))).toBe(expected);
});

it.each([
  [TODAY, 'any day now'],
  ['2026-06-30', 'around Jun 30'],
  ['2026-10-09', 'around Oct'],
  ['2027-06-01', 'around Jun 2027'],
])('formats a forecast of %s as %j', (date, expected) => {
  expect(createText().formatForecast(date)).toBe(expected);
});
