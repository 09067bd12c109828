import { buildBike, buildServiceLog } from '@test/builders';
import { toUpserts } from '@test/sync/testStore';

import { decodeChanges, encodeChanges, takePushBatch } from './wireFormat';

function buildEntries(count, notes) {
  return toUpserts(
    'serviceLogs',
    ...Array.from({ length: count }, () => buildServiceLog({ notes })),
  );
}

test('a batch holds at most 1,000 changes', () => {
  expect(takePushBatch(buildEntries(1_001, ''))).toHaveLength(1_000);
});

test.each(['€', '\u0001', '🏍'])('a batch of notes full of %j stays under 4 MiB', (character) => {
  const changes = encodeChanges(takePushBatch(buildEntries(500, character.repeat(10_000))));
  expect(Buffer.byteLength(JSON.stringify({ changes }))).toBeLessThan(4 * 1024 * 1024);
});

test('pulled timestamps get a fixed width', () => {
  const [entry] = decodeChanges({ bikes: [buildBike({ updatedAt: '2026-06-01T10:00:00.1Z' })] });
  expect(entry.record.updatedAt).toBe('2026-06-01T10:00:00.100Z');
});

test('entities of a newer server are ignored', () => {
  const deletion = { entity: 'helmets', id: 'id', updatedAt: '2026-06-01T10:00:00.000Z' };
  expect(decodeChanges({ helmets: [buildBike()], deletions: [deletion] })).toEqual([]);
});
