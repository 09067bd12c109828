import * as fc from 'fast-check';

import {
  buildBike,
  buildJob,
  buildOdometerReading,
  buildReminderPrefs,
  buildServiceLog,
} from '@test/builders';

import { addCalendarDays } from './dates';
import { getBikeDue } from './due';
import { STATUS_RANKS } from './dueLimits';

const TODAY = '2026-06-12';
const PROPERTY_OPTIONS = { seed: 7, numRuns: 200 };

function evaluateBike(records, today = TODAY) {
  const defaults = { bike: buildBike(), readings: [buildOdometerReading()], logs: [] };
  return getBikeDue({ ...defaults, ...records }, buildReminderPrefs(), today);
}

function evaluateJob(job, records = {}, today = TODAY) {
  return evaluateBike({ jobs: [job], ...records }, today).activeJobs[0];
}

describe('getBikeDue', () => {
  const jobs = [
    buildJob({ name: 'far', distanceInterval: 9000, monthInterval: null }),
    buildJob({ name: 'soon by time', distanceInterval: null, monthInterval: 6 }),
    buildJob({ name: 'soon by distance', baselineOdometer: 0, distanceInterval: 4100 }),
    buildJob({ name: 'overdue', lastDoneDate: '2025-01-01' }),
    buildJob({ name: 'deactivated', lastDoneDate: '2025-01-01', active: false }),
  ];

  it('sorts by status, then by the remainder relative to its threshold', () => {
    const actual = evaluateBike({ jobs }).activeJobs.map((due) => due.job.name);

    expect(actual).toEqual(['overdue', 'soon by distance', 'soon by time', 'far']);
  });

  it('counts only active jobs', () => {
    expect(evaluateBike({ jobs }).counts).toEqual({ overdue: 1, due_soon: 2, ok: 1 });
  });

  it('reports the used part of each interval', () => {
    const due = evaluateJob(buildJob(), { readings: [buildOdometerReading({ odometer: 5500 })] });

    expect(due.distance.progress).toBe(0.25);
    expect(due.time.progress).toBeCloseTo(153 / 365);
  });

  it('has no record while a job counts from its baseline', () => {
    expect(evaluateJob(buildJob()).hasRecord).toBe(false);
  });

  it('gives the due point on the current odometer after a replacement', () => {
    const replacement = buildOdometerReading({ date: TODAY, odometer: 0, odometerOffset: 9000 });

    const due = evaluateJob(buildJob(), { readings: [replacement] });

    expect(due.distance).toMatchObject({ dueTotal: 10_000, dueDashValue: 1000 });
  });

  it.each([
    [[4000, 9700], 15_700],
    [[4000, 9200], 15_200],
    [[4000], 10_000],
  ])('is due one interval after the highest of the logs %j', (odometers, expected) => {
    const job = buildJob();
    const logs = odometers.map((odometer) => buildServiceLog({ odometer, jobIds: [job.id] }));

    expect(evaluateJob(job, { logs }).distance.dueTotal).toBe(expected);
  });
});

describe('for any job and history', () => {
  const odometers = fc.integer({ min: 0, max: 60_000 });
  const pastDates = fc.integer({ min: -900, max: 0 }).map((days) => addCalendarDays(TODAY, days));
  const jobs = fc
    .record({
      id: fc.constant('job'),
      distanceInterval: fc.integer({ min: 1, max: 20_000 }),
      monthInterval: fc.integer({ min: 1, max: 36 }),
      baselineDate: pastDates,
      isLastDoneUnknown: fc.boolean(),
    })
    .map(buildJob);
  const histories = fc.array(
    fc
      .record({ date: pastDates, odometer: odometers, jobIds: fc.constantFrom([], ['job']) })
      .map(buildServiceLog),
    { maxLength: 6 },
  );

  function assertProperty(...parameters) {
    fc.assert(fc.property(...parameters), PROPERTY_OPTIONS);
  }

  it('does not depend on the order of the logs', () => {
    assertProperty(jobs, histories, (job, logs) => {
      expect(evaluateJob(job, { logs: [...logs].reverse() })).toEqual(evaluateJob(job, { logs }));
    });
  });

  it('is ok right after a log', () => {
    assertProperty(jobs, histories, (job, logs) => {
      const log = buildServiceLog({ date: TODAY, odometer: 60_000, jobIds: [job.id] });

      expect(evaluateJob(job, { logs: [...logs, log] }).status).toBe('ok');
    });
  });

  it('never improves with time or distance', () => {
    assertProperty(jobs, histories, odometers, fc.nat(400), (job, logs, odometer, dayCount) => {
      const laterDate = addCalendarDays(TODAY, dayCount);
      const laterLogs = [...logs, buildServiceLog({ date: laterDate, odometer })];

      expect(
        STATUS_RANKS[evaluateJob(job, { logs: laterLogs }, laterDate).status],
      ).toBeLessThanOrEqual(STATUS_RANKS[evaluateJob(job, { logs }).status]);
    });
  });

  it('keeps its remainder when the odometer is replaced', () => {
    assertProperty(jobs, histories, odometers, (job, logs, initialValue) => {
      const { meters, activeJobs } = evaluateBike({ jobs: [job], logs });
      const replacement = buildOdometerReading({
        date: addCalendarDays(TODAY, 1),
        odometer: initialValue,
        odometerOffset: meters.distance.total - initialValue,
      });

      const actual = evaluateJob(job, { logs, readings: [buildOdometerReading(), replacement] });

      expect(actual.distance.remaining).toBe(activeJobs[0].distance.remaining);
    });
  });

  it('turns due soon by time on dueSoonDate', () => {
    assertProperty(jobs, (job) => {
      const { dueSoonDate } = evaluateJob(job).time;

      expect(evaluateJob(job, {}, addCalendarDays(dueSoonDate, -1)).time.status).toBe('ok');
      expect(evaluateJob(job, {}, dueSoonDate).time.status).toBe('due_soon');
    });
  });
});
