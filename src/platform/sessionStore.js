import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const SERVICE = 'app.awning.mobile.session';
const USERNAME = 'token';

export const sessionStore = {
  /** @returns {Promise<string | null>} */
  async getToken() {
    const credentials = await getGenericPassword({service: SERVICE});
    return credentials ? credentials.password : null;
  },

  async setToken(token) {
    await setGenericPassword(USERNAME, token, {
      service: SERVICE,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },

  async clearToken() {
    await resetGenericPassword({service: SERVICE});
  },
};
