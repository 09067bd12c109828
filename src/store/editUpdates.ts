import type { Change, Draft, ReminderPrefs } from '@/types/records';

import { getVersion, type Entry } from './entries';
import { mergePreferences, PLACEHOLDER_TIMESTAMP } from './preferences';
import { getLatestEntry, type Snapshot, type Update } from './snapshot';

export interface EditContext {
  /** Returns increasing times by the server's clock, in milliseconds. */
  createStamp(): number;
  defaultPreferences: ReminderPrefs;
}

/** An edit is later than the version that it replaces, whatever the clocks say. */
export function getUpdatedAt(stamp: number, previous: Entry | undefined): string {
  const earliestTime = previous ? Date.parse(previous.record.updatedAt) + 1 : 0;
  return new Date(Math.max(stamp, earliestTime)).toISOString();
}

/** Keeps an edit of the default preferences from overwriting the server's other fields. */
function preparePreferences(
  draft: Draft<ReminderPrefs>,
  previous: Entry | undefined,
  defaults: ReminderPrefs,
): Draft<ReminderPrefs> {
  const current = previous?.entity === 'reminderPrefs' && !previous.isDeleted && previous.record;
  if (!current || current.createdAt === PLACEHOLDER_TIMESTAMP) {
    return { ...draft, createdAt: PLACEHOLDER_TIMESTAMP };
  }
  return draft.createdAt === PLACEHOLDER_TIMESTAMP
    ? mergePreferences(current, draft, defaults)
    : draft;
}

/** Queues `changes`. An edit of a deleted record is ignored, because the deletion wins. */
export function createSaveUpdate(
  snapshot: Snapshot,
  changes: readonly Change[],
  { createStamp, defaultPreferences }: EditContext,
): Update {
  const entries = new Map<string, Entry>();
  for (const change of changes) {
    const { entity } = change;
    const id = 'deletedId' in change ? change.deletedId : change.record.id;
    const previous = entries.get(id) ?? getLatestEntry(snapshot, id);
    if (previous?.isDeleted) continue;
    const stamp = createStamp();
    const updatedAt = getUpdatedAt(stamp, previous);
    if ('deletedId' in change) {
      entries.set(id, { entity, record: { id, updatedAt }, isDeleted: true });
      continue;
    }
    const draft =
      change.entity === 'reminderPrefs'
        ? preparePreferences(change.record, previous, defaultPreferences)
        : change.record;
    const createdAt =
      draft.createdAt ?? previous?.record.createdAt ?? new Date(stamp).toISOString();
    entries.set(id, { entity, record: { ...draft, createdAt, updatedAt } } as Entry);
  }
  return { queue: { entries } };
}

/** Gives a new `updatedAt` to queued `versions` that the server found to be in the future. */
export function createRestampUpdate(
  snapshot: Snapshot,
  versions: ReadonlySet<string>,
  { createStamp }: EditContext,
): Update {
  const entries = new Map<string, Entry>();
  for (const [id, entry] of snapshot.queue.entries) {
    if (!versions.has(getVersion(entry))) continue;
    const updatedAt = getUpdatedAt(createStamp(), snapshot.cache.entries.get(id));
    entries.set(id, { ...entry, record: { ...entry.record, updatedAt } } as Entry);
  }
  return { queue: { entries } };
}

/** Undoes the queued edit of record `id`, or removes the unreadable queue segment named `id`. */
export function createDiscardUpdate(snapshot: Snapshot, id: string, context: EditContext): Update {
  if (snapshot.queue.segments.has(id)) return { queue: { discardedSegments: [id] } };
  const entry = snapshot.queue.entries.get(id);
  const isNewRecord = entry && !entry.isDeleted && !snapshot.cache.entries.has(id);
  if (isNewRecord && entry.entity !== 'shareLinks' && entry.entity !== 'reminderPrefs') {
    // A deletion also releases the queued records that refer to this one.
    return createSaveUpdate(snapshot, [{ entity: entry.entity, deletedId: id }], context);
  }
  return { queue: { entries: new Map([[id, null]]) } };
}
