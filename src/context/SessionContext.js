import {createRequiredContext} from './createRequiredContext';

/**
 * `useSession()` returns the `{account, photos, sync}` services of services/createCloudServices.js, and
 * never causes a render. To read their state, use the hooks in hooks/useSessionState.js.
 */
export const [SessionContext, useSession] =
  createRequiredContext('SessionContext');
