import { MARKER_FIELDS } from './edits';

const MAXIMUM_CLOCK_LEAD_MS = 5 * 60 * 1_000;

/** Records every confirmed save, and checks the final records against them. */
export function createSaveHistory() {
  const saves = [];
  const deletedIds = new Set();
  let markerCount = 0;

  function markChange(change) {
    const field = MARKER_FIELDS[change.entity];
    if (!change.record || !field) return change;
    const record = { ...change.record, [field]: `save ${++markerCount}` };
    return { ...change, record, marker: record[field], baseMarker: change.record[field] };
  }

  async function saveChanges(tab, changes) {
    const markedChanges = changes.map(markChange);
    try {
      await tab.store.saveChanges(markedChanges);
    } catch {
      return;
    }
    for (const change of markedChanges) {
      if (change.deletedId) {
        deletedIds.add(change.deletedId);
      } else {
        const entry = tab.getState().snapshot.queue.entries.get(change.record.id);
        const time = Date.parse(entry?.record.updatedAt);
        // A time that the server refuses is replaced, so it says nothing about the final order.
        saves.push({ ...change, time: time <= Date.now() + MAXIMUM_CLOCK_LEAD_MS ? time : 0 });
      }
    }
  }

  function findViolation(save, finalRecord) {
    const { id, bikeId, sessionId } = save.record;
    if (deletedIds.has(bikeId) || deletedIds.has(sessionId)) {
      return finalRecord && 'outlived its parent';
    }
    // The server deactivates a job that a log lists, instead of deleting it.
    if (deletedIds.has(id)) return finalRecord && save.entity !== 'jobs' && 'outlived its deletion';
    if (!finalRecord) return 'is missing';
    if (Date.parse(finalRecord.updatedAt) < save.time) return 'lost to an earlier write';
    if (!save.marker) return null;
    const finalMarker = finalRecord[MARKER_FIELDS[save.entity]];
    if (finalMarker === save.baseMarker) return 'lost to the version that it edited';
    return !saves.some(({ marker }) => marker === finalMarker) && 'lost to a failed save';
  }

  /** Describes each confirmed save that neither survived nor had a reason to be replaced. */
  function listViolations(records) {
    return saves.flatMap((save) => {
      const violation = findViolation(save, records[save.entity].byId.get(save.record.id));
      return violation ? `${save.entity} ${save.record.id} (${save.marker}) ${violation}` : [];
    });
  }

  return { saveChanges, listViolations };
}
