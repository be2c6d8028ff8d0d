import {randomUUID} from 'node:crypto';
import {AxiosError} from 'axios';
import {createCloudServices} from '../src/services/createCloudServices';
import {createFakeExportFiles} from './createFakeExportFiles';
import {createTestClock, createTestDatabase} from './factories';
import {createFakePhotoFiles, createFakePhotoPicker} from './fakePhotos';
import {
  createFakeNetworkMonitor,
  createFakeSessionStore,
  createFakeSettingsStore,
  createFakeSockets,
} from './fakeServices';

export const TEST_EMAIL = 'maya@example.com';

export function createUniqueEmail() {
  return `${randomUUID()}@example.com`;
}

export function createNetworkError() {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

/**
 * The real queries and services on their own SQLite database, with fake platform services.
 * Call `stop` when done.
 *
 * Set `phone.intercept = (config, send) => response` to lose, hold or alter requests.
 *
 * @param {{baseUrl: string, adapter: Function, readCode: (email: string) => Promise<string>}} server
 * @param {object} [options] Those of createTestDatabase, and platform services to use instead.
 */
export async function createTestPhone(
  server,
  {
    currency = 'USD',
    clock = createTestClock(),
    driver,
    createId,
    createSocket,
    ...overrides
  } = {},
) {
  const fakeSockets = createFakeSockets();
  const services = {
    apiBaseUrl: server.baseUrl,
    apiTransport: {
      adapter: sendRequest,
      createSocket: createSocket ?? fakeSockets.createSocket,
    },
    database: await createTestDatabase({currency, clock, driver, createId}),
    deviceLocale: {currencyCode: currency},
    exportFiles: createFakeExportFiles(),
    networkMonitor: createFakeNetworkMonitor(),
    photoFiles: createFakePhotoFiles(),
    photoPicker: createFakePhotoPicker(),
    sessionStore: createFakeSessionStore(),
    settingsStore: createFakeSettingsStore(),
    ...overrides,
  };

  async function sendRequest(config) {
    phone.requestUrls.push(config.url);
    if (!services.networkMonitor.isOnline()) {
      throw createNetworkError();
    }
    const send = () => server.adapter(config);
    return phone.intercept ? phone.intercept(config, send) : send();
  }

  const phone = {
    ...services,
    ...createCloudServices(services),
    clock,
    sockets: fakeSockets.sockets,
    requestUrls: [],
    intercept: null,

    /** Resolves to the result of verifyCode, after the first sync. */
    async signIn(email = TEST_EMAIL) {
      await phone.account.requestCode(email);
      const result = await phone.account.verifyCode(
        email,
        await server.readCode(email),
      );
      await phone.sync.waitUntilIdle();
      return result;
    },
    /** Resolves after the run that a reconnection starts. */
    async setOnline(isOnline) {
      await phone.sync.waitUntilIdle();
      services.networkMonitor.setOnline(isOnline);
      await phone.sync.waitUntilIdle();
    },
    /** Drops all state in memory, as a relaunch does. */
    async restart() {
      await phone.stop();
      Object.assign(phone, createCloudServices(services));
      await phone.account.start();
    },
    stop: () => phone.account.stop(),
  };
  await phone.account.start();
  return phone;
}
