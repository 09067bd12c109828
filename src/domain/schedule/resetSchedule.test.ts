import { buildJob } from '@test/builders';
import { buildStart, findByKey, planFile } from '@test/schedules';

import { resetSchedule } from './resetSchedule';
import { startJobs } from './startJobs';

const GENERAL_PLAN = planFile(null);
const MANUAL_PLAN = planFile('yamaha-mt-07-2021');

function resetToManual(jobs) {
  return resetSchedule(jobs, GENERAL_PLAN, startJobs(MANUAL_PLAN, buildStart(9000), 'today'));
}

test('a matching job gets the new intervals and keeps its id, baseline and last done', () => {
  const job = buildJob({ key: 'engine_oil', active: false, lastDoneOdometer: 3500 });
  expect(resetToManual([job]).updatedJobs).toEqual([
    { ...job, active: true, distanceInterval: 4000, monthInterval: 6, groupTag: 'service' },
  ]);
});

test('a missing job is added and counts from today', () => {
  const { addedJobs } = resetToManual([buildJob({ key: 'engine_oil' })]);
  expect(findByKey(addedJobs, 'engine_oil')).toBeUndefined();
  expect(findByKey(addedJobs, 'valve_clearance').baselineOdometer).toBe(9000);
});

test('a job that the schedule lacks is switched off', () => {
  const job = buildJob({ key: 'fork_oil' });
  expect(resetToManual([job]).deactivatedJobs).toEqual([{ ...job, active: false }]);
});

test('a custom job is left alone', () => {
  const reset = resetToManual([buildJob({ custom: true })]);
  expect([...reset.updatedJobs, ...reset.deactivatedJobs]).toEqual([]);
});

test("the rider's lines of a note stay and the old schedule's go", () => {
  const job = buildJob({ key: 'general_service', note: 'generalInspectionNote\nAxle: 105 Nm' });
  const expectedNote = `Axle: 105 Nm\n${findByKey(MANUAL_PLAN, 'general_service').note}`;
  expect(resetToManual([job]).updatedJobs[0].note).toBe(expectedNote);
});

test('resetting an unchanged schedule changes nothing', () => {
  const proposedJobs = startJobs(MANUAL_PLAN, buildStart(400), 'today');
  const jobs = proposedJobs.map((job) => buildJob(job));
  expect(resetSchedule(jobs, MANUAL_PLAN, proposedJobs)).toEqual({
    updatedJobs: jobs,
    addedJobs: [],
    deactivatedJobs: [],
  });
});
