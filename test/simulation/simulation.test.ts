import { ENTITY_NAMES } from '@/store/entries';

import { startRestorableServer } from '../sync/restorableServer';
import { openSyncedDevice } from '../sync/testDevice';
import { runSimulation } from './simulation';

const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 6);
const SEEDS = Array.from({ length: SEED_COUNT }, (_, index) => FIRST_SEED + index);

let server;
beforeAll(async () => {
  server = await startRestorableServer();
});
afterAll(() => server.stop());

function describeDevice(device) {
  const records = ENTITY_NAMES.map((entity) => [entity, device.getRecords(entity)]);
  return { pendingCount: device.getState().pendingCount, ...Object.fromEntries(records) };
}

test.each(SEEDS)('devices converge and keep every confirmed save, seed %i', async (seed) => {
  const session = await server.signIn();
  const { tabs, history } = await runSimulation(server, session, seed);
  const newDevice = await openSyncedDevice(server.apiUrl, session);

  for (const tab of tabs) expect(describeDevice(tab)).toEqual(describeDevice(newDevice));
  expect(history.listViolations(newDevice.getState().records)).toEqual([]);
});
