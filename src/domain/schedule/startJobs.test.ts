import { getBikeDue } from '@/domain/due';
import { buildBike, buildJob, buildOdometerReading, buildReminderPrefs } from '@test/builders';
import { buildStart, findByKey, planFile } from '@test/schedules';

import { startJobs } from './startJobs';

const PLAN = planFile('yamaha-mt-07-2021');

function findDue(key, odometer, startingPoint = 'today' as const) {
  const start = buildStart(odometer);
  const jobs = startJobs(PLAN, start, startingPoint).map((job) => buildJob(job));
  const readings = [buildOdometerReading({ odometer })];
  const { activeJobs } = getBikeDue(
    { bike: buildBike(), jobs, readings, logs: [] },
    buildReminderPrefs(),
    start.today,
  );
  return activeJobs.find((due) => due.job.key === key);
}

test('at 400 mi the first service is 200 mi away', () => {
  expect(findDue('first_service', 400).distance.remaining).toBe(200);
});

test('at exactly 600 mi the first service is due', () => {
  expect(findDue('first_service', 600).status).toBe('overdue');
});

test('at 9,000 mi there is no first service', () => {
  expect(findByKey(startJobs(PLAN, buildStart(9000), 'today'), 'first_service')).toBeUndefined();
});

test('counting from today leaves a whole interval', () => {
  expect(findDue('valve_clearance', 25000).distance.remaining).toBe(26600);
});

test.each([
  ['valve_clearance', 1600],
  ['engine_oil', 3000],
])("following the schedule's points at 25,000 mi puts %s %i mi away", (key, expected) => {
  expect(findDue(key, 25000, 'schedulePoints').distance.remaining).toBe(expected);
});

test('"Not sure" makes a job due soon', () => {
  expect(findDue('valve_clearance', 25000, 'unknown').status).toBe('due_soon');
});

test("the schedule's points follow the total of a replaced odometer", () => {
  const start = buildStart(0, { distance: { dashValue: 5000, total: 15000 } });
  const oilJob = findByKey(startJobs(PLAN, start, 'schedulePoints'), 'engine_oil');
  expect(oilJob.baselineOdometer).toBe(2000);
});

test("the schedule's points apply to engine hours", () => {
  const start = buildStart(0, { distance: null, hours: { dashValue: 40.5, total: 40.5 } });
  const jobs = startJobs(
    planFile('kawasaki-kx450-2024', { meterType: 'hours' }),
    start,
    'schedulePoints',
  );
  expect(findByKey(jobs, 'engine_oil')).toMatchObject({
    baselineEngineHours: 30,
    baselineOdometer: null,
  });
});

test.each([
  [20000, true],
  [60000, false],
])('at %i mi a job listed once at 50,000 mi has active %s', (odometer, active) => {
  const jobs = startJobs(planFile('harley-davidson-softail-2023'), buildStart(odometer), 'today');
  expect(findByKey(jobs, 'fork_service')).toMatchObject({ active, isRecurring: false });
});

test.each([
  ['2026-01-10', true],
  ['2028-01-10', false],
])('on %s a 2025 bike has its first-year brake fluid job: %s', (today, expected) => {
  const start = buildStart(2000, { modelYear: 2025, today });
  const jobs = startJobs(planFile('bmw-r-12-gs-2025'), start, 'today');
  expect(jobs.some((job) => job.key === 'brake_fluid_first')).toBe(expected);
});
