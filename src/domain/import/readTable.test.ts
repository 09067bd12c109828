import * as fc from 'fast-check';

import { buildImportTarget, readSample } from '@test/importing';

import { LIMITS } from '../limits';
import { planImport } from './planImport';
import { readTable } from './readTable';

const HISTORY = 'Date,Work\n2025-03-14,Ölwechsel\n';

function buildRows(rowCount) {
  return Buffer.from(`Date,Work\n${'2025-03-14,Oil\n'.repeat(rowCount)}`);
}

it.each([
  ['Latin-1 text', Buffer.from(HISTORY, 'latin1'), 'notUtf8'],
  ['UTF-16 text', Buffer.from('Date,Work\n2025-03-14,Oil', 'utf16le'), 'notUtf8'],
  ['a ZIP archive', Buffer.from([0x50, 0x4b, 3, 4, 0x14, 0, 0xff]), 'notUtf8'],
  ['an empty file', Buffer.from(''), 'empty'],
  ['a header without rows', Buffer.from('Date,Work\n,\n'), 'empty'],
  ['a contact list', Buffer.from('Name,Phone\nSam,555 0100'), 'notServiceHistory'],
  [
    'a bank statement',
    Buffer.from('Date,Description,Balance\n2025-03-14,Rent,9'),
    'notServiceHistory',
  ],
  ['Fuelly fill-ups', Buffer.from('car_name, odometer, fuelup_date\nA,1,2025-03-14'), 'fuelLog'],
  ['Fuelio fill-ups', Buffer.from('## Log\nData,Odo (km)\n2025-03-14,100'), 'fuelLog'],
  [
    'a file full of quotes',
    Buffer.from(`a, ${'"'.repeat(LIMITS.importByteCount - 3)}`),
    'notServiceHistory',
  ],
  ['a row of 1,000 cells', Buffer.from(HISTORY + 'a,'.repeat(1000)), 'notServiceHistory'],
  ['one row too many', buildRows(LIMITS.importRowCount + 1), 'tooManyRows'],
  ['far too many rows', buildRows(LIMITS.importRowCount * 2), 'tooManyRows'],
])('refuses %s', (_name, bytes, expected) => {
  expect(readTable(bytes)).toBe(expected);
});

it('accepts a file at the row limit', () => {
  expect(readTable(buildRows(LIMITS.importRowCount)).rows).toHaveLength(LIMITS.importRowCount);
});

it('numbers rows as a spreadsheet does, counting empty rows but not line breaks in cells', () => {
  const table = readTable(Buffer.from('Date,Work\n\n2025-03-14,"A\nB"\n2025-03-15,C'));

  expect(table.rows.map((row) => row.rowNumber)).toEqual([3, 4]);
});

describe('any input', () => {
  const fragments = ['"', ',', ';', '\n', '-', '.', 'e99', '##', '9999999999999', '😀', '(', 'k'];
  const editedSample = fc
    .tuple(
      fc.constantFrom(
        'acar',
        'drivvo',
        'fuelio',
        'fuelly',
        'lubelogger-de',
        'spreadsheet-semicolon',
      ),
      fc.array(fc.tuple(fc.nat(), fc.nat(5), fc.constantFrom(...fragments)), { maxLength: 12 }),
    )
    .map(([name, edits]) =>
      edits.reduce(
        (text, [offset, deletedCount, fragment]) => {
          const index = offset % text.length;
          return text.slice(0, index) + fragment + text.slice(index + deletedCount);
        },
        readSample(`${name}.csv`),
      ),
    );
  const anyBytes = fc.oneof(
    { arbitrary: editedSample.map((text) => Buffer.from(text)), weight: 4 },
    fc.string({ unit: 'binary' }).map((text) => Buffer.from(`${HISTORY}${text}`)),
    fc.uint8Array(),
  );

  it('is refused, or gives only services that the server accepts', async () => {
    const target = buildImportTarget();
    const corrections = { vehicle: 'Cruiser', dateOrder: 'dayFirst', decimalSeparator: '.' };

    await fc.assert(
      fc.asyncProperty(anyBytes, async (bytes) => {
        const table = readTable(bytes);
        if (typeof table === 'string') return;
        const { entries } = await planImport(table, corrections, target);
        for (const { content } of entries) {
          expect(content.date).toMatch(/^(19|20)\d\d-\d\d-\d\d$/);
          expect(content.date <= target.today).toBe(true);
          expect(content.cost ?? '0').toMatch(/^\d{1,12}(\.\d{1,3})?$/);
          expect(content.odometer ?? 0).toBeLessThanOrEqual(LIMITS.odometer);
          expect(content.title.length).toBeLessThanOrEqual(LIMITS.nameLength);
        }
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
