import {WriteSource} from '../../database/createDatabase';
import {normalizeEmail} from '../../domain/signIn';
import {
  assignOwner,
  countUnsyncedChanges,
  getOwner,
  setCodeLock,
} from '../../queries/account';
import {eraseDevice} from './eraseDevice';
import {Outcome} from './Outcome';

// The fifth wrong code is an invalid_code that has a Retry-After header.
function isCodeLockError({code, retryAfterMs}) {
  return ['invalid_code', 'code_locked'].includes(code) && retryAfterMs > 0;
}

/** @param {import('./createAccountService').AccountContext} context */
export function createSignInActions(context) {
  const {api, database, session, store} = context;
  // A verified sign-in that waits for the vendor's decision. It is never stored.
  let pendingSignIn = null;

  function isCodeLocked(email) {
    const {codeLock} = store.getState();
    return (
      codeLock?.email === email && codeLock.lockedUntil > database.getTime()
    );
  }

  async function finishSignIn() {
    const {token, ...account} = pendingSignIn;
    // The old token goes first: after a crash here it must not sync the new owner's records.
    await session.end();
    await database.writeAs(WriteSource.SYNC, assignOwner, account);
    await session.begin(token);
    pendingSignIn = null;
  }

  async function checkOwner({userId, email}) {
    const owner = await database.read(getOwner);
    if (!owner || owner.userId === userId) {
      return null;
    }
    const unsyncedCount = await database.read(countUnsyncedChanges);
    return owner.email === email
      ? {outcome: Outcome.ACCOUNT_RECREATED, unsyncedCount}
      : {outcome: Outcome.OTHER_OWNER, ownerEmail: owner.email, unsyncedCount};
  }

  /** After OTHER_OWNER, ACCOUNT_RECREATED or CURRENCY_MISMATCH, one of the next three must follow. */
  async function verifyCode(typedEmail, code) {
    const email = normalizeEmail(typedEmail);
    if (isCodeLocked(email)) {
      return {outcome: Outcome.CODE_LOCKED};
    }
    try {
      pendingSignIn = {...(await api.verifyCode(email, code)), email};
    } catch (error) {
      if (!isCodeLockError(error)) {
        throw error;
      }
      const lockedUntil = database.getTime() + error.retryAfterMs;
      await database.writeAs(WriteSource.DEVICE, setCodeLock, {
        email,
        lockedUntil,
      });
      return {outcome: Outcome.CODE_LOCKED};
    }
    return (await checkOwner(pendingSignIn)) ?? finishSignIn();
  }

  /** Uploads the phone's records to the new account. Another address's records are refused. */
  async function keepRecordsAndSignIn() {
    const conflict = await checkOwner(pendingSignIn);
    return conflict?.outcome === Outcome.OTHER_OWNER
      ? conflict
      : finishSignIn();
  }

  /** @param {number} [confirmedCount] The `unsyncedCount` that the vendor agreed to lose. */
  async function eraseAndSignIn(confirmedCount = 0) {
    const previousToken = session.getToken();
    await eraseDevice(context, confirmedCount);
    await finishSignIn();
    session.revoke(previousToken);
  }

  function cancelSignIn() {
    session.revoke(pendingSignIn?.token);
    pendingSignIn = null;
  }

  return {
    verifyCode,
    keepRecordsAndSignIn,
    eraseAndSignIn,
    cancelSignIn,
  };
}
