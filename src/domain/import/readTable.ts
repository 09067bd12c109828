import { LIMITS } from '../limits';
import { readACarTable } from './formats/aCar';
import { readDrivvoTable } from './formats/drivvo';
import { readFuelioTable } from './formats/fuelio';
import { readSingleTable } from './formats/singleTable';
import { readRows } from './readRows';
import type { FileProblem, SourceTable } from './types';

/** Finds the service table in a file, or the reason why there is none. */
export function readTable(bytes: Uint8Array): SourceTable | FileProblem {
  const rows = readRows(bytes);
  if (typeof rows === 'string') return rows;
  const table =
    readFuelioTable(rows) ?? readDrivvoTable(rows) ?? readACarTable(rows) ?? readSingleTable(rows);
  if (typeof table === 'string') return table;
  if (table.rows.length === 0) return 'empty';
  if (table.rows.length > LIMITS.importRowCount) return 'tooManyRows';
  return table.rows.every((row) => row.skipReason === 'fuel') ? 'fuelLog' : table;
}
