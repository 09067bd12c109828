import type { Bike, DistanceUnit } from '@/types/records';

import { tracksDistance, tracksHours } from '../bikes';
import type { DecimalSeparator } from '../numbers';
import { findDateOrder } from './cells/dateCells';
import { findHeaderCurrency, findHeaderUnit, parseCurrency, parseUnit } from './cells/labels';
import {
  findSeparators,
  getOtherSeparator,
  type NumberCell,
  type SeparatorEvidence,
  type SeparatorRule,
  splitNumberCell,
} from './cells/numberCells';
import { getCell } from './headers';
import { toKeyword } from './text';
import type {
  ColumnMapping,
  DateOrder,
  ImportCorrections,
  ImportField,
  ImportTarget,
  SourceTable,
} from './types';

/** What the file leaves open. Nothing is imported until the rider has answered. */
export type ImportQuestion = 'columns' | 'vehicle' | 'dateOrder' | 'decimalSeparator';

/** How the file is read: the rider's corrections, else what the file shows, else a default. */
export interface ImportSettings {
  mapping: ColumnMapping;
  /** The headers of the checklist columns, by index. Empty when one column describes the work. */
  checklist: ReadonlyMap<number, string>;
  vehicles: string[];
  vehicle: string | null;
  /** The first unit that the file names. A cell that names another one keeps it. */
  fileUnit: DistanceUnit | null;
  unit: DistanceUnit;
  /** As `fileUnit`. */
  fileCurrency: string | null;
  currency: string;
  ambiguousDate: string | null;
  /** Null when the order is unknown or does not matter. */
  dateOrder: DateOrder | null;
  ambiguousNumber: string | null;
  decimalSeparator: DecimalSeparator | null;
  distanceRule: SeparatorRule;
  /** For amounts and engine hours. */
  amountRule: SeparatorRule;
  question: ImportQuestion | null;
}

/** An "Hours" column may be labor, and an hour meter's value often sits in an odometer column. */
function adaptMapping({ format, headers, mapping, unit }: SourceTable, bike: Bike): ColumnMapping {
  if (format === 'tappet') return mapping;
  if (!tracksHours(bike)) return { ...mapping, engineHours: undefined };
  if (tracksDistance(bike)) return mapping;
  const namesUnit = unit ?? findHeaderUnit(getCell(headers, mapping.odometer)) ?? mapping.unit;
  const engineHours =
    mapping.engineHours ?? (namesUnit === undefined ? mapping.odometer : undefined);
  return { ...mapping, odometer: undefined, engineHours };
}

function getChecklist(table: SourceTable, mapping: ColumnMapping): Map<number, string> {
  const columnIndexes = mapping.work === undefined ? (table.checklistColumns ?? []) : [];
  return new Map(columnIndexes.map((index) => [index, getCell(table.headers, index)]));
}

function findFirst<Value>(
  labels: readonly string[],
  parse: (label: string) => Value | null,
): Value | null {
  const label = labels.find((candidate) => parse(candidate) !== null);
  return label === undefined ? null : parse(label);
}

function getOnlySeparator({ separators }: SeparatorEvidence): DecimalSeparator | null {
  return separators.size === 1 ? ([...separators][0] ?? null) : null;
}

/** No odometer shows three decimals, so 12,400 groups digits unless its column proves otherwise. */
function resolveSeparators(
  distances: readonly NumberCell[],
  amounts: readonly NumberCell[],
  correction: DecimalSeparator | undefined,
) {
  const distanceEvidence = findSeparators(distances);
  const amountEvidence = findSeparators(amounts);
  const distanceSeparator = getOnlySeparator(distanceEvidence);
  const groupSeparator = distanceEvidence.ambiguousDigits?.replace(/\d/g, '');
  const impliedSeparator =
    distanceSeparator ?? (groupSeparator ? getOtherSeparator(groupSeparator) : null);
  const decimalSeparator =
    correction ??
    (amountEvidence.separators.size === 0 ? impliedSeparator : getOnlySeparator(amountEvidence));
  return {
    ambiguousNumber: amountEvidence.ambiguousDigits,
    decimalSeparator,
    distanceRule: distanceSeparator ?? 'alwaysGroup',
    amountRule: decimalSeparator ?? '.',
  } as const;
}

/** Tappet writes no group separators, also after a spreadsheet has changed its decimal points. */
const TAPPET_SEPARATORS = {
  ambiguousNumber: null,
  decimalSeparator: null,
  distanceRule: 'alwaysDecimal',
  amountRule: 'alwaysDecimal',
} as const;

function findQuestion(settings: Omit<ImportSettings, 'question'>): ImportQuestion | null {
  const { date, work, jobs, notes } = settings.mapping;
  const hasWork = (work ?? jobs ?? notes) !== undefined || settings.checklist.size > 0;
  if (date === undefined || !hasWork) return 'columns';
  if (settings.vehicles.length > 1 && settings.vehicle === null) return 'vehicle';
  if (settings.ambiguousDate !== null && settings.dateOrder === null) return 'dateOrder';
  const isNumberOpen = settings.ambiguousNumber !== null && settings.decimalSeparator === null;
  return isNumberOpen ? 'decimalSeparator' : null;
}

export function resolveSettings(
  table: SourceTable,
  corrections: ImportCorrections,
  { bike, defaultCurrency }: Pick<ImportTarget, 'bike' | 'defaultCurrency'>,
): ImportSettings {
  const mapping = corrections.mapping ?? adaptMapping(table, bike);
  // A total or a heading has no digit in its date cell, and says nothing about the services.
  const rows = table.rows.filter(
    (row) => row.skipReason === undefined && /\d/.test(getCell(row.cells, mapping.date)),
  );
  const getValues = (field: ImportField) =>
    [...new Set(rows.map((row) => getCell(row.cells, mapping[field])))].filter(Boolean);
  const getNumbers = (field: ImportField) =>
    getValues(field).flatMap((cell) => splitNumberCell(cell) ?? []);

  const distances = getNumbers('odometer');
  const costs = [...getNumbers('cost'), ...getNumbers('laborCost')];
  const fileUnit =
    findFirst([...getValues('unit'), ...distances.map(({ label }) => label)], parseUnit) ??
    table.unit ??
    findHeaderUnit(getCell(table.headers, mapping.odometer));
  const headerCurrency = findHeaderCurrency(getCell(table.headers, mapping.cost), defaultCurrency);
  const fileCurrency =
    headerCurrency ??
    findFirst([...getValues('currency'), ...costs.map(({ label }) => label)], (label) =>
      parseCurrency(label, defaultCurrency),
    );
  const dates = findDateOrder(getValues('date'));

  const settings = {
    mapping,
    checklist: getChecklist(table, mapping),
    vehicles: [...new Map(getValues('vehicle').map((name) => [toKeyword(name), name])).values()],
    vehicle: corrections.vehicle ?? null,
    fileUnit,
    unit: corrections.unit ?? fileUnit ?? bike.displayUnit,
    fileCurrency,
    currency: corrections.currency ?? fileCurrency ?? defaultCurrency,
    ambiguousDate: dates.ambiguousCell,
    dateOrder: corrections.dateOrder ?? dates.order ?? table.dateOrder ?? null,
    ...(table.format === 'tappet'
      ? TAPPET_SEPARATORS
      : resolveSeparators(
          distances,
          [...costs, ...getNumbers('engineHours')],
          corrections.decimalSeparator,
        )),
  };
  return { ...settings, question: findQuestion(settings) };
}
