import { buildBike, buildJob, buildOdometerReading, buildServiceLog } from '@test/builders';

import { deleteEntry, putEntry, withMeterValue } from './corrections';

const reading = buildOdometerReading({ odometer: 96_000, engineHours: 400 });
const entry = { entity: 'odometerReadings', record: reading };

function buildRecords(jobValues, records = {}) {
  const jobs = [buildJob({ baselineOdometer: 96_000, baselineEngineHours: 400, ...jobValues })];
  return { bike: buildBike(), readings: [reading], logs: [], jobs, sessions: [], ...records };
}

function correctOdometer(records, odometer) {
  return putEntry(records, withMeterValue(entry, 'distance', odometer)).jobs[0];
}

describe('a correction', () => {
  it('moves a baseline that was taken from the reading, for that meter alone', () => {
    expect(correctOdometer(buildRecords({}), 9600)).toMatchObject({
      baselineOdometer: 9600,
      baselineEngineHours: 400,
    });
  });

  it('moves an hour baseline', () => {
    const { jobs } = putEntry(buildRecords({}), withMeterValue(entry, 'hours', 40));
    expect(jobs[0].baselineEngineHours).toBe(40);
  });

  it('keeps a baseline that another record confirms', () => {
    const logs = [buildServiceLog({ odometer: 96_000 })];
    expect(correctOdometer(buildRecords({}, { logs }), 96_050).baselineOdometer).toBe(96_000);
  });

  it('keeps a baseline from before the reading', () => {
    const records = buildRecords({ baselineDate: '2025-01-01' });
    expect(correctOdometer(records, 9600)).toBe(records.jobs[0]);
  });

  it("moves a schedule's own odometer point back to the last one that the bike passed", () => {
    const records = buildRecords({ baselineOdometer: 91_000, distanceInterval: 7000 });
    expect(correctOdometer(records, 9600).baselineOdometer).toBe(7000);
  });

  it('keeps a first service counting from 0', () => {
    const readings = [{ ...reading, odometer: 0 }];
    const records = buildRecords({ baselineOdometer: 0, isRecurring: false }, { readings });
    expect(correctOdometer(records, 12).baselineOdometer).toBe(0);
  });

  it('keeps the final value of a replaced meter', () => {
    const record = buildOdometerReading({ odometer: 500, odometerOffset: 9100 });
    const actual = withMeterValue({ ...entry, record }, 'distance', 50).record;
    expect(actual).toMatchObject({ odometer: 50, odometerOffset: 9550 });
  });
});

describe('a deletion', () => {
  it.each([
    ['the previous record', '2026-01-01', 9000],
    ['the next record when there is no previous one', '2026-02-01', 9700],
  ])('moves the baseline to %s', (_, date, odometer) => {
    const logs = [
      buildServiceLog({ date, odometer }),
      buildServiceLog({ date: '2026-03-01', odometer: 9900 }),
    ];
    const { jobs } = deleteEntry(buildRecords({}, { logs }), reading.id);
    expect(jobs[0].baselineOdometer).toBe(odometer);
  });

  it('clears the baseline when no record remains', () => {
    expect(deleteEntry(buildRecords({}), reading.id).jobs[0].baselineOdometer).toBeNull();
  });
});
