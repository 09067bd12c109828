import * as fc from 'fast-check';
import Papa from 'papaparse';

import {
  buildBike,
  buildJob,
  buildOdometerReading,
  buildRepairItem,
  buildServiceLog,
  buildShop,
} from '@test/builders';
import { buildImportTarget, importCsv, planCsv } from '@test/importing';

import { buildHistoryCsv, hasPrivateNotes } from './buildHistoryCsv';

function exportCsv(source, includesPrivateNotes = true) {
  return buildHistoryCsv(buildImportTarget(source), { includesPrivateNotes });
}

function exportRows(source, includesPrivateNotes = true) {
  const csv = exportCsv(source, includesPrivateNotes);
  return Papa.parse(csv, { header: true, skipEmptyLines: true }).data;
}

/** Drops what an import replaces, and orders the records by their content. */
function getContents(records) {
  const replacedFields = ['id', 'bikeId', 'updatedAt', 'importId', 'importFingerprint', 'logId'];
  return records
    .map((record) => Object.entries(record).filter(([field]) => !replacedFields.includes(field)))
    .map((entries) => JSON.stringify(entries.sort()))
    .sort();
}

describe('the file', () => {
  it('starts with a byte order mark', () => {
    expect(exportCsv({})).toMatch(/^\uFEFFType,Date,/);
  });

  it('has the date as logged, with no time zone', () => {
    expect(exportRows({ logs: [buildServiceLog({ date: '2026-09-08' })] })[0].Date).toBe(
      '2026-09-08',
    );
  });

  it.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', ' =1', '=A1\nB'])(
    'keeps %j as text',
    (title) => {
      expect(exportRows({ logs: [buildServiceLog({ title })] })[0].Title).toBe(`'${title}`);
    },
  );

  it('has distances as the rider typed them in the display unit', () => {
    const bike = buildBike({ unit: 'mi', displayUnit: 'km' });

    const [row] = exportRows({ bike, logs: [buildServiceLog({ odometer: 6214.333 })] });

    expect(row).toMatchObject({ Odometer: '10001', Unit: 'km' });
  });

  it('has no hour columns for a bike without an hour meter', () => {
    expect(exportCsv({ logs: [buildServiceLog()] })).not.toMatch(/hour/i);
  });
});

describe('private notes', () => {
  const history = {
    readings: [],
    logs: [
      buildServiceLog({ notes: 'Private', privateNotes: true }),
      buildServiceLog({ notes: 'Shared', privateNotes: false }),
    ],
    repairs: [buildRepairItem({ notes: 'Haggle' })],
  };

  it('are left out unless chosen, and so are repair notes', () => {
    expect(exportRows(history, false).map((row) => row.Notes)).toEqual(['', 'Shared', '']);
  });

  it('are not reported for a history with only shared notes', () => {
    expect(hasPrivateNotes({ ...history, logs: history.logs.slice(1), repairs: [] })).toBe(false);
  });
});

