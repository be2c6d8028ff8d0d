import {createAsyncStorage} from '@react-native-async-storage/async-storage';

const storage = createAsyncStorage('settings');

/** Stores JSON values by key. getItem resolves to null for a missing key. */
export const settingsStore = {
  async getItem(key) {
    const json = await storage.getItem(key);
    return json === null ? null : JSON.parse(json);
  },

  setItem(key, value) {
    return storage.setItem(key, JSON.stringify(value));
  },

  removeItem(key) {
    return storage.removeItem(key);
  },
};
