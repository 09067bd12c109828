import Papa from 'papaparse';

import { buildBike } from '@test/builders';
import { buildImportTarget, importCsv, planCsv, readSample } from '@test/importing';

import { readTable } from './readTable';

/** Each service is [date, odometer in the file's unit, cost]. */
const SAMPLES = [
  {
    fileName: 'lubelogger-us.csv',
    format: 'lubeLogger',
    services: [
      ['2025-03-14', 4010, '64.5'],
      ['2025-09-27', 16020, '1180'],
      ['2024-05-02', null, '0'],
    ],
  },
  {
    fileName: 'lubelogger-de.csv',
    format: 'lubeLogger',
    currency: 'EUR',
    services: [
      ['2025-03-14', 10120, '72.69'],
      ['2025-09-27', 20400, '1234.5'],
    ],
  },
  {
    fileName: 'fuelly.csv',
    format: 'fuelly',
    services: [
      ['2025-08-09', 31240, '310'],
      ['2025-04-12', 28015, '48'],
    ],
  },
  {
    fileName: 'fuelio.csv',
    format: 'fuelio',
    unit: 'km',
    services: [
      ['2025-06-10', 15000, '85.5'],
      ['2025-02-03', null, '59'],
    ],
  },
  {
    fileName: 'drivvo.csv',
    format: 'drivvo',
    unit: 'km',
    services: [
      ['2025-05-17', 10050, '113.5'],
      ['2024-11-02', null, '95'],
    ],
  },
  {
    fileName: 'acar.csv',
    format: 'aCar',
    corrections: { vehicle: 'Cruiser' },
    services: [['2025-04-05', 21300, '71']],
  },
  {
    fileName: 'spreadsheet-semicolon.csv',
    format: 'spreadsheet',
    unit: 'km',
    services: [
      ['2025-04-03', 12400, '55.55'],
      ['2025-08-21', 15900, '1189'],
    ],
  },
  {
    fileName: 'spreadsheet-ambiguous.csv',
    format: 'spreadsheet',
    corrections: { dateOrder: 'monthFirst' },
    services: [
      ['2025-03-04', 12400, '55'],
      ['2025-05-06', 14000, null],
    ],
  },
];

/** Saves the sample again, as a spreadsheet would, after `editRows`. */
function rewriteCsv(csv, config, editRows = (rows) => rows) {
  const delimiter = csv.includes(';;;') ? ';' : ',';
  const { data } = Papa.parse(csv.replace('" 2,', ' 2",'), { delimiter });
  return Papa.unparse(editRows(data), config);
}

const VARIANTS = {
  'as exported': (csv) => csv,
  'with semicolons': (csv) => rewriteCsv(csv, { delimiter: ';' }),
  'with tabs': (csv) => rewriteCsv(csv, { delimiter: '\t' }),
  'with a space before each quoted cell': (csv) =>
    rewriteCsv(csv, { delimiter: ', ', quotes: true }),
  'with CR line ends': (csv) => csv.replace(/\r?\n/g, '\r'),
  'with mixed line ends': (csv) => csv.replace(/\r/g, '').replace('\n', '\r\n'),
  'in upper case': (csv) => csv.toUpperCase(),
  'in lower case': (csv) => csv.toLowerCase(),
  'with title rows': (csv) =>
    rewriteCsv(csv, {}, (rows) => [['My bike'], ['Exported', '2026-01-05'], [], ...rows]),
  'with empty rows': (csv) => rewriteCsv(csv, {}, (rows) => rows.flatMap((row) => [row, ['', '']])),
  'with a trailing separator': (csv) =>
    rewriteCsv(csv, {}, (rows) => rows.map((row) => [...row, ''])),
  'with a total row': (csv) => rewriteCsv(csv, {}, (rows) => [...rows, ['Total', '', '358']]),
  'with reversed columns': (csv) => rewriteCsv(csv, {}, (rows) => rows.map((row) => row.reverse())),
};

describe.each(SAMPLES)('$fileName', (sample) => {
  const { fileName, format, unit = 'mi', currency = 'USD', corrections, services } = sample;
  const target = buildImportTarget({ bike: buildBike({ unit, displayUnit: 'mi' }) });

  it(`is recognized as ${format}`, () => {
    expect(readTable(Buffer.from(readSample(fileName)))).toMatchObject({ format });
  });

  it.each(Object.entries(VARIANTS))('gives its services %s', async (_name, createVariant) => {
    const plan = await planCsv(createVariant(readSample(fileName)), target, corrections);

    expect(plan.invalidRows).toEqual([]);
    expect(plan.entries.map(({ content }) => content)).toMatchObject(
      services.map(([date, odometer, cost]) => ({ date, odometer, cost, currency })),
    );
  });

  it('adds nothing when imported twice', async () => {
    const firstResult = await importCsv(readSample(fileName), target, corrections);

    const plan = await planCsv(readSample(fileName), firstResult, corrections);

    expect(firstResult.logs).toHaveLength(services.length);
    expect(plan.entries).toEqual([]);
  });

  it('has private notes', async () => {
    const { logs } = await importCsv(readSample(fileName), target, corrections);

    expect(logs.map((log) => log.privateNotes)).toEqual(services.map(() => true));
  });
});

it.each([
  ['fuelly.csv', { 4: 'notService' }],
  ['fuelio.csv', { 6: 'fuel', 16: 'notService', 17: 'template' }],
  ['drivvo.csv', { 3: 'fuel', 7: 'notService' }],
  ['acar.csv', { 8: 'otherVehicle' }],
  ['spreadsheet-semicolon.csv', { 7: 'total' }],
])('%s gives the reason for each skipped row', async (fileName, expected) => {
  const corrections = fileName === 'acar.csv' ? { vehicle: 'Cruiser' } : {};

  const { skippedRows } = await planCsv(readSample(fileName), undefined, corrections);

  expect(Object.fromEntries(skippedRows.map((row) => [row.rowNumber, row.reason]))).toEqual(
    expected,
  );
});

it.each([
  ['acar.csv', 'vehicle'],
  ['spreadsheet-ambiguous.csv', 'dateOrder'],
])('%s adds nothing until the %s question is answered', async (fileName, question) => {
  expect(await planCsv(readSample(fileName))).toMatchObject({
    settings: { question },
    entries: [],
  });
});

it('reads a localized Drivvo file by position, with the notes at index 7', async () => {
  const { logs } = await importCsv(`##Service
Przebieg (km),Termin,Koszt,Rodzaj,Miejsce,Kierowca,Płatność,Uwagi
900,2025-05-17 11:20:05,42.5,Opony,Warsztat,Jan,Karta,Nowe`);

  expect(logs).toMatchObject([{ title: 'Opony', placeText: 'Warsztat', notes: 'Nowe' }]);
});

it('finds the header of a section below a title row', async () => {
  const csv = readSample('fuelio.csv').replace('"## Costs"\n', '"## Costs"\nMy costs\n');

  expect((await importCsv(csv)).logs).toHaveLength(2);
});
