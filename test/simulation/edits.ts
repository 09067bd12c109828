import {
  buildBatteryCheck,
  buildBike,
  buildJob,
  buildRepairItem,
  buildServiceLog,
  buildShop,
  buildStorageSession,
} from '../builders';

/** The text field in which each save leaves a unique marker. */
export const MARKER_FIELDS = {
  bikes: 'nickname',
  shops: 'notes',
  jobs: 'note',
  serviceLogs: 'notes',
  repairItems: 'notes',
  batteryChecks: 'note',
};

/** Returns the changes of one random save, based on the records that `tab` shows. */
export function createRandomChanges(tab, random) {
  const bike = random.pickItem(tab.getRecords('bikes'));
  const pickOfBike = (entity) =>
    random.pickItem(tab.getRecords(entity).filter(({ bikeId }) => bikeId === bike.id));

  function addBike() {
    const record = buildBike();
    const jobs = [1, 2].map(() => ({ entity: 'jobs', record: buildJob({ bikeId: record.id }) }));
    return [{ entity: 'bikes', record }, ...jobs];
  }

  function addShop() {
    return [{ entity: 'shops', record: buildShop() }];
  }

  function addLog() {
    const job = pickOfBike('jobs');
    const shopId = random.pickItem(tab.getRecords('shops'))?.id ?? null;
    const record = buildServiceLog({ bikeId: bike.id, shopId, jobIds: job ? [job.id] : [] });
    return [{ entity: 'serviceLogs', record }];
  }

  function addRepair() {
    const logId = pickOfBike('serviceLogs')?.id ?? null;
    return [{ entity: 'repairItems', record: buildRepairItem({ bikeId: bike.id, logId }) }];
  }

  function addBatteryCheck() {
    const existingSession = pickOfBike('storageSessions');
    const session = existingSession ?? buildStorageSession({ bikeId: bike.id });
    const record = buildBatteryCheck({ bikeId: bike.id, sessionId: session.id });
    const check = { entity: 'batteryChecks', record };
    return existingSession ? [check] : [{ entity: 'storageSessions', record: session }, check];
  }

  function pickUpsert(entities) {
    return random.pickItem(
      entities.flatMap((entity) => tab.getRecords(entity).map((record) => ({ entity, record }))),
    );
  }

  function editRecord() {
    return [pickUpsert(Object.keys(MARKER_FIELDS))];
  }

  function deleteRecord() {
    const { entity, record } = pickUpsert([...Object.keys(MARKER_FIELDS), 'storageSessions']);
    return [{ entity, deletedId: record.id }];
  }

  function editPreferences() {
    const current = tab.getRecords('reminderPrefs')[0] ?? tab.store.defaultPreferences;
    const soonDays = 1 + random.getInteger(365);
    return [{ entity: 'reminderPrefs', record: { ...current, soonDays } }];
  }

  if (!bike) return addBike();
  return random.pickWeighted([
    [1, addBike],
    [1, addShop],
    [3, addLog],
    [1, addRepair],
    [1, addBatteryCheck],
    [10, editRecord],
    [3, deleteRecord],
    [1, editPreferences],
  ])();
}
