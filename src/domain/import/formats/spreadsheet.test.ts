import { buildJob } from '@test/builders';
import { buildImportTarget, importCsv, planCsv } from '@test/importing';

async function readLogs(lines, target?) {
  return (await importCsv(lines.join('\n'), target)).logs;
}

describe('a longer header', () => {
  it('is mapped by one of its words', async () => {
    const logs = await readLogs([
      'Date,Odo Reading,Maintenance Performed,Service Cost,Performed By,My Notes',
      '2025-03-14,8120,Wash,12,Me,Rainy',
    ]);

    expect(logs).toMatchObject([
      { odometer: 8120, title: 'Wash', cost: '12', placeText: 'Me', notes: 'Rainy' },
    ]);
  });

  it.each(['Next Service Miles', 'Miles Since Last', 'Trip km', 'Cost per Mile'])(
    'is left out when it is %s',
    async (header) => {
      const logs = await readLogs([`Date,Work,${header}`, '2025-03-14,Wash,3000']);

      expect(logs).toMatchObject([{ odometer: null, cost: null }]);
    },
  );
});

describe('parts and labor', () => {
  it('are added when the file has no total', async () => {
    const logs = await readLogs([
      'Date,Work,Parts Cost,Labor Cost',
      '2025-03-14,Tires,$45.10,$30.20',
      '2025-03-15,Wash,,$8',
      '2025-03-16,Check,,',
    ]);

    expect(logs.map((log) => log.cost)).toEqual(['75.3', '8', null]);
  });

  it.each(['Total', 'Invoice Total'])('are not added to the column %s', async (header) => {
    const logs = await readLogs([`Date,Work,Parts,Labor,${header}`, '2025-03-14,Tires,45,30,80']);

    expect(logs).toMatchObject([{ cost: '80' }]);
  });

  it('are not added when the parts column names the parts', async () => {
    const logs = await readLogs(['Date,Work,Parts,Labor', '2025-03-14,Tires,Road 6 front,30']);

    expect(logs).toMatchObject([{ title: 'Tires', cost: null }]);
  });
});

describe('a service type beside a description', () => {
  const header = 'Date,Service Type,Description';

  it('is the work when it names work', async () => {
    const logs = await readLogs([header, '2025-03-14,Oil change,Motul 7100']);

    expect(logs).toMatchObject([{ title: 'Oil change', notes: 'Motul 7100' }]);
  });

  it('is left out when it is a category', async () => {
    const logs = await readLogs([header, '2025-03-14,Maintenance,Oil change']);

    expect(logs).toMatchObject([{ title: 'Oil change', notes: '' }]);
  });
});

describe('columns of check marks', () => {
  const lines = ['Date,Miles,Oil,Annual service', '2025-03-14,8120,X,', '2025-06-02,9845,no,✓'];

  it('give the work of each row', async () => {
    const oil = buildJob({ name: 'Engine oil' });

    const logs = await readLogs(lines, buildImportTarget({ jobs: [oil] }));

    expect(logs).toMatchObject([
      { jobIds: [oil.id], title: '' },
      { jobIds: [], title: 'Annual service' },
    ]);
  });

  it('add nothing on a second import', async () => {
    const csv = lines.join('\n');

    expect((await planCsv(csv, await importCsv(csv))).entries).toEqual([]);
  });

  it('are left out when a column describes the work', async () => {
    const logs = await readLogs(['Date,Work,Receipt', '2025-03-14,Wash,yes']);

    expect(logs).toMatchObject([{ title: 'Wash' }]);
  });
});

it.each(['~9800', '≈ 9,800 mi'])('reads the estimate %s as its number', async (odometer) => {
  const logs = await readLogs(['Date,Miles,Work', `2025-03-14,"${odometer}",Wash`]);

  expect(logs).toMatchObject([{ odometer: 9800 }]);
});

it.each(['Oil change w/ filter', 'Oil change with filter', 'Ölwechsel mit Filter'])(
  'matches both jobs of %s',
  async (work) => {
    const jobs = ['Engine oil', 'Oil filter'].map((name) => buildJob({ name }));

    const logs = await readLogs(['Date,Work', `2025-03-14,${work}`], buildImportTarget({ jobs }));

    expect(logs[0].jobIds).toEqual(jobs.map((job) => job.id));
  },
);
