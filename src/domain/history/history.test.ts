import { buildJob, buildOdometerReading, buildServiceLog } from '@test/builders';

import { buildBikeMeters } from '../odometer';
import { getLogTitle, indexJobNames } from './logText';
import { groupByYear, sortNewestFirst } from './order';
import { createHistorySearch, listLoggedJobs } from './search';

const oil = buildJob({ name: 'Engine oil' });
const chain = buildJob({ name: 'Chain slack' });
const jobNames = indexJobNames([oil, chain]);

function listSortedOdometers(logs, readings = []) {
  return sortNewestFirst(logs, buildBikeMeters(readings, logs)).map((log) => log.odometer);
}

describe('sortNewestFirst', () => {
  it('orders by date before odometer', () => {
    const logs = [
      buildServiceLog({ date: '2026-03-01', odometer: 9000 }),
      buildServiceLog({ date: '2026-04-01', odometer: null }),
    ];
    expect(listSortedOdometers(logs)).toEqual([null, 9000]);
  });

  it('orders the logs of one date by odometer when the higher one was entered first', () => {
    const logs = [
      buildServiceLog({ odometer: 9100, createdAt: '2026-01-10T08:00:00Z' }),
      buildServiceLog({ odometer: 9000, createdAt: '2026-01-10T09:00:00Z' }),
    ];
    expect(listSortedOdometers(logs)).toEqual([9100, 9000]);
  });

  it('orders the logs of a replacement date by total distance', () => {
    const replacement = buildOdometerReading({ odometer: 0, odometerOffset: 9000 });
    const logs = [
      buildServiceLog({ odometer: 9000, createdAt: '2026-01-10T08:00:00Z' }),
      buildServiceLog({ odometer: 20, createdAt: '2026-01-10T18:00:00Z' }),
    ];
    expect(listSortedOdometers(logs, [replacement])).toEqual([20, 9000]);
  });
});

it('groups records by year', () => {
  const records = [{ date: '2027-01-01' }, { date: '2026-12-31' }, { date: '2026-01-01' }];
  const actual = groupByYear(records).map(({ year, data }) => [year, data.length]);
  expect(actual).toEqual([
    ['2027', 1],
    ['2026', 2],
  ]);
});

it('titles a log with its jobs and its other work', () => {
  const log = buildServiceLog({ jobIds: [oil.id, 'unknown', chain.id], title: 'New tires' });
  expect(getLogTitle(log, jobNames)).toBe('Engine oil, Chain slack, New tires');
});

describe('createHistorySearch', () => {
  const oilLog = buildServiceLog({ jobIds: [oil.id], shopName: 'Müller Straße', notes: '10W-40' });
  const chainLog = buildServiceLog({ jobIds: [chain.id], placeText: 'Café Łódź', notes: '(oil)' });
  const search = (query, jobId = null) =>
    createHistorySearch(jobNames)([oilLog, chainLog], { query, jobId });

  it.each([
    ['MULLER strasse', [oilLog]],
    ['cafe lodz', [chainLog]],
    ['10w  éngine', [oilLog]],
    ['(oil', [chainLog]],
    [' ', [oilLog, chainLog]],
    ['engine chain', []],
  ])('matches every word of "%s" regardless of case and accents', (query, expected) => {
    expect(search(query)).toEqual(expected);
  });

  it('combines the query with the job filter', () => {
    expect(search('oil', chain.id)).toEqual([chainLog]);
  });
});

it('lists only logged jobs, with their log counts', () => {
  const logs = [buildServiceLog({ jobIds: [chain.id] }), buildServiceLog({ jobIds: [chain.id] })];
  expect(listLoggedJobs([oil, chain], logs)).toEqual([{ job: chain, logCount: 2 }]);
});
