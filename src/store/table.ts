import type { StorageItem } from '@/services/storage/keyValueStorage';
import { parseJson } from '@/services/storage/parseJson';

import { ENTITY_NAMES, type Entry } from './entries';

/** In UTF-16 code units. A segment is at most 384 kB, and Android cannot read a value over 2 MB. */
const MAXIMUM_SEGMENT_LENGTH = 128_000;
const KNOWN_ENTITIES = new Set<unknown>(ENTITY_NAMES);

/** One stored value. It is never modified: an update writes a replacement under a new name. */
export interface Segment {
  /** Null when the stored value is missing or corrupt. */
  entries: readonly Entry[] | null;
  length: number;
}

/** Entries by record id, stored in segments so that an update rewrites only what it touches. */
export interface Table {
  segments: ReadonlyMap<string, Segment>;
  entries: ReadonlyMap<string, Entry>;
}

export interface TableUpdate {
  /** The new entry for each record id, or null to remove it. */
  entries?: ReadonlyMap<string, Entry | null>;
  /** Unreadable segments to remove. */
  discardedSegments?: readonly string[];
}

export const EMPTY_TABLE: Table = { segments: new Map(), entries: new Map() };

function isEntry(entry: Entry | undefined): boolean {
  return (
    KNOWN_ENTITIES.has(entry?.entity) &&
    typeof entry?.record.id === 'string' &&
    typeof entry.record.updatedAt === 'string'
  );
}

export function parseSegment(text: string | null): Segment {
  const entries = parseJson<Entry[]>(text, (value) => value.every(isEntry));
  return { entries, length: text?.length ?? 0 };
}

export function createTable(segments: ReadonlyMap<string, Segment>): Table {
  const entries = new Map<string, Entry>();
  for (const segment of segments.values()) {
    segment.entries?.forEach((entry) => entries.set(entry.record.id, entry));
  }
  return { segments, entries };
}

export function listUnreadableSegments(table: Table): string[] {
  return [...table.segments].filter(([, { entries }]) => !entries).map(([name]) => name);
}

function serializeEntries(entries: Entry[]): { entries: Entry[]; text: string }[] {
  const chunks: { entries: Entry[]; texts: string[]; length: number }[] = [];
  for (const entry of entries) {
    const text = JSON.stringify(entry);
    let chunk = chunks[chunks.length - 1];
    if (!chunk || chunk.length + text.length > MAXIMUM_SEGMENT_LENGTH) {
      chunk = { entries: [], texts: [], length: 0 };
      chunks.push(chunk);
    }
    chunk.entries.push(entry);
    chunk.texts.push(text);
    chunk.length += text.length + 1;
  }
  return chunks.map((chunk) => ({ entries: chunk.entries, text: `[${chunk.texts.join(',')}]` }));
}

interface UpdateOptions {
  /** New segments are named `namePrefix` plus an index. */
  namePrefix: string;
  /** Merges segments that are less than half full, which bounds the number of keys. */
  shouldCompact: boolean;
}

/** Returns the updated table and the segments to store, by name. */
export function updateTable(
  table: Table,
  { entries: changes = new Map(), discardedSegments = [] }: TableUpdate,
  { namePrefix, shouldCompact }: UpdateOptions,
): { table: Table; addedItems: StorageItem[] } {
  if (changes.size === 0 && discardedSegments.length === 0) return { table, addedItems: [] };

  const segments = new Map(table.segments);
  const unstoredEntries: Entry[] = [];
  discardedSegments.forEach((name) => segments.delete(name));
  // Most updates only add records, and need not search the segments for older versions.
  const replacesEntries = [...changes.keys()].some((id) => table.entries.has(id));
  for (const [name, { entries, length }] of table.segments) {
    if (!entries) continue;
    const isSparse = shouldCompact && length < MAXIMUM_SEGMENT_LENGTH / 2;
    if (isSparse || (replacesEntries && entries.some(({ record }) => changes.has(record.id)))) {
      segments.delete(name);
      unstoredEntries.push(...entries.filter(({ record }) => !changes.has(record.id)));
    }
  }

  const entries = new Map(table.entries);
  for (const [id, entry] of changes) {
    if (entry) {
      entries.set(id, entry);
      unstoredEntries.push(entry);
    } else {
      entries.delete(id);
    }
  }

  const addedItems = serializeEntries(unstoredEntries).map((chunk, index): StorageItem => {
    segments.set(namePrefix + index, { entries: chunk.entries, length: chunk.text.length });
    return [namePrefix + index, chunk.text];
  });
  return { table: { segments, entries }, addedItems };
}
