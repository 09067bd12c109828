import type { Removal, Upsert } from '@/types/records';

import type { BikeHistory } from '../export/csvFormat';
import { joinFingerprints } from './fingerprint';
import type { ImportPlan } from './planImport';

export interface ImportIdentity {
  bikeId: string;
  importId: string;
  createId(): string;
}

/**
 * Yields the plan's records, repairs last because they refer to logs. Ids are always new, since
 * the server never restores the deleted ids of an import that was undone.
 */
export function* generateImportChanges(
  plan: Pick<ImportPlan, 'entries' | 'storedIds'>,
  { bikeId, importId, createId }: ImportIdentity,
): Generator<Upsert> {
  const logIds = new Map(plan.storedIds);
  for (const entry of plan.entries) {
    if (entry.entity === 'repairItems') continue;
    const identity = { id: createId(), bikeId, importId };
    if (entry.entity === 'odometerReadings') {
      yield { entity: entry.entity, record: { ...entry.content, ...identity } };
      continue;
    }
    if (entry.sourceId !== null && !logIds.has(entry.sourceId)) {
      logIds.set(entry.sourceId, identity.id);
    }
    const importFingerprint = joinFingerprints(entry.fingerprints);
    yield { entity: entry.entity, record: { ...entry.content, ...identity, importFingerprint } };
  }
  for (const { entity, content } of plan.entries) {
    if (entity !== 'repairItems') continue;
    const logId = logIds.get(content.logId ?? '') ?? null;
    yield { entity, record: { ...content, id: createId(), bikeId, importId, logId } };
  }
}

export interface PastImport {
  importId: string;
  /** The earliest `updatedAt`, because records from Tappet's own file keep their `createdAt`. */
  importedAt: string;
  /** Deleting these undoes the import. Repairs precede the logs that they refer to. */
  removals: Removal[];
}

/** Returns the imports that still have records, the latest first. */
export function listPastImports({ logs, readings, repairs }: BikeHistory): PastImport[] {
  const imports = new Map<string, PastImport>();
  const recordsByEntity = [
    ['repairItems', repairs],
    ['serviceLogs', logs],
    ['odometerReadings', readings],
  ] as const;
  for (const [entity, records] of recordsByEntity) {
    for (const { id, importId, updatedAt } of records) {
      if (!importId) continue;
      const pastImport = imports.get(importId) ?? { importId, importedAt: updatedAt, removals: [] };
      if (updatedAt < pastImport.importedAt) pastImport.importedAt = updatedAt;
      pastImport.removals.push({ entity, deletedId: id });
      imports.set(importId, pastImport);
    }
  }
  return [...imports.values()].sort(
    (first, second) => Date.parse(second.importedAt) - Date.parse(first.importedAt),
  );
}
