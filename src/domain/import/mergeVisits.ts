import { LIMITS } from '../limits';
import { addAmounts } from '../money';
import { MAX_FINGERPRINT_COUNT } from './fingerprint';
import { getCell } from './headers';
import { getJobIds } from './readService';
import type { ColumnMapping, ImportEntry, ServiceEntry } from './types';

function joinDistinct(first: string, second: string, separator: string): string {
  return [...new Set([first, second])].filter(Boolean).join(separator);
}

/** Returns null when one log cannot hold both entries. */
function mergeEntries(visit: ServiceEntry, entry: ServiceEntry): ServiceEntry | null {
  const workItems = [...visit.workItems, ...entry.workItems];
  const fingerprints = [...visit.fingerprints, ...entry.fingerprints];
  const hasPlace = visit.content.shopName !== '' || visit.content.placeText !== '';
  const content = {
    ...(hasPlace ? visit.content : entry.content),
    jobIds: getJobIds(workItems),
    title: joinDistinct(visit.content.title, entry.content.title, ', '),
    cost: addAmounts(visit.content.cost, entry.content.cost),
    notes: joinDistinct(visit.content.notes, entry.content.notes, '\n'),
  };
  const isValid =
    visit.content.currency === entry.content.currency &&
    fingerprints.length <= MAX_FINGERPRINT_COUNT &&
    content.title.length <= LIMITS.nameLength &&
    content.notes.length <= LIMITS.noteLength &&
    Number(content.cost) <= LIMITS.amount;
  return isValid ? { ...visit, workItems, fingerprints, content } : null;
}

/** Drivvo writes one row per job. Rows with equal timestamps and meter values are one visit. */
export function mergeVisits(
  entries: readonly ImportEntry[],
  mapping: ColumnMapping,
): ImportEntry[] {
  const visits: ServiceEntry[] = [];
  const visitIndexes = new Map<string, number>();
  for (const entry of entries) {
    if (entry.entity !== 'serviceLogs') continue;
    const { odometer, engineHours } = entry.content;
    const key = `${getCell(entry.row.cells, mapping.date)}|${odometer}|${engineHours}`;
    const visitIndex = visitIndexes.get(key) ?? visits.length;
    const visit = visits[visitIndex];
    const mergedVisit = visit && mergeEntries(visit, entry);
    if (mergedVisit) visits[visitIndex] = mergedVisit;
    else visitIndexes.set(key, visits.push(entry) - 1);
  }
  return visits;
}
