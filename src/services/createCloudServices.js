import {createApi} from '../api/createApi';
import {createAccountService} from './account/createAccountService';
import {createPhotoService} from './photos/createPhotoService';
import {createSyncService} from './sync/createSyncService';

/**
 * Builds the account, sync and photo services from the platform services. None does anything until
 * `account.start()`.
 */
export function createCloudServices(platformServices) {
  const {apiBaseUrl, apiTransport} = platformServices;
  const api = createApi(apiBaseUrl, apiTransport);
  const photos = createPhotoService(platformServices);
  const sync = createSyncService({...platformServices, api, photos});
  const account = createAccountService({
    ...platformServices,
    api,
    photos,
    sync,
  });
  return {account, photos, sync};
}
