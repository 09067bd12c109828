import { createMemoryStorage } from '../sync/memoryStorage';
import { openTestDevice } from '../sync/testDevice';

/** A device with storage that outlives its process, a clock, and one or more browser tabs. */
export async function createSimulatedDevice({ apiUrl, session, network, tabCount, clockSkewMs }) {
  let runningProcess;
  const device = {
    items: new Map(),
    tabs: [],
    clockSkewMs,
    isStorageFull: false,
    restart,
    isKilled: () => runningProcess.isKilled,
    killAfterWrites(writeCount: number) {
      runningProcess.remainingWriteCount = writeCount;
    },
  };

  async function restart() {
    if (runningProcess) runningProcess.isKilled = true;
    const current = { isKilled: false, remainingWriteCount: Infinity };
    runningProcess = current;

    const storage = createMemoryStorage(device.items, (_key, value) => {
      if (current.remainingWriteCount-- <= 0) current.isKilled = true;
      if (current.isKilled) throw new Error('The process was killed.');
      if (device.isStorageFull && value !== null) throw new Error('The disk is full.');
    });
    const client = network.createClient(session.token);
    // Requests that are already in the network may still arrive, but a killed process sends no more.
    client.interceptors.request.use((config) =>
      current.isKilled ? new Promise(() => {}) : config,
    );
    const getCurrentTime = () => new Date(Date.now() + device.clockSkewMs);

    device.tabs = [];
    for (let index = 0; index < tabCount; index++) {
      const tab = await openTestDevice(apiUrl, session, { storage, client, getCurrentTime });
      tab.engine.start();
      device.tabs.push(tab);
    }
  }

  await restart();
  return device;
}
