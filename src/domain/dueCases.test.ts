import { buildBike, buildJob, buildOdometerReading, buildServiceLog } from '@test/builders';

import cases from '../../testdata/due-cases.json';
import { getBikeDue } from './due';

function evaluateCase(testCase) {
  const { unit = 'mi', meterType = 'distance', soonDistanceUnit = 'mi' } = testCase;
  const job = buildJob(testCase.job);
  const records = {
    bike: buildBike({ unit, meterType }),
    jobs: [job],
    readings: testCase.readings.map(buildOdometerReading),
    logs: testCase.logs.map(({ includesJob, ...log }) =>
      buildServiceLog({ ...log, jobIds: includesJob ? ['another job', job.id] : ['another job'] }),
    ),
  };
  const { soonDistance, soonDays, currentDate } = testCase;
  const thresholds = { soonDistance, soonDistanceUnit, soonDays };
  const { meters, activeJobs } = getBikeDue(records, thresholds, currentDate);
  const [due] = activeJobs;
  return {
    status: due?.status ?? null,
    nearerLimit: due?.nearerLimit?.kind ?? null,
    totalDistance: meters.distance.total,
    totalHours: meters.hours.total,
    remainingDistance: due?.distance?.remaining ?? null,
    remainingHours: due?.hours?.remaining ?? null,
    dueDate: due?.time?.dueDate ?? null,
    remainingDays: due?.time?.remaining ?? null,
  };
}

describe('a job', () => {
  it.each(cases.map((testCase) => [testCase.name, testCase]))('%s', (_name, testCase) => {
    const expected = { totalHours: null, remainingHours: null, ...testCase.expected };

    expect(evaluateCase(testCase)).toMatchObject(expected);
  });
});
