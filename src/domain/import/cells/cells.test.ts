import { buildBike, buildShop } from '@test/builders';
import { buildImportTarget, importCsv, planCsv } from '@test/importing';

const HEADERS = ['Date', 'Odometer', 'Work', 'Cost'];

/** Builds a file with one row per object. Omitted cells get valid values. */
function buildCsv(...rows) {
  const lines = rows.map((cells) => {
    const row = { Date: '2025-03-14', Odometer: '100', Work: 'Wash', Cost: '', ...cells };
    return HEADERS.map((header) => `"${row[header]}"`).join(',');
  });
  return [HEADERS.join(','), ...lines].join('\n');
}

async function importRow(cells, target = undefined, corrections = undefined) {
  return (await importCsv(buildCsv(cells), target, corrections)).logs[0];
}

describe('dates', () => {
  it.each([
    '2025-03-14',
    '2025/3/14',
    '20250314',
    '14.03.2025',
    '3/14/25',
    '14 Mar 2025',
    '14-Mar-25',
    '14. März 2025',
    'Friday, March 14th, 2025',
    '3/14/2025 11:30 PM',
    '2025-03-14T23:30:00-04:00',
    '45730',
  ])('reads %s as March 14', async (cell) => {
    expect((await importRow({ Date: cell })).date).toBe('2025-03-14');
  });

  it('takes the order from another date in the file', async () => {
    const { logs } = await importCsv(buildCsv({ Date: '03/04/2025' }, { Date: '21/08/2025' }));

    expect(logs[0].date).toBe('2025-04-03');
  });

  it('asks for the order when dates prove both', async () => {
    const rows = ['03/04/2025', '21/08/2025', '08/22/2025'].map((cell) => ({ Date: cell }));

    expect((await planCsv(buildCsv(...rows))).settings.question).toBe('dateOrder');
  });

  it('does not ask about a date that is the same in both orders', async () => {
    expect((await importRow({ Date: '04/04/2025' })).date).toBe('2025-04-04');
  });
});

describe('odometers', () => {
  it.each([
    ['12,400', 12400],
    ['12.400', 12400],
    ['12\u00a0400', 12400],
    ["12'400", 12400],
    ['12400.0', 12400],
    ['12.4k', 12400],
    ['12,400 mi', 12400],
    ['1.24E+04', 12400],
    ['1,00,000', 100000],
    ['1609.344 km', 1000],
    ['n/a', null],
  ])('reads %s as %s', async (cell, expected) => {
    expect((await importRow({ Odometer: cell })).odometer).toBe(expected);
  });

  it('stores 0 as unknown', async () => {
    expect((await importRow({ Odometer: '0' })).odometer).toBeNull();
  });

  it('converts from the unit that the rider chose', async () => {
    expect((await importRow({ Odometer: '1000' }, undefined, { unit: 'km' })).odometer).toBe(
      621.371,
    );
  });

  it('reads the unit from a row below the header', async () => {
    const { logs } = await importCsv('Date,Odometer,Work\n,km,\n2025-03-14,1000,Wash');

    expect(logs[0].odometer).toBe(621.371);
  });
});

describe('costs', () => {
  it.each([
    ['572,69 €', '572.69', 'EUR'],
    ['1.234,56', '1234.56', 'USD'],
    ['£1,234.56', '1234.56', 'GBP'],
    ['CHF 55.-', '55', 'CHF'],
    ['Rs. 500/-', '500', 'INR'],
    ['0', '0', 'USD'],
    ['free', '0', 'USD'],
    ['', null, 'USD'],
  ])('reads "%s" as %s %s', async (cell, cost, currency) => {
    expect(await importRow({ Cost: cell })).toMatchObject({ cost, currency });
  });

  it("reads $ as the account's dollar", async () => {
    const target = buildImportTarget({ defaultCurrency: 'CAD' });

    expect((await importRow({ Cost: '$5' }, target)).currency).toBe('CAD');
  });

  it('applies a corrected currency to all but the rows that name another one', async () => {
    const csv = buildCsv({ Cost: '$5' }, { Cost: '6' }, { Cost: '€7' });

    const { logs } = await importCsv(csv, undefined, { currency: 'AUD' });

    expect(logs.map((log) => log.currency)).toEqual(['AUD', 'AUD', 'EUR']);
  });

  it('asks what 1.234 means when nothing in the file shows it', async () => {
    const { settings } = await planCsv(buildCsv({ Cost: '1.234' }));

    expect(settings).toMatchObject({ question: 'decimalSeparator', ambiguousNumber: '1.234' });
  });

  it.each([
    ['another cost', { Cost: '9,50' }],
    ['an odometer', { Odometer: '12.400' }],
  ])('takes the meaning of 1.234 from %s', async (_name, otherRow) => {
    expect((await importCsv(buildCsv({ Cost: '1.234' }, otherRow))).logs[0].cost).toBe('1234');
  });
});

