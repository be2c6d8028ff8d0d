import {createApi} from '../api/createApi';
import {createAccountService} from './account/createAccountService';
import {createSyncService} from './sync/createSyncService';

/**
 * Builds the account and sync services from the platform services. Neither does anything until
 * `account.start()`.
 */
export function createCloudServices(platformServices) {
  const {apiBaseUrl, apiTransport} = platformServices;
  const api = createApi(apiBaseUrl, apiTransport);
  const sync = createSyncService({...platformServices, api});
  const account = createAccountService({...platformServices, api, sync});
  return {account, sync};
}
