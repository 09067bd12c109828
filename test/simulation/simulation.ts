import { findKeys } from '../sync/memoryStorage';
import { createRandomChanges } from './edits';
import { createNetwork } from './network';
import { createRandom } from './random';
import { createSaveHistory } from './saveHistory';
import { createSimulatedDevice } from './simulatedDevice';

const STEP_COUNT = 400;
const DAY_MS = 24 * 60 * 60 * 1_000;
const CLOCK_SKEWS_MS = [0, DAY_MS, -DAY_MS];
/** After a restore, a record may wait for a parent that only a later device in the round has. */
const FINAL_ROUND_COUNT = 3;

/** Runs three devices through random edits and faults, then lets them sync without faults. */
export async function runSimulation(server, session, seed: number) {
  const { apiUrl } = server;
  const random = createRandom(seed);
  const network = createNetwork(apiUrl);
  const history = createSaveHistory();
  const devices = [];
  for (const [index, clockSkewMs] of CLOCK_SKEWS_MS.entries()) {
    const tabCount = index === 0 ? 2 : 1;
    devices.push(await createSimulatedDevice({ apiUrl, session, network, tabCount, clockSkewMs }));
  }
  const restoreFunctions = [];

  const takeMessage = () => network.takeMessage(random.getInteger(network.getMessageCount()));

  async function saveChanges(_device, tab) {
    await history.saveChanges(tab, createRandomChanges(tab, random));
    void tab.engine.syncNow();
  }

  function backUpOrRestore() {
    if (restoreFunctions.length > 0 && random.getInteger(2)) random.pickItem(restoreFunctions)();
    else restoreFunctions.push(server.backUpAccount(session.user.id));
  }

  async function corruptCache(device) {
    const key = random.pickItem(findKeys(device.items, /cache/));
    if (key) device.items.set(key, '[{"entity":');
    await device.restart();
  }

  const actions = [
    [110, () => takeMessage()?.deliver()],
    [10, () => takeMessage()?.drop()],
    [30, saveChanges],
    [6, (_device, tab) => void tab.engine.syncNow()],
    [6, (_device, tab) => void [...tab.scheduler.callbacks][0]?.()],
    [4, (_device, tab) => tab.store.refresh()],
    [6, (device) => device.killAfterWrites(random.getInteger(6))],
    [3, (device) => (device.isStorageFull = !device.isStorageFull && random.getInteger(2) === 0)],
    [2, (device) => (device.clockSkewMs = random.pickItem(CLOCK_SKEWS_MS))],
    // Together these two faults can destroy the last copy of a record, so each seed has one.
    [2, seed % 2 === 0 ? backUpOrRestore : corruptCache],
  ];

  for (let step = 0; step < STEP_COUNT; step++) {
    const device = random.pickItem(devices);
    if (device.isKilled()) await device.restart();
    await random.pickWeighted(actions)(device, random.pickItem(device.tabs));
    await network.waitUntilIdle();
  }

  for (const device of devices) {
    device.isStorageFull = false;
    await device.restart();
  }
  const tabs = devices.flatMap((device) => device.tabs);
  for (let round = 0; round < FINAL_ROUND_COUNT; round++) {
    tabs.forEach((tab) => void tab.engine.syncNow());
    await network.waitUntilIdle();
    while (network.getMessageCount() > 0) {
      takeMessage().deliver();
      await network.waitUntilIdle();
    }
  }
  return { tabs, history };
}
