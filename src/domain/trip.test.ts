import { buildBike, buildJob, buildOdometerReading, buildReminderPrefs } from '@test/builders';

import { getBikeDue } from './due';
import { planTrip } from './trip';

function planJobs(jobOverrides, trip) {
  const records = {
    bike: buildBike({ meterType: 'both' }),
    jobs: jobOverrides.map((overrides) => buildJob({ baselineEngineHours: 10, ...overrides })),
    readings: [buildOdometerReading({ odometer: 4200, engineHours: 12 })],
    logs: [],
  };
  const { activeJobs } = getBikeDue(records, buildReminderPrefs(), '2026-06-12');
  return planTrip(
    activeJobs,
    { distance: null, hours: null, returnDate: null, ...trip },
    '2026-06-12',
  );
}

it.each([
  ['distance', { distanceInterval: 1000 }, { distance: 799 }, { distance: 800 }],
  ['hours', { hourInterval: 15 }, { hours: 12.9 }, { hours: 13 }],
  ['time', { monthInterval: 6 }, { returnDate: '2026-07-09' }, { returnDate: '2026-07-10' }],
])('lists a job once the trip reaches its %s limit', (kind, job, shorterTrip, trip) => {
  expect(planJobs([job], shorterTrip).duringTrip).toEqual([]);
  expect(planJobs([job], trip).duringTrip).toMatchObject([{ limit: { kind } }]);
});

it('lists overdue jobs and jobs without a known history before the trip', () => {
  const plan = planJobs([{ distanceInterval: 100 }, { isLastDoneUnknown: true }], { distance: 50 });

  expect(plan.beforeTrip).toHaveLength(2);
  expect(plan.duringTrip).toEqual([]);
});

it('lists an overdue job again when the trip outlasts its interval', () => {
  const plan = planJobs([{ distanceInterval: 100 }], { distance: 350 });

  expect(plan.duringTrip).toMatchObject([{ limit: { remaining: 100 }, occurrenceCount: 3 }]);
});

it('does not repeat an overdue one-time job', () => {
  const plan = planJobs([{ distanceInterval: 100, isRecurring: false }], { distance: 350 });

  expect(plan.duringTrip).toEqual([]);
});

it('counts the occurrences by the limit that repeats most often', () => {
  const job = { distanceInterval: 1000, monthInterval: 1, lastDoneDate: '2026-06-01' };

  const plan = planJobs([job], { distance: 900, returnDate: '2026-09-01' });

  expect(plan.duringTrip).toMatchObject([{ limit: { kind: 'distance' }, occurrenceCount: 3 }]);
});

it('orders jobs by distance into the trip, then by date', () => {
  const jobs = [
    { name: 'by date', monthInterval: 6 },
    { name: 'late', distanceInterval: 2000 },
    { name: 'early', distanceInterval: 900 },
  ];

  const plan = planJobs(jobs, { distance: 2000, returnDate: '2026-07-20' });

  expect(plan.duringTrip.map(({ due }) => due.job.name)).toEqual(['early', 'late', 'by date']);
});

it.each([
  [true, 4],
  [false, 1],
])('counts the occurrences of a job with isRecurring %s as %i', (isRecurring, expected) => {
  const plan = planJobs([{ distanceInterval: 500, isRecurring }], { distance: 1800 });

  expect(plan.duringTrip[0].occurrenceCount).toBe(expected);
});

it.each([
  [{ distance: 100 }, true],
  [{ distance: 100, returnDate: '2026-06-20' }, false],
])('with a distance and time job, hasUncheckedLimits for %j is %s', (trip, expected) => {
  expect(planJobs([{}], trip).hasUncheckedLimits).toBe(expected);
});
