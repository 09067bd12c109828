import AsyncStorage from '@react-native-async-storage/async-storage';
import { AxiosError } from 'axios';

import { createApiClient } from '../api/client';
import { deviceStorage } from '../storage/deviceStorage';
import { createScheduleCatalog } from './scheduleCatalog';

const createOnlineClient = () => createApiClient({ apiUrl: process.env.TEST_API_URL });

function createClientWithAdapter(adapter) {
  const client = createOnlineClient();
  client.defaults.adapter = adapter;
  return client;
}

const createOfflineClient = () =>
  createClientWithAdapter(() => Promise.reject(new AxiosError('Network Error')));

/** Starts a catalog as a launch of the app does, and returns its state after one refresh. */
async function launch(client, storage = deviceStorage) {
  const catalog = createScheduleCatalog(storage);
  await catalog.refresh(client);
  return catalog.state.getState();
}

afterEach(() => AsyncStorage.clear());

test('an offline launch has the catalog of the previous one', async () => {
  const expected = await launch(createOnlineClient());

  expect(expected.templates.length).toBeGreaterThan(0);
  expect(await launch(createOfflineClient())).toEqual(expected);
});

test('a current catalog is not downloaded again', async () => {
  const expected = await launch(createOnlineClient());
  const client = createOnlineClient();
  const get = jest.spyOn(client, 'get');

  expect(await launch(client)).toEqual(expected);
  expect((await get.mock.results[0].value).status).toBe(304);
});

test('without a cache or a connection the catalog is missing', async () => {
  expect(await launch(createOfflineClient())).toMatchObject({ status: 'missing', templates: [] });
});

test("a captive portal's page does not replace the catalog", async () => {
  const expected = await launch(createOnlineClient());
  const portalClient = createClientWithAdapter(async () => ({ status: 200, data: '<html>' }));

  expect(await launch(portalClient)).toEqual(expected);
});

test('full storage does not withhold a downloaded catalog', async () => {
  const storage = { ...deviceStorage, setItem: () => Promise.reject(new Error('disk full')) };

  expect((await launch(createOnlineClient(), storage)).status).toBe('ready');
});
