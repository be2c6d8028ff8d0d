import {createDatabase} from '../../src/database/createDatabase';
import {browserDatePicker} from './browserDatePicker';
import {browserFilePicker} from './browserFilePicker';
import {browserPhotoPicker} from './browserPhotoPicker';
import {createBrowserDriver} from './createBrowserDriver';
import {createBrowserExportFiles} from './createBrowserExportFiles';
import {createBrowserPhotoFiles} from './createBrowserPhotoFiles';

const REGION_CURRENCIES = {
  AU: 'AUD',
  CA: 'CAD',
  DE: 'EUR',
  FR: 'EUR',
  GB: 'GBP',
  JP: 'JPY',
  KW: 'KWD',
};

function createSettingsStore(storageName) {
  const getKey = key => `${storageName}:${key}`;
  return {
    getItem: async key => JSON.parse(localStorage.getItem(getKey(key))),
    setItem: async (key, value) =>
      localStorage.setItem(getKey(key), JSON.stringify(value)),
    removeItem: async key => localStorage.removeItem(getKey(key)),
  };
}

function createSessionStore(storageName) {
  const store = createSettingsStore(`${storageName}:session`);
  return {
    getToken: () => store.getItem('token'),
    setToken: token => store.setItem('token', token),
    clearToken: () => store.removeItem('token'),
  };
}

const networkMonitor = {
  subscribe(listener) {
    const notify = () => listener(navigator.onLine);
    const controller = new AbortController();
    window.addEventListener('online', notify, {signal: controller.signal});
    window.addEventListener('offline', notify, {signal: controller.signal});
    return () => controller.abort();
  },
};

function getDeviceLocale() {
  const languageTag = navigator.language;
  const {hour12} = new Intl.DateTimeFormat(languageTag, {
    hour: 'numeric',
  }).resolvedOptions();
  return {
    languageTag,
    currencyCode:
      REGION_CURRENCIES[new Intl.Locale(languageTag).maximize().region] ??
      'USD',
    uses24HourClock: !hour12,
  };
}

/** A browser has no such hardware, so the calls are shown as attributes of the page's body. */
function recordCall(name, value) {
  document.body.dataset[name] = value;
}

/** Stand-ins for the services that index.js passes on a phone. Each `storageName` is one phone. */
export function createBrowserServices(storageName) {
  return {
    apiBaseUrl: import.meta.env.VITE_API_BASE_URL ?? 'http://127.0.0.1:8080',
    database: createDatabase(async () => createBrowserDriver(storageName)),
    datePicker: browserDatePicker,
    deviceLocale: getDeviceLocale(),
    exportFiles: createBrowserExportFiles(),
    filePicker: browserFilePicker,
    haptics: {
      playTick: () => recordCall('haptic', 'tick'),
      playSuccess: () => recordCall('haptic', 'success'),
    },
    keepAwake: {
      activate: () => recordCall('keepAwake', 'true'),
      deactivate: () => recordCall('keepAwake', 'false'),
    },
    networkMonitor,
    photoFiles: createBrowserPhotoFiles(storageName),
    photoPicker: browserPhotoPicker,
    sessionStore: createSessionStore(storageName),
    settingsStore: createSettingsStore(storageName),
  };
}