describe('export, then import', () => {
  const bike = buildBike({ meterType: 'both' });
  const jobs = ['Engine oil', '=Chain; "wet" lube', 'Fork, left'].map((name) => buildJob({ name }));
  const shops = [buildShop({ name: 'Hill Street' })];
  const emptyTarget = buildImportTarget({ bike, jobs, shops });
  const log = buildServiceLog({
    jobIds: [jobs[0].id],
    shopId: shops[0].id,
    shopName: 'Hill Street',
    notes: 'Comma, "quote"\nand a line break',
  });
  const history = {
    logs: [log],
    readings: [buildOdometerReading({ odometer: 10, odometerOffset: 3990 })],
    repairs: [buildRepairItem({ status: 'done', completedDate: '2026-01-10', logId: log.id })],
  };

  it('gives the same log when its note has a comma, a quote and a line break', async () => {
    const { logs } = await importCsv(exportCsv({ ...emptyTarget, ...history }), emptyTarget);

    expect(getContents(logs)).toEqual(getContents([log]));
  });

  it('links a repair to the new id of its log', async () => {
    const { logs, repairs } = await importCsv(
      exportCsv({ ...emptyTarget, ...history }),
      emptyTarget,
    );

    expect(repairs[0].logId).toBe(logs[0].id);
  });

  it('keeps the name of a job that the new bike lacks as the title', async () => {
    const { logs } = await importCsv(exportCsv({ ...emptyTarget, ...history }));

    expect(logs).toMatchObject([{ jobIds: [], title: 'Engine oil' }]);
  });

  it('splits the name of a job that the new bike has as two jobs', async () => {
    const sourceJob = buildJob({ name: 'Engine oil and filter' });
    const csv = exportCsv({ jobs: [sourceJob], logs: [{ ...log, jobIds: [sourceJob.id] }] });
    const targetJobs = ['Engine oil', 'Oil filter'].map((name) => buildJob({ name }));

    const { logs } = await importCsv(csv, buildImportTarget({ jobs: targetJobs }));

    expect(logs).toMatchObject([{ jobIds: targetJobs.map((job) => job.id), title: '' }]);
  });

  it('adds nothing on its return from a bike that lacks the job', async () => {
    const source = { ...emptyTarget, ...history };
    const otherBike = await importCsv(exportCsv(source), buildImportTarget({ bike }));

    expect((await planCsv(exportCsv(otherBike), source)).entries).toEqual([]);
  });

  it('adds nothing to the same bike, even after edits and without private notes', async () => {
    const csv = exportCsv({ ...emptyTarget, ...history }, false);
    const editedTarget = { ...emptyTarget, ...history, logs: [{ ...log, cost: '9' }] };

    expect((await planCsv(csv, editedTarget)).entries).toEqual([]);
  });

  it('adds nothing the second time to another bike', async () => {
    const csv = exportCsv({ ...emptyTarget, ...history });

    expect((await planCsv(csv, await importCsv(csv, emptyTarget))).entries).toEqual([]);
  });

  it('gives the same history for any records', async () => {
    const fragments = [...`=+-@'",;|\n\t aé1😀`, '<script>', '## Log', 'Metadata', 'Total'];
    const text = fc.string({ unit: fc.constantFrom(...fragments) }).map((value) => value.trim());
    const date = fc.constantFrom('1999-12-31', '2024-02-29', '2025-03-04');
    const amount = fc.option(fc.nat(9_999_999).map((value) => String(value / 1000)));
    const distance = fc.nat(2_000_000_000).map((value) => value / 1000);
    const hours = fc.option(fc.nat(1_000_000).map((value) => value / 10));
    const currency = fc.constantFrom('USD', 'EUR', 'KWD');
    const anyLog = fc.record({
      date,
      odometer: fc.option(distance),
      engineHours: hours,
      jobIds: fc.subarray(jobs.map((job) => job.id)),
      title: text,
      cost: amount,
      currency,
      shopName: text,
      placeText: text,
      notes: text,
      privateNotes: fc.boolean(),
    });
    const anyReading = fc.record({
      date,
      odometer: fc.integer({ min: 50, max: 99_999 }),
      odometerOffset: fc.constantFrom(0, -50, 12_345.678),
      engineHours: fc.constant(1.5),
      engineHoursOffset: fc.constantFrom(0, 80.2),
    });
    const anyRepair = fc.record({
      kind: fc.constantFrom('repair', 'upgrade'),
      title: text.filter(Boolean),
      status: fc.constantFrom('planned', 'estimated', 'done', 'cancelled'),
      estimate: amount,
      actualCost: amount,
      currency,
      links: fc.subarray(['https://a.example/?q=1,2;3', 'http://b.example/"x"']),
      notes: text,
      completedDate: fc.option(date),
    });
    const anyHistory = fc.record({
      logs: fc.array(anyLog.map(buildServiceLog), { minLength: 1 }),
      readings: fc.array(anyReading.map(buildOdometerReading)),
      repairs: fc.array(anyRepair.map(buildRepairItem)),
    });

    await fc.assert(
      fc.asyncProperty(anyHistory, async (expected) => {
        const actual = await importCsv(exportCsv({ ...emptyTarget, ...expected }), emptyTarget);

        for (const name of ['logs', 'readings', 'repairs']) {
          expect(getContents(actual[name])).toEqual(getContents(expected[name]));
        }
      }),
      { seed: 1, numRuns: 100 },
    );
  });
});
