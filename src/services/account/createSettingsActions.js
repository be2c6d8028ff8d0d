import {WriteSource} from '../../database/createDatabase';
import {getOwner, removeOwner} from '../../queries/account';
import {changeAccountCurrency} from '../../queries/syncCurrency';
import {SyncStatus} from '../sync/SyncStatus';
import {eraseDevice} from './eraseDevice';
import {Outcome} from './Outcome';

function getSyncFailure(status) {
  return {
    outcome:
      status === SyncStatus.OFF ? Outcome.SESSION_EXPIRED : Outcome.SYNC_FAILED,
  };
}

/** @param {import('./createAccountService').AccountContext} context */
export function createSettingsActions(context) {
  const {api, database, session, sync} = context;

  /**
   * Syncs, erases the phone and revokes the token. The token is revoked last, so that it can
   * still upload a sale that stopped the erase.
   *
   * @param {object} [consent]
   * @param {number} [consent.confirmedCount] The `unsyncedCount` that the vendor agreed to lose.
   * @param {boolean} [consent.allowsExpiredSession] A refused token can mean that the account was
   *   deleted, and then even the synced records exist only on this phone.
   */
  async function signOut({confirmedCount = 0, allowsExpiredSession} = {}) {
    const token = session.getToken();
    const status = await sync.syncNow();
    if (status === SyncStatus.OFF && !allowsExpiredSession) {
      return {outcome: Outcome.SESSION_EXPIRED};
    }
    await sync.waitForPhotoUploads();
    await eraseDevice(context, confirmedCount);
    session.revoke(token);
  }

  /** For a phone without an account. With one, unsynced changes stop it as they stop a sign-out. */
  function eraseData() {
    return eraseDevice(context, 0);
  }

  /** @param {{keepRecords: boolean}} options */
  async function deleteAccount({keepRecords}) {
    const token = session.getToken();
    if (!token) {
      return {outcome: Outcome.SESSION_EXPIRED};
    }
    if (keepRecords) {
      const status = await sync.syncNow();
      // A phone in another currency can never complete a sync, and keeps what it has.
      if (![SyncStatus.SYNCED, SyncStatus.CURRENCY_MISMATCH].includes(status)) {
        return getSyncFailure(status);
      }
      // The account may hold the only copy of a photo.
      await sync.waitUntilIdle();
      if (sync.getState().photoDownloadError) {
        return {outcome: Outcome.SYNC_FAILED};
      }
    }
    await session.endAfter(() => api.deleteAccount({token}));
    if (keepRecords) {
      await database.writeAs(WriteSource.DEVICE, removeOwner);
      await sync.resetState();
    } else {
      await eraseDevice(context, Infinity);
    }
  }

  /** Rejects with the RuleError `currencyLocked` if the phone has a sale, or the sync brings one. */
  async function changeCurrency(currency) {
    if (await database.read(getOwner)) {
      const status = await sync.syncNow();
      if (status !== SyncStatus.SYNCED) {
        return getSyncFailure(status);
      }
    }
    await database.write(changeAccountCurrency, currency);
  }

  return {signOut, eraseData, deleteAccount, changeCurrency};
}
