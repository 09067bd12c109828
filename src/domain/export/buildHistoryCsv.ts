import Papa from 'papaparse';

import type {
  Bike,
  MaintenanceJob,
  OdometerReading,
  RepairItem,
  ServiceLog,
} from '@/types/records';

import { tracksDistance, tracksHours } from '../bikes';
import { indexJobNames, type JobNames } from '../history/logText';
import { comparePositions } from '../odometer';
import { convertDistance, roundDistance, toDisplayDistance, toStoredDistance } from '../units';
import {
  type BikeHistory,
  CSV_HEADERS,
  type CsvField,
  FORMULA_PATTERN,
  joinList,
} from './csvFormat';

type CsvRow = Partial<Record<CsvField, string | number | null>>;

export interface ExportSource extends BikeHistory {
  bike: Bike;
  jobs: readonly MaintenanceJob[];
}

/** Without it, spreadsheets read the file in a legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Repair notes have no switch of their own and are always private. */
export function hasPrivateNotes({ logs, repairs }: BikeHistory): boolean {
  return (
    logs.some((log) => log.privateNotes && log.notes !== '') ||
    repairs.some((repair) => repair.notes !== '')
  );
}

/** Prefers the whole number that the rider typed to the rounding error of a conversion. */
function toExportedDistance(storedDistance: number | null, bike: Bike): number | null {
  if (storedDistance === null) return null;
  const wholeDistance = toDisplayDistance(storedDistance, bike);
  return toStoredDistance(wholeDistance, bike) === storedDistance
    ? wholeDistance
    : convertDistance(storedDistance, bike.unit, bike.displayUnit);
}

function getFinalValue(initialValue: number | null, offset: number): number | null {
  return offset === 0 ? null : roundDistance((initialValue ?? 0) + offset);
}

function getMeterCells(record: ServiceLog | OdometerReading, bike: Bike): CsvRow {
  return {
    date: record.date,
    odometer: toExportedDistance(record.odometer, bike),
    unit: record.odometer === null ? null : bike.displayUnit,
    engineHours: record.engineHours,
  };
}

function getIdentityCells(record: ServiceLog | OdometerReading | RepairItem): CsvRow {
  return { id: record.id, createdAt: record.createdAt, updatedAt: record.updatedAt };
}

function toReadingRow(reading: OdometerReading, bike: Bike): CsvRow {
  const finalOdometer = getFinalValue(reading.odometer, reading.odometerOffset);
  return {
    ...getIdentityCells(reading),
    ...getMeterCells(reading, bike),
    type: 'Reading',
    finalOdometer: toExportedDistance(finalOdometer, bike),
    finalEngineHours: getFinalValue(reading.engineHours, reading.engineHoursOffset),
  };
}

function toServiceRow(
  log: ServiceLog,
  bike: Bike,
  jobNames: JobNames,
  includesPrivateNotes: boolean,
): CsvRow {
  return {
    ...getIdentityCells(log),
    ...getMeterCells(log, bike),
    type: 'Service',
    jobs: joinList(log.jobIds.flatMap((jobId) => jobNames.get(jobId) ?? [])),
    work: log.title,
    cost: log.cost,
    currency: log.currency,
    shop: log.shopName,
    place: log.placeText,
    notes: includesPrivateNotes || !log.privateNotes ? log.notes : null,
    privateNotes: log.privateNotes ? 'yes' : 'no',
  };
}

function toRepairRow(repair: RepairItem, includesPrivateNotes: boolean): CsvRow {
  return {
    ...getIdentityCells(repair),
    type: repair.kind === 'repair' ? 'Repair' : 'Upgrade',
    date: repair.completedDate,
    work: repair.title,
    cost: repair.actualCost,
    currency: repair.currency,
    notes: includesPrivateNotes ? repair.notes : null,
    status: repair.status,
    estimate: repair.estimate,
    links: joinList(repair.links),
    logId: repair.logId,
  };
}

/** The columns of a meter that the bike does not track appear only when they hold a value. */
function selectFields(bike: Bike, rows: readonly CsvRow[]): CsvField[] {
  const optionalFields: CsvField[] = [];
  if (!tracksDistance(bike)) optionalFields.push('odometer', 'unit', 'finalOdometer');
  if (!tracksHours(bike)) optionalFields.push('engineHours', 'finalEngineHours');
  return (Object.keys(CSV_HEADERS) as CsvField[]).filter(
    (field) => !optionalFields.includes(field) || rows.some((row) => (row[field] ?? null) !== null),
  );
}

/** Returns services and readings, oldest first, followed by repairs and upgrades. */
export function buildHistoryCsv(
  { bike, jobs, logs, readings, repairs }: ExportSource,
  { includesPrivateNotes }: { includesPrivateNotes: boolean },
): string {
  const jobNames = indexJobNames(jobs);
  const rows = [
    ...[...readings, ...logs]
      .sort(comparePositions)
      .map((record) =>
        'jobIds' in record
          ? toServiceRow(record, bike, jobNames, includesPrivateNotes)
          : toReadingRow(record, bike),
      ),
    ...repairs.map((repair) => toRepairRow(repair, includesPrivateNotes)),
  ];
  const fields = selectFields(bike, rows);
  const table = [
    fields.map((field) => CSV_HEADERS[field]),
    ...rows.map((row) => fields.map((field) => row[field])),
  ];
  return `${BYTE_ORDER_MARK}${Papa.unparse(table, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}