describe('engine hours', () => {
  const csv = 'Date,Hours,Work\n2025-03-14,12.5 h,Wash';

  it('are read for a bike that tracks them', async () => {
    const target = buildImportTarget({ bike: buildBike({ meterType: 'both' }) });

    expect((await importCsv(csv, target)).logs[0].engineHours).toBe(12.5);
  });

  it('are ignored for a bike that does not, because the column may be labor', async () => {
    expect((await importCsv(csv)).logs[0].engineHours).toBeNull();
  });

  it('come from an odometer column without a unit when the bike has only an hour meter', async () => {
    const target = buildImportTarget({ bike: buildBike({ meterType: 'hours' }) });

    expect(await importRow({}, target)).toMatchObject({ odometer: null, engineHours: 100 });
  });
});

describe('text', () => {
  it('keeps a description that is too long for a title in the notes', async () => {
    const description = `${'x'.repeat(198)}😀 and more`;

    expect(await importRow({ Work: description })).toMatchObject({
      title: `${'x'.repeat(198)}…`,
      notes: description,
    });
  });

  it('links a place only when it is a saved shop', async () => {
    const shop = buildShop({ name: 'Hill Street' });
    const csv = 'Date,Work,Shop\n2025-03-14,Wash,hill street\n2025-03-15,Wash,12 Elm Rd';

    expect((await importCsv(csv, buildImportTarget({ shops: [shop] }))).logs).toMatchObject([
      { shopId: shop.id, shopName: 'Hill Street', placeText: '' },
      { shopId: null, shopName: '', placeText: '12 Elm Rd' },
    ]);
  });
});

describe('an invalid cell', () => {
  it.each([
    ['Odometer', 'abc', 'notNumber'],
    ['Odometer', '12 5', 'notNumber'],
    ['Odometer', '100-200', 'notNumber'],
    ['Odometer', '2000001', 'tooHigh'],
    ['Cost', 'about 85', 'notNumber'],
    ['Cost', '#DIV/0!', 'notNumber'],
    ['Cost', '-$5', 'negative'],
    ['Cost', '(5.00)', 'negative'],
    ['Date', '', 'missing'],
    ['Date', '31/02/2025', 'notDate'],
    ['Date', 'March 2025', 'notDate'],
    ['Date', '2026-06-02', 'futureDate'],
  ])('is reported with its row, its column %s and its value "%s"', async (header, value, code) => {
    const { entries, invalidRows } = await planCsv(buildCsv({}, { [header]: value }));

    expect(entries).toHaveLength(1);
    expect(invalidRows).toMatchObject([
      { rowNumber: 3, problems: [{ columnIndex: HEADERS.indexOf(header), value, code }] },
    ]);
  });

  it.each([
    ['an unquoted comma', '2025-03-14,100,Oil, filter,55', 'extraCell'],
    ['an unclosed quote', '2025-03-14,100,"Oil,55\n2025-03-15,200,Wash,5', 'brokenQuotes'],
  ])('is reported when %s shifts the columns', async (_name, line, code) => {
    const { entries, invalidRows } = await planCsv(`${HEADERS.join(',')}\n${line}`);

    expect(entries).toEqual([]);
    expect(invalidRows).toMatchObject([{ rowNumber: 2, problems: [{ code }] }]);
  });
});
