import { splitList } from '../export/csvFormat';
import { LIMITS } from '../limits';
import { roundDistance } from '../units';
import type { CellReader } from './cells/CellReader';
import { readService, type ServiceContext } from './readService';
import type { ImportEntry, ReadingEntry, RepairEntry } from './types';

const TIMESTAMP = /^2\d{3}-\d{2}-\d{2}T[\d:.]+(Z|[+-]\d{2}:\d{2})$/;

function getOffset(finalValue: number | null, initialValue: number | null): number {
  return finalValue === null ? 0 : roundDistance(finalValue - (initialValue ?? 0));
}

function readReading(reader: CellReader): ReadingEntry {
  const date = reader.readDate() ?? '';
  const odometer = reader.readDistance('odometer');
  const engineHours = reader.readHours('engineHours');
  const finalOdometer = reader.readDistance('finalOdometer');
  const finalEngineHours = reader.readHours('finalEngineHours');
  if (reader.problems.length === 0) {
    if (odometer === null && (engineHours === null || finalOdometer !== null)) {
      reader.reject('odometer', 'missing');
    }
    if (engineHours === null && finalEngineHours !== null) reader.reject('engineHours', 'missing');
  }
  return {
    entity: 'odometerReadings',
    row: reader.row,
    sourceId: reader.getCell('id') || null,
    content: {
      date,
      odometer,
      odometerOffset: getOffset(finalOdometer, odometer),
      engineHours,
      engineHoursOffset: getOffset(finalEngineHours, engineHours),
    },
  };
}

function readLinks(reader: CellReader): string[] {
  const links = splitList(reader.getCell('links'));
  const isValid = (link: string) =>
    link.length <= LIMITS.urlLength && /^https?:\/\/\S+$/i.test(link);
  if (links.length > LIMITS.linkCount || !links.every(isValid)) {
    reader.reject('links', 'notLink', LIMITS.linkCount);
  }
  return links;
}

function readRepair(reader: CellReader, kind: 'repair' | 'upgrade'): RepairEntry {
  const title = reader.readText('work', LIMITS.nameLength);
  if (title === '') reader.reject('work', 'missing');
  const completedDate = reader.getCell('date') === '' ? null : reader.readDate();
  const status = reader.readChoice('status', ['planned', 'estimated', 'done', 'cancelled']);
  return {
    entity: 'repairItems',
    row: reader.row,
    sourceId: reader.getCell('id') || null,
    content: {
      kind,
      title,
      status: status ?? (completedDate ? 'done' : 'planned'),
      estimate: reader.readAmount('estimate'),
      actualCost: reader.readAmount('cost'),
      currency: reader.readCurrency(),
      links: readLinks(reader),
      notes: reader.readText('notes', LIMITS.noteLength),
      logId: reader.getCell('logId') || null,
      completedDate,
    },
  };
}

function readByType(reader: CellReader, context: ServiceContext): ImportEntry {
  const type = reader.readChoice('type', ['service', 'reading', 'repair', 'upgrade']) ?? 'service';
  if (type === 'service') return readService(reader, context);
  return type === 'reading' ? readReading(reader) : readRepair(reader, type);
}

/** Keeps `createdAt`, which orders a service and a meter replacement of the same day. */
export function readTappetEntry(reader: CellReader, context: ServiceContext): ImportEntry {
  const entry = readByType(reader, context);
  const createdCell = reader.getCell('createdAt');
  const createdTime = TIMESTAMP.test(createdCell) ? Date.parse(createdCell) : NaN;
  if (!Number.isNaN(createdTime)) entry.content.createdAt = new Date(createdTime).toISOString();
  return entry;
}
