import { buildJob, buildOdometerReading, buildServiceLog } from '@test/builders';
import { buildImportTarget, buildLongCsv, importCsv, planCsv, readSample } from '@test/importing';

import { createFingerprint } from './fingerprint';
import { listPastImports } from './importChanges';
import { planImport } from './planImport';
import { readTable } from './readTable';

const HEADER = 'Date,Odometer,Work,Cost';

function buildCsv(...lines) {
  return [HEADER, ...lines].join('\n');
}

describe('a second import', () => {
  const [oilRow, washRow] = ['2025-01-05,100,Oil,5', '2025-02-05,200,Wash,6'];

  it('adds only the row that was invalid and has been fixed', async () => {
    const target = await importCsv(buildCsv(oilRow, washRow, '2025-03-05,abc,Tires,7'));

    const { logs } = await importCsv(buildCsv(oilRow, washRow, '2025-03-05,300,Tires,7'), target);

    expect(logs.map((log) => log.title)).toEqual(['Oil', 'Wash', 'Tires']);
  });

  it('adds only the fixed row of a Drivvo visit', async () => {
    const csv = readSample('drivvo.csv');
    const target = await importCsv(csv.replace('"60"', '"sixty"'));

    const { entries } = await planCsv(csv, target);

    expect(entries).toMatchObject([{ content: { title: 'Man-hours', cost: '60' } }]);
  });

  it('keeps two identical rows of the first, and adds only a third', async () => {
    const target = await importCsv(buildCsv(washRow, washRow));

    const { entries } = await planCsv(buildCsv(washRow, washRow, washRow), target);

    expect(target.logs).toHaveLength(2);
    expect(entries).toHaveLength(1);
  });

  it('adds nothing with another unit, currency and job match', async () => {
    const target = { ...(await importCsv(buildCsv(oilRow))), jobs: [buildJob()] };

    const { entries } = await planCsv(buildCsv(oilRow), target, { unit: 'km', currency: 'EUR' });

    expect(entries).toEqual([]);
  });

  it('adds nothing after the rider has edited the log', async () => {
    const target = await importCsv(buildCsv(oilRow));
    const logs = [{ ...target.logs[0], title: 'Oil and more', cost: '9' }];

    expect((await planCsv(buildCsv(oilRow), { ...target, logs })).entries).toEqual([]);
  });

  it('recognizes the fingerprints that earlier versions stored', () => {
    expect(createFingerprint(['2025-01-05', '5', 100, 'oil'])).toBe('gxqapwxhgk');
  });
});

it('skips a service that the rider has already logged by hand', async () => {
  const log = buildServiceLog({ date: '2025-02-05', odometer: 200, title: 'Wash', cost: '6.00' });

  const plan = await planCsv(buildCsv('2025-02-05,200,Wash,6'), buildImportTarget({ logs: [log] }));

  expect(plan.skippedRows).toMatchObject([{ rowNumber: 2, reason: 'duplicate' }]);
});

it.each([
  ['2025', 'heading'],
  [HEADER, 'heading'],
  [',,,1244.55', 'total'],
  ['2025-02-05,200,,', 'noWork'],
  ['2025-02-05,200,Insurance,300', 'notService'],
  ['2025-02-05,200,Fuel,12', 'fuel'],
])('skips the row "%s" as %s', async (line, reason) => {
  const { skippedRows } = await planCsv(buildCsv('2025-01-05,100,Oil,5', line));

  expect(skippedRows).toMatchObject([{ rowNumber: 3, reason }]);
});

describe('unknown headers', () => {
  const csv = 'Päivä,Mittari,Työ\n2025-03-14,900,Pesu';

  it('raise the question of the columns', async () => {
    expect((await planCsv(csv)).settings.question).toBe('columns');
  });

  it("are read with the rider's mapping", async () => {
    const { logs } = await importCsv(csv, undefined, {
      mapping: { date: 0, odometer: 1, work: 2 },
    });

    expect(logs).toMatchObject([{ date: '2025-03-14', odometer: 900, title: 'Pesu' }]);
  });
});

describe('falling odometers', () => {
  const csv = buildCsv('2025-03-05,300,A,', '2025-01-05,100,B,', '2025-02-05,2000,C,');

  it('are found in date order, whatever the order of the rows', async () => {
    expect((await planCsv(csv)).meterDrops).toMatchObject([
      { earlier: { rowNumber: 4, value: 2000 }, later: { rowNumber: 2, value: 300 } },
    ]);
  });

  it("are found between a row and the bike's own reading", async () => {
    const readings = [buildOdometerReading({ date: '2026-01-10', odometer: 90 })];

    const plan = await planCsv(buildCsv('2025-01-05,100,A,'), buildImportTarget({ readings }));

    expect(plan.meterDrops).toMatchObject([{ later: { rowNumber: null, value: 90 } }]);
  });

  it('are not reported across a replacement', async () => {
    const replacement = { date: '2025-03-01', odometer: 0, odometerOffset: 2500 };
    const target = buildImportTarget({ readings: [buildOdometerReading(replacement)] });

    expect((await planCsv(csv, target)).meterDrops).toEqual([]);
  });
});

it('reports progress at least every 250 rows', async () => {
  const onProgress = jest.fn(async () => {});

  await planImport(readTable(Buffer.from(buildLongCsv(1000))), {}, buildImportTarget(), onProgress);

  expect([...new Set(onProgress.mock.calls.flat())]).toEqual([0, 0.25, 0.5, 0.75, 1]);
});

it('lists each past import with the removals that undo it alone', async () => {
  const handEnteredTarget = buildImportTarget({ logs: [buildServiceLog()] });
  const firstTarget = await importCsv(buildCsv('2025-01-05,100,A,'), handEnteredTarget);
  const target = await importCsv(buildCsv('2025-02-05,200,B,'), firstTarget);

  expect(listPastImports(target).map(({ removals }) => removals)).toEqual([
    [{ entity: 'serviceLogs', deletedId: target.logs[1].id }],
    [{ entity: 'serviceLogs', deletedId: target.logs[2].id }],
  ]);
});
