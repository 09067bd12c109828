import { buildJob } from '@test/builders';
import { planFile } from '@test/schedules';

import { relabelJobs } from './relabelJobs';

function relabelToKilometers(job) {
  const fileName = 'yamaha-mt-07-2021';
  return relabelJobs([job], planFile(fileName), planFile(fileName, { unit: 'km' }), 23000);
}

test("an unchanged interval becomes the manual's figure for the new unit", () => {
  const job = buildJob({ key: 'engine_oil', distanceInterval: 4000, baselineOdometer: 23000 });
  expect(relabelToKilometers(job)).toEqual([{ ...job, distanceInterval: 6000 }]);
});

test('a baseline on a schedule point moves to the point of the new interval', () => {
  const job = buildJob({ key: 'engine_oil', distanceInterval: 4000, baselineOdometer: 20000 });
  expect(relabelToKilometers(job)[0].baselineOdometer).toBe(18000);
});

test.each([
  ['an edited', { key: 'engine_oil', distanceInterval: 5000 }],
  ['a custom', { key: null, custom: true, distanceInterval: 4000 }],
])('%s interval keeps its number', (_description, overrides) => {
  expect(relabelToKilometers(buildJob(overrides))).toEqual([]);
});
