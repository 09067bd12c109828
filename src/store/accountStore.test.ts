import {
  buildBatteryCheck,
  buildBike,
  buildJob,
  buildReminderPrefs,
  buildRepairItem,
  buildServiceLog,
  buildShop,
  buildStorageSession,
} from '@test/builders';
import {
  deliverEntries,
  getRecordIds,
  getRecords,
  openTestStore,
  TEST_TIME,
  TEST_USER_ID,
  toUpserts,
} from '@test/sync/testStore';

import { getVersion } from './entries';
import { listPushableEntries } from './queue';

const bike = buildBike();
const listQueuedEntries = (store) => [...store.state.getState().snapshot.queue.entries.values()];

describe('stamps', () => {
  test('records of one save are created in array order', async () => {
    const store = await openTestStore();
    const jobs = Array.from({ length: 20 }, () => buildJob({ createdAt: undefined }));
    await store.saveChanges(toUpserts('jobs', ...jobs));
    expect(getRecordIds(store, 'jobs')).toEqual(jobs.map(({ id }) => id));
  });

  test('an edit uses the clock of the server', async () => {
    const store = await openTestStore();
    await deliverEntries(store, [], { serverTime: '2026-06-02T10:00:00.000Z' });
    await store.saveChanges(toUpserts('bikes', bike));
    expect(getRecords(store, 'bikes')[0].updatedAt).toBe('2026-06-02T10:00:00.000Z');
  });

  test('a response that is handled hours late does not set the clock back', async () => {
    let now = new Date(TEST_TIME);
    const store = await openTestStore({ getCurrentTime: () => now });
    const request = store.createPageRequest();
    now = new Date('2026-06-01T18:00:00.000Z');
    const page = { ...request, entries: [], cursor: '1', hasMore: false, serverTime: TEST_TIME };
    await store.applyPage(page, new Set());
    await store.saveChanges(toUpserts('bikes', bike));
    expect(getRecords(store, 'bikes')[0].updatedAt).toBe('2026-06-01T18:00:00.000Z');
  });

  test('an edit is later than the version it replaces when the clock is behind', async () => {
    const store = await openTestStore();
    await deliverEntries(
      store,
      toUpserts('bikes', { ...bike, updatedAt: '2026-06-01T10:04:00.000Z' }),
    );
    await store.saveChanges(toUpserts('bikes', bike));
    expect(getRecords(store, 'bikes')[0].updatedAt).toBe('2026-06-01T10:04:00.001Z');
  });
});

describe('deletions', () => {
  test('a bike takes its children with it, late arrivals included', async () => {
    const store = await openTestStore();
    await store.saveChanges([
      ...toUpserts('bikes', bike),
      ...toUpserts('jobs', buildJob({ bikeId: bike.id })),
    ]);
    await store.saveChanges([{ entity: 'bikes', deletedId: bike.id }]);
    await deliverEntries(store, toUpserts('jobs', buildJob({ bikeId: bike.id })));
    expect(getRecords(store, 'jobs')).toEqual([]);
  });

  test('a storage session takes its battery checks with it', async () => {
    const store = await openTestStore();
    const session = buildStorageSession();
    await store.saveChanges([
      ...toUpserts('storageSessions', session),
      ...toUpserts('batteryChecks', buildBatteryCheck({ sessionId: session.id })),
    ]);
    await store.saveChanges([{ entity: 'storageSessions', deletedId: session.id }]);
    expect(getRecords(store, 'batteryChecks')).toEqual([]);
  });

  test.each([
    ['shops', buildShop(), 'serviceLogs', buildServiceLog, 'shopId'],
    ['serviceLogs', buildServiceLog(), 'repairItems', buildRepairItem, 'logId'],
  ])(
    'a reference to deleted %s becomes null',
    async (entity, parent, childEntity, build, field) => {
      const store = await openTestStore();
      await deliverEntries(store, [
        ...toUpserts(entity, parent),
        ...toUpserts(childEntity, build({ [field]: parent.id })),
      ]);
      await store.saveChanges([{ entity, deletedId: parent.id }]);
      expect(getRecords(store, childEntity)).toMatchObject([{ [field]: null }]);
    },
  );

  test('a deleted record cannot be saved again', async () => {
    const store = await openTestStore();
    await store.saveChanges([{ entity: 'bikes', deletedId: bike.id }]);
    await store.saveChanges(toUpserts('bikes', bike));
    expect(getRecords(store, 'bikes')).toEqual([]);
  });

  test('records are pushed with parents first, and deletions with children first', async () => {
    const store = await openTestStore();
    await store.saveChanges([
      { entity: 'jobs', deletedId: 'job' },
      { entity: 'serviceLogs', deletedId: 'log' },
      ...toUpserts('jobs', buildJob()),
      ...toUpserts('bikes', bike),
    ]);
    const entities = listPushableEntries(store.state.getState()).map(({ entity }) => entity);
    expect(entities).toEqual(['bikes', 'jobs', 'serviceLogs', 'jobs']);
  });
});

