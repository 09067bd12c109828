import {
  buildBike,
  buildOdometerReading,
  buildServiceLog,
  buildStorageSession,
} from '@test/builders';

import { buildBikeMeters } from '../odometer';
import { withMeterValue } from './corrections';
import { findNextIssue } from './meterIssues';
import { listChanges, UNSAVED_TIMESTAMPS } from './meterRecords';
import { applyAnswer, createReadingBeforeEntry, startReview } from './meterReview';
import { withReplacement } from './replacement';

const TODAY = '2026-06-12';
const NOW = new Date('2026-06-12T12:00:00Z');
const reading = buildOdometerReading({ odometer: 9600, engineHours: 40 });

function reviewLog(values, records = {}) {
  const record = buildServiceLog({ ...UNSAVED_TIMESTAMPS, date: TODAY, ...values });
  return startReview(
    { bike: buildBike(), readings: [reading], logs: [], jobs: [], sessions: [], ...records },
    { entity: 'serviceLogs', record },
    TODAY,
  );
}

const getDistance = ({ after }) => buildBikeMeters(after.readings, after.logs).distance;

describe('a lower value', () => {
  it('raises an issue for today', () => {
    expect(findNextIssue(reviewLog({ odometer: 120 }))).toMatchObject({
      kind: 'lower',
      enteredValue: 120,
      lastValue: 9600,
      couldBeEarlierToday: false,
    });
  });

  it('is normal for a past date', () => {
    expect(findNextIssue(reviewLog({ odometer: 7000, date: '2025-06-12' }))).toBeNull();
  });

  it('is not raised by the rounding of a unit conversion', () => {
    const bike = buildBike({ displayUnit: 'km' });
    expect(findNextIssue(reviewLog({ odometer: 9599.9 }, { bike }))).toBeNull();
  });

  it('is not raised again by an edit that keeps the value and date', () => {
    const log = buildServiceLog({ date: TODAY, odometer: 9000 });
    expect(findNextIssue(reviewLog({ ...log, notes: 'Edited' }, { logs: [log] }))).toBeNull();
  });

  it('can belong to a service earlier on the day of the higher reading', () => {
    const review = reviewLog({ odometer: 9550 }, { readings: [{ ...reading, date: TODAY }] });
    expect(findNextIssue(review).couldBeEarlierToday).toBe(true);
  });

  it('lists every reading and log above it, highest first', () => {
    const logs = [9000, 9700, null].map((odometer) => buildServiceLog({ odometer }));
    const { higherEntries } = findNextIssue(reviewLog({ odometer: 9500 }, { logs }));
    expect(higherEntries.map(({ entry }) => entry.record.odometer)).toEqual([9700, 9600]);
  });

  it('is settled by correcting the higher record', () => {
    const review = reviewLog({ odometer: 9500 });
    const [higher] = findNextIssue(review).higherEntries;
    const entry = withMeterValue(higher.entry, 'distance', higher.maximumValue);
    const actual = applyAnswer(review, { kind: 'correct', entry }, NOW);
    expect(findNextIssue(actual)).toBeNull();
    expect(getDistance(actual)).toMatchObject({ total: 9500, offset: 0 });
  });

  it('is settled by deleting the higher record', () => {
    const answer = { kind: 'delete', entryId: reading.id };
    const actual = applyAnswer(reviewLog({ odometer: 9500 }), answer, NOW);
    expect(findNextIssue(actual)).toBeNull();
    expect(listChanges(actual.before, actual.after)).toContainEqual({
      entity: 'odometerReadings',
      deletedId: reading.id,
    });
  });
});

describe('a replacement', () => {
  const replacement = { meter: 'distance', date: TODAY, finalValue: 9650, initialValue: 0 };

  function replace(review) {
    const emptyReading = createReadingBeforeEntry(review, 'replacement-id');
    const answer = { kind: 'replace', reading: withReplacement(emptyReading, replacement) };
    return applyAnswer(review, answer, NOW);
  }

  it('continues the total from the final value of the old meter', () => {
    const actual = replace(reviewLog({ odometer: 120 }));
    expect(findNextIssue(actual)).toBeNull();
    expect(getDistance(actual)).toMatchObject({ total: 9770, dashValue: 120 });
  });

  it('is saved before the entry, and leaves the timestamps to the store', () => {
    const { before, after } = replace(reviewLog({ odometer: 120 }));
    const actual = listChanges(before, after);
    expect(actual.map(({ record }) => [record.odometer, record.createdAt])).toEqual([
      [0, undefined],
      [120, undefined],
    ]);
  });

  it('precedes an edited log of the same date', () => {
    const log = buildServiceLog({ date: TODAY, odometer: 9600 });
    const actual = replace(reviewLog({ ...log, odometer: 120 }, { logs: [log] }));
    expect(getDistance(actual).total).toBe(9770);
  });

  it('leaves the question about the other meter open', () => {
    const bike = buildBike({ meterType: 'both' });
    const actual = replace(reviewLog({ odometer: 120, engineHours: 2.5 }, { bike }));
    expect(findNextIssue(actual)).toMatchObject({ kind: 'lower', meter: 'hours', lastValue: 40 });
  });
});

describe('a jump', () => {
  it.each([
    ['distance', { odometer: 14_600 }, undefined],
    ['distance', { odometer: 14_601 }, 'jump'],
    ['distance', { odometer: 96_000, date: '2026-02-01' }, 'jump'],
    ['hours', { engineHours: 140 }, undefined],
    ['hours', { engineHours: 140.1 }, 'jump'],
  ])('of %s to %j raises %s', (meterType, values, expected) => {
    const review = reviewLog(values, { bike: buildBike({ meterType }) });
    expect(findNextIssue(review)?.kind).toBe(expected);
  });

  it('is asked about once', () => {
    const review = reviewLog({ odometer: 20_000 });
    const answer = { kind: 'accept', issueId: findNextIssue(review).id };
    expect(findNextIssue(applyAnswer(review, answer, NOW))).toBeNull();
  });

  it('is not raised by lowering an accepted value', () => {
    const log = buildServiceLog({ date: TODAY, odometer: 20_000 });
    expect(findNextIssue(reviewLog({ ...log, odometer: 19_000 }, { logs: [log] }))).toBeNull();
  });
});

describe('during storage', () => {
  const sessions = ['2026-03-01T12:00:00Z', '2026-03-02T12:00:00Z'].map((startedAt) =>
    buildStorageSession({ startedAt }),
  );

  it.each([
    [{ odometer: 9601 }, 'storage'],
    [{ odometer: 9600 }, undefined],
    [{ odometer: 9700, date: '2026-02-01' }, undefined],
  ])('the entry %j raises %s', (values, expected) => {
    expect(findNextIssue(reviewLog(values, { sessions }))?.kind).toBe(expected);
  });

  it('going back on the road closes every open period', () => {
    const review = reviewLog({ odometer: 9700 }, { sessions });
    const actual = applyAnswer(review, { kind: 'endStorage' }, NOW);
    expect(findNextIssue(actual)).toBeNull();
    expect(actual.after.sessions.map(({ endedAt }) => endedAt)).toEqual([
      '2026-06-12T12:00:00.000Z',
      '2026-06-12T12:00:00.000Z',
    ]);
  });
});
