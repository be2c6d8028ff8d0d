/**
 * Keeps the token in memory, the token in the keychain and the sync session in step.
 *
 * @param {{onUnauthorized: (token: string) => void}} options
 */
export function createTokenSession({api, sessionStore, sync, onUnauthorized}) {
  let token = null;

  function getToken() {
    return token;
  }

  function resumeSync() {
    const sessionToken = token;
    if (sessionToken) {
      sync.openSession(sessionToken, () => onUnauthorized(sessionToken));
    }
  }

  /** The iOS keychain outlives an uninstall, so a token without an owner is discarded. */
  async function restore(hasOwner) {
    if (!hasOwner) {
      await sessionStore.clearToken();
    }
    token = await sessionStore.getToken();
    resumeSync();
  }

  async function begin(newToken) {
    await sessionStore.setToken(newToken);
    token = newToken;
    resumeSync();
  }

  async function end() {
    await sync.closeSession();
    token = null;
    await sessionStore.clearToken();
  }

  /** Runs `task` with sync stopped, then ends the session. If `task` fails, sync resumes. */
  async function endAfter(task) {
    await sync.closeSession();
    try {
      await task();
    } catch (error) {
      resumeSync();
      throw error;
    }
    await end();
  }

  /** Best effort: the phone no longer holds the token, so the vendor does not wait for the answer. */
  function revoke(discardedToken) {
    if (discardedToken) {
      api.deleteSession({token: discardedToken}).catch(() => {});
    }
  }

  return {getToken, restore, begin, end, endAfter, revoke};
}
