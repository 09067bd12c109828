import { systemScheduler } from '@/services/sync/backoff';
import { openLiveUpdates } from '@/services/sync/liveUpdates';

import { createAccount } from '../accounts';
import { buildBike, buildJob, buildServiceLog, buildShop } from '../builders';
import { startNetworkProxy } from '../networkProxy';
import { findKeys } from './memoryStorage';
import { openSyncedDevice, openTestDevice } from './testDevice';

const apiUrl = process.env.TEST_API_URL;
let bike;
let account;

beforeEach(async () => {
  bike = buildBike();
  account = await createAccount({ bikes: [bike] });
});

const openDevice = (options = {}) => openSyncedDevice(apiUrl, account.session, options);

test('5,000 logs saved in chunks reach another device', async () => {
  const device = await openDevice();
  for (let chunk = 0; chunk < 10; chunk++) {
    const logs = Array.from({ length: 500 }, () => buildServiceLog({ bikeId: bike.id }));
    await device.save('serviceLogs', ...logs);
  }
  await device.sync();
  expect(device.getState().pendingCount).toBe(0);
  expect((await openDevice()).getRecords('serviceLogs')).toHaveLength(5_000);
});

test('an unreachable server shows as offline, and the retry delivers the queue', async () => {
  const proxy = await startNetworkProxy();
  const device = await openTestDevice(proxy.url, account.session);
  const stopEngine = device.engine.start();
  proxy.setConnected(false);
  await device.save('shops', buildShop());
  await device.engine.syncNow();
  expect(device.engine.activity.getState()).toMatchObject({ isOffline: true, hasFailed: false });

  proxy.setConnected(true);
  await [...device.scheduler.callbacks][0]();
  stopEngine();
  proxy.close();
  expect(device.engine.activity.getState().isOffline).toBe(false);
  expect((await account.pullRecords()).shops).toHaveLength(1);
});

test('an edit from a clock that is a day ahead is stamped again', async () => {
  const getCurrentTime = () => new Date(Date.now() + 24 * 60 * 60 * 1_000);
  const device = await openTestDevice(apiUrl, account.session, { getCurrentTime });
  await device.save('shops', buildShop());
  await device.sync();
  expect((await account.pullRecords()).shops).toHaveLength(1);
});

test('the deletion of a job that another device logged leaves it deactivated', async () => {
  const job = buildJob({ bikeId: bike.id });
  await account.pushChanges({ jobs: [job] });
  const device = await openDevice();
  await account.pushChanges({
    serviceLogs: [buildServiceLog({ bikeId: bike.id, jobIds: [job.id] })],
  });
  await device.remove('jobs', job.id);
  await device.sync();
  expect(device.getRecords('jobs')).toMatchObject([{ id: job.id, active: false }]);
  expect(device.getState().pendingCount).toBe(0);
});

describe('a rejected record', () => {
  let device;
  let invalidBike;

  beforeEach(async () => {
    invalidBike = buildBike({ year: 1800 });
    device = await openDevice();
    await device.save('bikes', invalidBike);
    await device.save('jobs', buildJob({ bikeId: invalidBike.id }));
    await device.save('shops', buildShop());
    await device.sync();
  });

  test('is reported without its waiting children', () => {
    const expected = [{ id: invalidBike.id, error: { code: 'invalid_field', field: 'year' } }];
    expect(device.getState().rejectedChanges).toMatchObject(expected);
  });

  test('does not block other records', async () => {
    expect((await account.pullRecords()).shops).toHaveLength(1);
  });

  test('syncs with its children once it is fixed', async () => {
    await device.save('bikes', { ...invalidBike, year: 1980 });
    await device.sync();
    expect(device.getState()).toMatchObject({ pendingCount: 0, rejectedChanges: [] });
    expect((await account.pullRecords()).jobs).toHaveLength(1);
  });

  test('is discarded with its children', async () => {
    await device.store.discardChange(invalidBike.id);
    await device.sync();
    expect(device.getState()).toMatchObject({ pendingCount: 0, rejectedChanges: [] });
    expect(device.getRecords('jobs')).toEqual([]);
  });
});

test("discarding a rejected edit returns to the server's version", async () => {
  const device = await openDevice();
  await device.save('bikes', { ...bike, year: 1800 });
  await device.sync();
  await device.store.discardChange(bike.id);
  expect(device.getRecords('bikes')).toEqual([bike]);
});

test('a corrupt cache entry is pulled again', async () => {
  const items = new Map();
  await openDevice({ items });
  items.set(findKeys(items, /cache/)[0], '[{"entity":');
  expect((await openDevice({ items })).getRecords('bikes')).toEqual([bike]);
});

test('a full device still pushes its queue, and reports the failed pull', async () => {
  let isFull = false;
  function beforeWrite() {
    if (isFull) throw new Error('The disk is full.');
  }
  const device = await openDevice({ beforeWrite });
  await device.save('shops', buildShop());
  isFull = true;
  await device.engine.syncNow();
  expect(device.engine.activity.getState().hasFailed).toBe(true);
  expect((await account.pullRecords()).shops).toHaveLength(1);
});

test("a live signal brings another device's record", async () => {
  const device = await openDevice();
  const waitForRecords = (count) =>
    new Promise((resolve) => {
      device.store.state.subscribe(({ records }) => records.shops.byId.size === count && resolve());
    });
  const requestSync = device.engine.syncNow;
  const { token } = account.session;
  const close = openLiveUpdates({ apiUrl, token, scheduler: systemScheduler, requestSync });
  await waitForRecords(0);
  const shop = buildShop();
  await Promise.all([waitForRecords(1), account.pushChanges({ shops: [shop] })]);
  close();
  expect(device.getRecords('shops')).toEqual([shop]);
});
