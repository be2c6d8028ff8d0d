import {getOwner, getStoredAccountState} from '../../queries/account';
import {createObjectStore} from '../createObjectStore';
import {AccountStatus} from './AccountStatus';
import {createSettingsActions} from './createSettingsActions';
import {createSignInActions} from './createSignInActions';
import {createTokenSession} from './createTokenSession';
import {createWelcomeActions} from './createWelcomeActions';
import {convertErrorToResult, Outcome} from './Outcome';

/**
 * @typedef {object} AccountState
 * @property {string} status An AccountStatus.
 * @property {string|null} email The owner's address.
 * @property {boolean} hasPassedWelcome
 * @property {{email: string, lockedUntil: number}|null} codeLock The last lock, which may have ended.
 * @property {number} eraseCount Increases with each erase, after which cached data must be dropped.
 *
 * @typedef {object} AccountContext The platform services, `api`, `photos` and `sync`, plus:
 * @property {ReturnType<typeof createObjectStore>} store
 * @property {ReturnType<typeof createTokenSession>} session
 * @property {() => void} onErase
 */

/** @type {AccountState} */
const INITIAL_STATE = {
  status: AccountStatus.LOADING,
  email: null,
  hasPassedWelcome: false,
  codeLock: null,
  eraseCount: 0,
};

/**
 * Sign-in, sign-out and the other changes of ownership, which run one at a time. Each action
 * resolves to `{outcome}`, and rejects only for a storage failure or a RuleError.
 */
export function createAccountService(services) {
  const {database, photos, sync} = services;
  const store = createObjectStore(INITIAL_STATE);
  const session = createTokenSession({
    ...services,
    onUnauthorized: handleUnauthorized,
  });
  let eraseCount = 0;
  const context = {
    ...services,
    store,
    session,
    onErase: () => (eraseCount += 1),
  };
  let queueTail = Promise.resolve();

  function getStatus(email) {
    if (!email) {
      return AccountStatus.NO_ACCOUNT;
    }
    return session.getToken() ? AccountStatus.SIGNED_IN : AccountStatus.EXPIRED;
  }

  async function runAction(action, args) {
    try {
      return (await action(...args)) ?? {outcome: Outcome.DONE};
    } catch (error) {
      return convertErrorToResult(error);
    } finally {
      const storedState = await database.read(getStoredAccountState);
      store.setState({
        ...storedState,
        eraseCount,
        status: getStatus(storedState.email),
      });
    }
  }

  function enqueueAction(action, args = []) {
    const result = queueTail.then(() => runAction(action, args));
    queueTail = result.catch(() => {});
    return result;
  }

  function handleUnauthorized(refusedToken) {
    enqueueAction(async () => {
      if (session.getToken() === refusedToken) {
        await session.end();
      }
    });
  }

  /** Loads the stored state, and starts syncing if there is a token. */
  async function start() {
    await photos.reconcileFiles();
    await sync.start();
    await session.restore(Boolean(await database.read(getOwner)));
  }

  const actions = {
    start,
    stop: sync.stop,
    ...createSignInActions(context),
    ...createSettingsActions(context),
  };
  const queuedActions = Object.entries(actions).map(([name, action]) => [
    name,
    (...args) => enqueueAction(action, args),
  ]);
  return {
    getState: store.getState,
    subscribe: store.subscribe,
    ...createWelcomeActions(context),
    ...Object.fromEntries(queuedActions),
  };
}
