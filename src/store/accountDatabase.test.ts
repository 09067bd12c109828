import { buildBike, buildJob, buildServiceLog, buildShop } from '@test/builders';
import { createMemoryStorage, findKeys } from '@test/sync/memoryStorage';
import {
  deliverEntries,
  getRecordIds,
  getRecords,
  openTestStore,
  TEST_USER_ID,
  toUpserts,
} from '@test/sync/testStore';
import versionOneItems from '@test/sync/versionOneStorage.json';

import { createAccountDatabase } from './accountDatabase';

const bike = buildBike();
const LONGEST_NOTE = '€'.repeat(10_000);

function buildLogs(count, overrides = {}) {
  return toUpserts(
    'serviceLogs',
    ...Array.from({ length: count }, () => buildServiceLog(overrides)),
  );
}

/** Saves 40 long logs, which span several values, and stops after `writeCount` writes. */
async function saveUntilKilled(items, writeCount) {
  await openTestStore({ items });
  let remainingCount = writeCount;
  function beforeWrite() {
    if (remainingCount-- <= 0) throw new Error('The process was killed.');
  }
  const store = await openTestStore({ items, beforeWrite });
  return store.saveChanges(buildLogs(40, { notes: LONGEST_NOTE })).then(
    () => true,
    () => false,
  );
}

test.each([0, 1, 2, 3, 4, 5])('a save killed after %i writes is all or nothing', async (count) => {
  const items = new Map();
  const isConfirmed = await saveUntilKilled(items, count);
  expect(isConfirmed).toBe(count === 5);
  expect(getRecords(await openTestStore({ items }), 'serviceLogs')).toHaveLength(
    isConfirmed ? 40 : 0,
  );
});

test('a restart removes the values of a killed save', async () => {
  const items = new Map();
  await saveUntilKilled(items, 2);
  await openTestStore({ items });
  expect(findKeys(items, /queue/)).toEqual([]);
});

test('a save on a full device fails without effect, and succeeds once there is space', async () => {
  let isFull = false;
  function beforeWrite(_key, value) {
    if (isFull && value !== null) throw new Error('The disk is full.');
  }
  const store = await openTestStore({ beforeWrite });
  isFull = true;
  await expect(store.saveChanges(toUpserts('bikes', buildBike()))).rejects.toThrow('full');
  isFull = false;
  await store.saveChanges(toUpserts('bikes', bike));
  expect(getRecordIds(store, 'bikes')).toEqual([bike.id]);
});

test('a save writes little, however much is cached and queued', async () => {
  let writtenLength = 0;
  const store = await openTestStore({
    beforeWrite: (_, value) => (writtenLength += value?.length ?? 0),
  });
  await deliverEntries(store, buildLogs(3_000));
  await store.saveChanges(buildLogs(3_000));
  writtenLength = 0;
  await store.saveChanges(buildLogs(1));
  expect(writtenLength).toBeLessThan(2_000);
});

test('the longest notes keep every value far below the 2 MB that Android reads', async () => {
  const items = new Map();
  await (await openTestStore({ items })).saveChanges(buildLogs(200, { notes: LONGEST_NOTE }));
  const sizes = [...items.values()].map((value) => Buffer.byteLength(value));
  expect(Math.max(...sizes)).toBeLessThan(400_000);
});

test('many small pages share one cached value', async () => {
  const items = new Map();
  const store = await openTestStore({ items });
  for (const entry of buildLogs(50)) await deliverEntries(store, [entry]);
  expect(findKeys(items, /cache/)).toHaveLength(1);
});

test('two tabs that save at once both keep their records', async () => {
  const storage = createMemoryStorage();
  const tabs = [await openTestStore({ storage }), await openTestStore({ storage })];
  await Promise.all(tabs.flatMap((tab) => buildLogs(5).map((log) => tab.saveChanges([log]))));
  await Promise.all(tabs.map((tab) => tab.refresh()));
  expect(tabs.map((tab) => getRecords(tab, 'serviceLogs').length)).toEqual([10, 10]);
});

test('a store writes nothing after its account was cleared', async () => {
  const items = new Map();
  const store = await openTestStore({ items });
  await createAccountDatabase(createMemoryStorage(items), TEST_USER_ID).clear();
  await expect(deliverEntries(store, toUpserts('bikes', bike))).rejects.toThrow('cleared');
  expect(items.size).toBe(0);
});

describe.each(['[{"entity":"bikes","rec', '{}', '[null]', ''])('a queue value of %j', (text) => {
  async function openCorruptStore(items) {
    const store = await openTestStore({ items });
    await store.saveChanges(toUpserts('shops', buildShop()));
    items.set(findKeys(items, /queue/)[0], text);
    await store.saveChanges(toUpserts('bikes', bike));
    return openTestStore({ items });
  }

  test('is kept and reported, and the other edits stay', async () => {
    const items = new Map();
    const store = await openCorruptStore(items);
    await store.saveChanges(toUpserts('jobs', buildJob()));
    expect(store.state.getState().rejectedChanges).toMatchObject([
      { error: { code: 'unreadable' } },
    ]);
    expect([...items.values()]).toContain(text);
    expect(getRecordIds(store, 'bikes')).toEqual([bike.id]);
  });

  test('can be discarded', async () => {
    const store = await openCorruptStore(new Map());
    await store.discardChange(store.state.getState().rejectedChanges[0].id);
    expect(store.state.getState()).toMatchObject({ rejectedChanges: [], pendingCount: 1 });
  });
});

test('a corrupt manifest keeps the queue and restarts the pull', async () => {
  const items = new Map();
  const store = await openTestStore({ items });
  await deliverEntries(store, toUpserts('shops', buildShop()));
  await store.saveChanges(toUpserts('bikes', bike));
  items.set(findKeys(items, /manifest/)[0], '{"revis');
  const reopenedStore = await openTestStore({ items });
  expect(getRecordIds(reopenedStore, 'bikes')).toEqual([bike.id]);
  expect(reopenedStore.state.getState().snapshot.metadata.cursor).toBeNull();
});

test('data stored in format version 1 opens', async () => {
  const items = new Map(
    Object.entries(versionOneItems).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  const store = await openTestStore({ items });
  expect(getRecords(store, 'bikes')).toMatchObject([{ model: 'MT-07' }]);
  expect(getRecords(store, 'shops')).toEqual([]);
  expect(getRecords(store, 'serviceLogs')).toMatchObject([{ title: 'New tires', shopId: null }]);
  expect(store.state.getState()).toMatchObject({
    pendingCount: 2,
    snapshot: { metadata: { cursor: '3.3.6f1c1d1e-52b1-4c6c-9d55-0a4d3c0f7b21' } },
  });
});
