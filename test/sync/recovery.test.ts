import { randomUUID } from 'node:crypto';

import { adoptPreviousAccounts, rememberExpiredSession } from '@/services/session/previousAccount';

import { buildBike, buildServiceLog, buildShop } from '../builders';
import { createMemoryStorage } from './memoryStorage';
import { startRestorableServer } from './restorableServer';
import { openSyncedDevice } from './testDevice';

let server;
let session;
let storage;
let device;
let bike;

const openNewDevice = () => openSyncedDevice(server.apiUrl, session);
const createLink = async () =>
  (await device.client.post(`/bikes/${bike.id}/links`, { id: randomUUID(), hideCosts: true })).data;

beforeAll(async () => {
  server = await startRestorableServer();
});
afterAll(() => server.stop());

beforeEach(async () => {
  session = await server.signIn();
  storage = createMemoryStorage();
  device = await openSyncedDevice(server.apiUrl, session, { storage });
  bike = buildBike();
  await device.save('bikes', bike);
  await device.sync();
});

test('a server killed during a push loses and duplicates nothing', async () => {
  const logs = Array.from({ length: 2_500 }, () => buildServiceLog({ bikeId: bike.id }));
  await device.save('serviceLogs', ...logs);
  // The trigger holds the second batch inside its transaction until the server is dead.
  server.runSql(`
    CREATE FUNCTION backup.hold_push() RETURNS trigger LANGUAGE plpgsql
      AS 'BEGIN PERFORM pg_sleep(60); RETURN NEW; END';
    CREATE TRIGGER hold_push BEFORE INSERT ON service_logs
      FOR EACH ROW WHEN (NEW.id = '${logs[1_500].id}') EXECUTE FUNCTION backup.hold_push()`);
  const heldPushes = `FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'PgSleep'`;
  const interruptedSync = device.engine.syncNow();
  while (!server.runSql(`SELECT pid ${heldPushes}`))
    await new Promise((next) => setTimeout(next, 50));
  await server.kill();
  expect(await interruptedSync).toMatchObject({ isOk: false, error: { code: 'offline' } });

  server.runSql(
    `SELECT pg_terminate_backend(pid) ${heldPushes}; DROP TRIGGER hold_push ON service_logs`,
  );
  await server.restart();
  await device.sync();
  expect(device.getState().pendingCount).toBe(0);
  expect((await openNewDevice()).getRecords('serviceLogs')).toHaveLength(2_500);
});

describe('after a restore from an older backup', () => {
  test('a device resends its records and edits with their original times', async () => {
    const restore = server.backUpAccount(session.user.id);
    await device.save('bikes', { ...bike, nickname: 'Edited' });
    await device.save('serviceLogs', buildServiceLog({ bikeId: bike.id }));
    await device.sync();
    const expected = [device.getRecords('bikes'), device.getRecords('serviceLogs')];
    restore();
    await device.sync();
    const newDevice = await openNewDevice();
    expect([newDevice.getRecords('bikes'), newDevice.getRecords('serviceLogs')]).toEqual(expected);
  });

  test('a deleted bike stays deleted', async () => {
    const restore = server.backUpAccount(session.user.id);
    await device.remove('bikes', bike.id);
    await device.sync();
    restore();
    await device.sync();
    expect((await openNewDevice()).getRecords('bikes')).toEqual([]);
  });

  test('a device receives changes whose numbers it had already passed', async () => {
    const restore = server.backUpAccount(session.user.id);
    await device.save('shops', buildShop());
    await device.sync();
    restore();
    const otherDevice = await openNewDevice();
    await otherDevice.save('shops', buildShop());
    await otherDevice.sync();
    await device.sync();
    expect(device.getRecords('shops')).toHaveLength(2);
  });

  test('a revoked link is revoked again', async () => {
    const link = await createLink();
    const restore = server.backUpAccount(session.user.id);
    await device.client.post(`/links/${link.id}/revoke`);
    await device.sync();
    restore();
    await device.sync();
    await expect(device.client.get(`/public/${link.token}`)).rejects.toMatchObject({ status: 404 });
    expect(device.getRecords('shareLinks')).toMatchObject([{ id: link.id, active: false }]);
  });

  test('links that the server lacks are forgotten', async () => {
    const restore = server.backUpAccount(session.user.id);
    await createLink();
    await device.client.post(`/links/${(await createLink()).id}/revoke`);
    await device.sync();
    restore();
    await device.sync();
    expect(device.getRecords('shareLinks')).toEqual([]);
  });
});

describe('when the same address signs in with a new user id', () => {
  async function signInAgain() {
    await rememberExpiredSession(storage, session);
    session = await server.signIn(session.user.email);
    const { store, sync } = await openSyncedDevice(server.apiUrl, session, { storage });
    const { apiUrl } = server;
    await adoptPreviousAccounts({ storage, apiUrl, user: session.user, store, requestSync() {} });
    await sync();
    return openNewDevice();
  }

  test('an account that the backup lacks moves to the new one', async () => {
    await device.save('reminderPrefs', { ...device.getRecords('reminderPrefs')[0], soonDays: 9 });
    server.runSql(`DELETE FROM users WHERE id = '${session.user.id}'`);
    const newDevice = await signInAgain();
    expect(newDevice.getRecordIds('bikes')).toEqual([bike.id]);
    expect(newDevice.getRecords('reminderPrefs')).toMatchObject([{ soonDays: 9 }]);
  });

  test('an account that the rider deleted stays deleted', async () => {
    const previousUserId = session.user.id;
    await device.client.delete('/me');
    expect((await signInAgain()).getRecords('bikes')).toEqual([]);
    expect((await storage.getKeys('')).filter((key) => key.includes(previousUserId))).toEqual([]);
  });
});
