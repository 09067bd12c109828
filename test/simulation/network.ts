import axios, { AxiosError, getAdapter } from 'axios';

import { createApiClient } from '@/services/api/client';

/** Holds every request and response until the simulation delivers or drops it. */
export function createNetwork(apiUrl: string) {
  const sendRequest = getAdapter(axios.defaults.adapter);
  const messages = [];
  let activeRequest = Promise.resolve();

  function holdMessage() {
    return new Promise((deliver, reject) => {
      messages.push({ deliver, drop: () => reject(new AxiosError('The message was dropped.')) });
    });
  }

  async function transmitRequest(config) {
    await holdMessage();
    const response = sendRequest(config);
    activeRequest = Promise.allSettled([response]);
    await activeRequest;
    await holdMessage();
    return response;
  }

  /** Storage is in memory, so the devices are idle once no request and no microtask remains. */
  async function waitUntilIdle() {
    await new Promise(setImmediate);
    await activeRequest;
    await new Promise(setImmediate);
  }

  return {
    waitUntilIdle,
    getMessageCount: () => messages.length,
    takeMessage: (index: number) => messages.splice(index, 1)[0],
    createClient(token: string) {
      const client = createApiClient({ apiUrl, token });
      client.defaults.adapter = transmitRequest;
      return client;
    },
  };
}
