import {
  buildBike,
  buildJob,
  buildOdometerReading,
  buildReminderPrefs,
  buildServiceLog,
} from '@test/builders';

import { extendVisibleIds, listVisitJobs } from './visitJobs';

const oil = buildJob({ id: 'oil', groupTag: 'oil' });

function listJobs(otherJobs, visitValues = {}, { logs = [], keptJobIds = [] } = {}) {
  const jobs = [oil, ...otherJobs];
  const records = { bike: buildBike(), jobs, readings: [buildOdometerReading()], logs };
  const visit = buildServiceLog({ date: '2026-03-01', jobIds: ['oil'], ...visitValues });
  return listVisitJobs(records, visit, buildReminderPrefs(), keptJobIds);
}

const findJob = (visitJobs, jobId) => visitJobs.find(({ due }) => due.job.id === jobId);

describe('same-visit suggestions', () => {
  it.each([
    ['due soon', {}, { odometer: 9600 }, true],
    ['overdue', {}, { odometer: 10_500 }, true],
    ['within a quarter of its distance', {}, { odometer: 8500 }, true],
    ['just outside a quarter of its distance', {}, { odometer: 8499 }, false],
    ['within a quarter of its time', {}, { date: '2026-10-20' }, true],
    ['of another group', { groupTag: 'brakes' }, { odometer: 9600 }, false],
    ['when nothing is checked', {}, { odometer: 9600, jobIds: [] }, false],
  ])('a job %s', (_, jobValues, visitValues, expected) => {
    const filter = buildJob({ id: 'filter', groupTag: 'oil', ...jobValues });
    expect(findJob(listJobs([filter], visitValues), 'filter').isSuggested).toBe(expected);
  });

  it('does not group jobs that have no tag', () => {
    const jobs = [buildJob({ id: 'first' }), buildJob({ id: 'second' })];
    const actual = listJobs(jobs, { odometer: 9600, jobIds: ['first'] });
    expect(findJob(actual, 'second').isSuggested).toBe(false);
  });

  it('ignores records later than a back-dated visit', () => {
    const logs = [buildServiceLog({ date: '2026-06-01', odometer: 9900 })];
    const filter = buildJob({ id: 'filter', groupTag: 'oil' });
    const actual = listJobs([filter], { odometer: 5000 }, { logs });
    expect(findJob(actual, 'filter').isSuggested).toBe(false);
  });
});

describe('the next due point', () => {
  it('counts from the visit', () => {
    const { nextDue } = findJob(listJobs([], { odometer: 9700 }), 'oil');
    expect([nextDue.distance.dueDashValue, nextDue.time.dueDate]).toEqual([15_700, '2027-03-01']);
  });

  it('counts from a later log of the job', () => {
    const logs = [buildServiceLog({ date: '2026-06-01', odometer: 12_000, jobIds: ['oil'] })];
    const { nextDue } = findJob(listJobs([], { odometer: 7000 }, { logs }), 'oil');
    expect(nextDue.distance.dueDashValue).toBe(18_000);
  });
});

it('lists an inactive job only when the edited log has it', () => {
  const jobs = ['kept', 'other'].map((id) => buildJob({ id, active: false }));
  const actual = listJobs(jobs, {}, { keptJobIds: ['kept'] });
  expect(actual.map(({ due }) => due.job.id)).toEqual(['oil', 'kept']);
});

describe('extendVisibleIds', () => {
  const jobs = [
    buildJob({ id: 'overdue', distanceInterval: 500 }),
    buildJob({ id: 'near', distanceInterval: 5200 }),
    buildJob({ id: 'filter', groupTag: 'oil' }),
    ...['far', 'farther'].map((id) => buildJob({ id, distanceInterval: 20_000 })),
  ];
  const visitJobs = listJobs(jobs, { odometer: 8600 });

  it('starts with the checked, suggested and due jobs', () => {
    expect(extendVisibleIds([], visitJobs, false)).toEqual(['oil', 'filter', 'overdue']);
  });

  it('adds a new suggestion below the visible rows', () => {
    const actual = extendVisibleIds(['overdue', 'near', 'oil'], visitJobs, false);
    expect(actual).toEqual(['overdue', 'near', 'oil', 'filter']);
  });

  it('appends all other jobs when expanded', () => {
    expect(extendVisibleIds([], visitJobs, true).slice(3)).toEqual(['near', 'far', 'farther']);
  });
});
