import type { Shop } from '@/types/records';

import { LIMITS } from '../limits';
import type { CellReader } from './cells/CellReader';
import { parseDigits, splitNumberCell } from './cells/numberCells';
import { createFingerprint } from './fingerprint';
import type { JobMatcher } from './jobs/matchJobs';
import { toKeyword, truncateText } from './text';
import type { ImportFormat, ServiceEntry, WorkItem } from './types';

export interface ServiceContext {
  format: ImportFormat;
  jobMatcher: JobMatcher;
  findShop(name: string): Shop | undefined;
}

/** Longer text is a narrative, not a list of jobs. */
const MAX_MATCHED_LENGTH = 1_000;

export function getJobIds(workItems: readonly WorkItem[]): string[] {
  return [...new Set(workItems.flatMap((item) => item.jobIds))];
}

function getRemainingTexts(workItems: readonly WorkItem[]): string[] {
  return workItems.filter((item) => !item.isRedundant).map((item) => item.text);
}

function readWork(reader: CellReader, { format, jobMatcher }: ServiceContext) {
  const cell = reader.readText('work', LIMITS.noteLength);
  if (format === 'tappet') {
    const workItems = jobMatcher.matchJobList(reader.readText('jobs', LIMITS.noteLength));
    return { workItems, title: [...getRemainingTexts(workItems), cell].filter(Boolean).join(', ') };
  }
  // Fuelly writes identifiers, such as engine_oil,air_filter.
  const description = format === 'fuelly' ? cell.replace(/_/g, ' ') : cell;
  const workItems =
    cell.length > MAX_MATCHED_LENGTH ? [] : jobMatcher.matchDescription(description);
  const keepsWording = format !== 'fuelly' && !workItems.some((item) => item.isRedundant);
  return { workItems, title: keepsWording ? cell : getRemainingTexts(workItems).join(', ') };
}

/** A place stays private text unless it is a saved shop, because it may be a home address. */
function readPlace(reader: CellReader, { format, findShop }: ServiceContext) {
  const placeText = reader.readText('place', LIMITS.nameLength);
  if (format === 'tappet') {
    const shopName = reader.readText('shop', LIMITS.nameLength);
    return { shopId: findShop(shopName)?.id ?? null, shopName, placeText };
  }
  const shop = findShop(placeText);
  return shop
    ? { shopId: shop.id, shopName: shop.name, placeText: '' }
    : { shopId: null, shopName: '', placeText };
}

/** Uses the row's own values, so that another unit, currency or job match gives the same result. */
function fingerprintRow(reader: CellReader, date: string, cost: string | null): string {
  const meterValues = [reader.getCell('odometer'), reader.getCell('engineHours')].map((cell) =>
    Number(parseDigits(splitNumberCell(cell)?.digits ?? '', 'alwaysGroup')),
  );
  const texts = [reader.getCell('jobs'), reader.getCell('work'), reader.getCell('notes')];
  return createFingerprint([date, cost, ...meterValues, ...texts.map(toKeyword)]);
}

export function readService(reader: CellReader, context: ServiceContext): ServiceEntry {
  const date = reader.readDate() ?? '';
  const odometer = reader.readDistance('odometer');
  const engineHours = reader.readHours('engineHours');
  const cost = reader.readCost();
  const { workItems, title } = readWork(reader, context);
  const notes = reader.readText('notes', LIMITS.noteLength);

  // A title that does not fit is kept in full in the notes.
  const isTitleTooLong = title.length > LIMITS.nameLength;
  const fullNotes = isTitleTooLong ? `${title}\n\n${notes}`.trim() : notes;
  if (isTitleTooLong && fullNotes.length > LIMITS.noteLength && reader.problems.length === 0) {
    reader.reject('work', 'tooLong', LIMITS.nameLength);
  }

  // Other apps write 0 for a value that the rider did not enter.
  const isZeroUnknown = context.format !== 'tappet';
  const sourceId = reader.getCell('id') || null;
  return {
    entity: 'serviceLogs',
    row: reader.row,
    sourceId,
    workItems,
    fingerprints: [sourceId ? createFingerprint([sourceId]) : fingerprintRow(reader, date, cost)],
    content: {
      date,
      odometer: isZeroUnknown && odometer === 0 ? null : odometer,
      engineHours: isZeroUnknown && engineHours === 0 ? null : engineHours,
      jobIds: getJobIds(workItems),
      title: truncateText(title, LIMITS.nameLength),
      cost,
      currency: reader.readCurrency(),
      ...readPlace(reader, context),
      notes: fullNotes,
      privateNotes: reader.readChoice('privateNotes', ['yes', 'no']) !== 'no',
    },
  };
}
