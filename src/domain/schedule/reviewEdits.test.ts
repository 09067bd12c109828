import { buildStart, planFile } from '@test/schedules';

import { addJobEdit, applyJobEdits, keepLastDoneEdits } from './reviewEdits';
import { startJobs } from './startJobs';

const startGeneralJobs = (startingPoint) =>
  startJobs(planFile(null), buildStart(9000), startingPoint);

test('a job whose interval was edited still follows a later starting point', () => {
  const [job] = startGeneralJobs('today');
  const edits = addJobEdit({}, job, { distanceInterval: 2000, isLastDoneUnknown: false });

  const [actual] = applyJobEdits(startGeneralJobs('unknown'), edits);

  expect(actual).toMatchObject({ distanceInterval: 2000, isLastDoneUnknown: true });
});

test('another schedule keeps last done and drops edited intervals and switches', () => {
  const edits = { engine_oil: { active: false, distanceInterval: 2000, lastDoneOdometer: 8000 } };

  expect(keepLastDoneEdits(edits)).toEqual({ engine_oil: { lastDoneOdometer: 8000 } });
});
