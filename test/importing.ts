import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { generateImportChanges } from '../src/domain/import/importChanges';
import { type ImportPlan, planImport } from '../src/domain/import/planImport';
import { readTable } from '../src/domain/import/readTable';
import type { ImportCorrections, ImportTarget } from '../src/domain/import/types';
import { buildBike } from './builders';

const SAVE_TIMESTAMP = '2026-06-01T12:00:00.000Z';

export function getSamplePath(fileName: string): string {
  return join(__dirname, '../testdata/import', fileName);
}

export function readSample(fileName: string): string {
  return readFileSync(getSamplePath(fileName), 'utf8');
}

export function buildImportTarget(overrides: Partial<ImportTarget> = {}): ImportTarget {
  return {
    bike: buildBike(),
    jobs: [],
    shops: [],
    logs: [],
    readings: [],
    repairs: [],
    defaultCurrency: 'USD',
    today: '2026-06-01',
    ...overrides,
  };
}

export function planCsv(
  csv: string,
  target = buildImportTarget(),
  corrections: ImportCorrections = {},
): Promise<ImportPlan> {
  const table = readTable(Buffer.from(csv));
  if (typeof table === 'string') throw new Error(`readTable refused the file: ${table}`);
  return planImport(table, corrections, target);
}

/** Returns `target` as it is after the import of `csv`. */
export async function importCsv(
  csv: string,
  target = buildImportTarget(),
  corrections: ImportCorrections = {},
): Promise<ImportTarget> {
  const plan = await planCsv(csv, target, corrections);
  const [logs, readings, repairs] = [[...target.logs], [...target.readings], [...target.repairs]];
  const identity = { bikeId: target.bike.id, importId: randomUUID(), createId: randomUUID };
  const stamps = { createdAt: SAVE_TIMESTAMP, updatedAt: SAVE_TIMESTAMP };
  for (const { entity, record } of generateImportChanges(plan, identity)) {
    if (entity === 'serviceLogs') logs.push({ ...stamps, ...record });
    if (entity === 'odometerReadings') readings.push({ ...stamps, ...record });
    if (entity === 'repairItems') repairs.push({ ...stamps, ...record });
  }
  return { ...target, logs, readings, repairs };
}

const WORK_TEXTS = ['Oil and filter', 'Chain lube', 'New rear tire', 'Brake fluid', 'Valve check'];

/** Returns a spreadsheet with one service a day from 2010, each with its own note. */
export function buildLongCsv(rowCount: number): string {
  const rows = Array.from({ length: rowCount }, (_, index) => {
    const date = new Date(Date.UTC(2010, 0, 1 + index)).toISOString().slice(0, 10);
    const work = WORK_TEXTS[index % WORK_TEXTS.length];
    return `${date},${index + 1},${work},$${20 + (index % 400)}.50,"Receipt ${index}, paid cash"`;
  });
  return ['Date,Miles,Work,Cost,Notes', ...rows].join('\n');
}
