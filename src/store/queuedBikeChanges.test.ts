import { buildBike, buildServiceLog } from '@test/builders';

import { EMPTY_ACCOUNT_STATE } from './accountState';
import { hasQueuedBikeChange } from './queuedBikeChanges';

const bike = buildBike();
const log = buildServiceLog({ bikeId: bike.id });
const logEntry = { entity: 'serviceLogs', record: log };
const tombstone = { entity: 'serviceLogs', record: { id: log.id }, isDeleted: true };

function buildSnapshot(queuedEntry) {
  return {
    ...EMPTY_ACCOUNT_STATE.snapshot,
    cache: { entries: new Map([[log.id, logEntry]]) },
    queue: { entries: new Map([[queuedEntry.record.id, queuedEntry]]) },
  };
}

test.each([
  ['an edit of the bike', { entity: 'bikes', record: bike }, true],
  ['an edit of its log', logEntry, true],
  ['a deletion of its log', tombstone, true],
  ["another bike's log", { entity: 'serviceLogs', record: buildServiceLog() }, false],
])('classifies %s', (_, entry, expected) => {
  expect(hasQueuedBikeChange(buildSnapshot(entry), bike.id)).toBe(expected);
});