describe('pulled pages', () => {
  test('a queued edit stays visible over a pulled record', async () => {
    const store = await openTestStore();
    await store.saveChanges(toUpserts('bikes', { ...bike, nickname: 'Mine' }));
    await deliverEntries(store, toUpserts('bikes', { ...bike, updatedAt: TEST_TIME }));
    expect(getRecords(store, 'bikes')).toMatchObject([{ nickname: 'Mine' }]);
  });

  test('an acknowledged edit stays queued until it is delivered', async () => {
    const store = await openTestStore();
    await store.saveChanges(toUpserts('bikes', bike));
    await deliverEntries(store, [], { acknowledged: listQueuedEntries(store).map(getVersion) });
    expect(store.state.getState().pendingCount).toBe(1);
  });

  test.each([
    ['edit', { entity: 'bikes', record: bike }],
    ['deletion', { entity: 'bikes', deletedId: bike.id }],
  ])('an acknowledged %s stays queued when an older version is delivered', async (_, change) => {
    const store = await openTestStore();
    await store.saveChanges([change]);
    const acknowledged = listQueuedEntries(store).map(getVersion);
    await deliverEntries(store, toUpserts('bikes', bike), { acknowledged });
    expect(store.state.getState().pendingCount).toBe(1);
  });

  test('an edit made during a push stays queued', async () => {
    const store = await openTestStore();
    await store.saveChanges(toUpserts('bikes', bike));
    const pushedEntries = listQueuedEntries(store);
    await store.saveChanges(toUpserts('bikes', { ...bike, nickname: 'Later' }));
    await deliverEntries(store, pushedEntries, { acknowledged: pushedEntries.map(getVersion) });
    expect(listQueuedEntries(store)).toMatchObject([{ record: { nickname: 'Later' } }]);
  });

  test('a child that arrives before its parent is kept, with its unknown fields', async () => {
    const items = new Map();
    const job = { ...buildJob(), torque: 43 };
    await deliverEntries(await openTestStore({ items }), toUpserts('jobs', job));
    expect(getRecords(await openTestStore({ items }), 'jobs')).toEqual([job]);
  });

  test('a page of 1,000 records notifies subscribers once', async () => {
    const store = await openTestStore();
    const listener = jest.fn();
    store.state.subscribe(listener);
    const logs = Array.from({ length: 1_000 }, () => buildServiceLog());
    await deliverEntries(store, toUpserts('serviceLogs', ...logs));
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('a page for an earlier cursor is ignored', async () => {
    const store = await openTestStore();
    const request = store.createPageRequest();
    await deliverEntries(store, []);
    const entries = toUpserts('bikes', bike);
    const page = { ...request, entries, cursor: 'old', hasMore: false, serverTime: TEST_TIME };
    await store.applyPage(page, new Set());
    expect(getRecords(store, 'bikes')).toEqual([]);
  });
});

describe('identity', () => {
  test("a save keeps the lists of the other bikes' records", async () => {
    const store = await openTestStore();
    const getLogs = () => store.state.getState().records.serviceLogs.byBike.get(bike.id);
    await store.saveChanges(toUpserts('serviceLogs', buildServiceLog({ bikeId: bike.id })));
    const expected = getLogs();
    await store.saveChanges(toUpserts('serviceLogs', buildServiceLog()));
    expect(getLogs()).toBe(expected);
  });

  test("the server's copy of an edit keeps the records", async () => {
    const store = await openTestStore();
    await store.saveChanges(toUpserts('serviceLogs', buildServiceLog({ jobIds: ['job'] })));
    const expected = store.state.getState().records;
    const entries = structuredClone(listQueuedEntries(store));
    await deliverEntries(store, entries, { acknowledged: entries.map(getVersion) });
    expect(store.state.getState().records).toBe(expected);
  });
});

describe('an edit of the default preferences', () => {
  const serverPreferences = buildReminderPrefs({ id: TEST_USER_ID, email: false, soonDays: 7 });
  const expected = [{ email: false, soonDays: 7, odoCheckDays: 3 }];
  const editDefaults = (store) =>
    store.saveChanges(toUpserts('reminderPrefs', { ...store.defaultPreferences, odoCheckDays: 3 }));

  test('is not pushed before the record of the server arrives', async () => {
    const store = await openTestStore();
    await editDefaults(store);
    expect(listPushableEntries(store.state.getState())).toEqual([]);
  });

  test('changes only its own field when that record arrives', async () => {
    const store = await openTestStore();
    await editDefaults(store);
    await deliverEntries(store, toUpserts('reminderPrefs', serverPreferences));
    const entries = listPushableEntries(store.state.getState());
    expect(entries.map(({ record }) => record)).toMatchObject(expected);
  });

  test('keeps its time when that record was sent before the edit', async () => {
    const store = await openTestStore();
    await editDefaults(store);
    const serverTime = '2026-06-01T09:59:00.000Z';
    await deliverEntries(store, toUpserts('reminderPrefs', serverPreferences), { serverTime });
    expect(getRecords(store, 'reminderPrefs')).toMatchObject([{ updatedAt: TEST_TIME }]);
  });

  test('changes only its own field when saved after that record arrived', async () => {
    const store = await openTestStore();
    await deliverEntries(store, toUpserts('reminderPrefs', serverPreferences));
    await editDefaults(store);
    expect(getRecords(store, 'reminderPrefs')).toMatchObject(expected);
  });
});
