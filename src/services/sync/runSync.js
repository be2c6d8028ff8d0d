import {WriteSource} from '../../database/createDatabase';
import {discardCurrencyChange} from '../../queries/syncCurrency';
import {hasConflicts, resolveConflicts} from '../../queries/syncReconcile';
import {getUserSettings} from '../../queries/userSettings';
import {pullChanges, pullOnePage} from './pullChanges';
import {pushChanges} from './pushChanges';

/**
 * @typedef {object} Progress Reported only for a transfer of several pages.
 * @property {'upload'|'download'} direction
 * @property {number} completedCount Root records.
 * @property {number|null} totalCount Unknown for a download.
 *
 * @typedef {object} Run
 * @property {import('../../api/createApi').Api} api
 * @property {import('../../database/createDatabase').Database} database
 * @property {import('../../api/createApi').Credentials} credentials
 * @property {boolean} isRetry The previous run failed.
 * @property {(progress: Progress) => void} onProgress
 */

// Every pulled page names the account's currency, and storing it adopts that currency or throws.
async function pushInAccountCurrency(run) {
  const {database} = run;
  // Edited settings are newer than the account's, so pushing them would silently undo another
  // phone's currency change.
  if ((await database.read(getUserSettings)).dirty) {
    await pullOnePage(run);
  }
  try {
    return await pushChanges(run);
  } catch (error) {
    if (error.code !== 'currency_mismatch') {
      throw error;
    }
    await database.writeAs(WriteSource.DEVICE, discardCurrencyChange);
    await pullOnePage(run);
    return pushChanges(run);
  }
}

async function exchangeRecords(run) {
  const {database} = run;
  const {currency: previousCurrency} = await database.read(getUserSettings);
  const rejectedRecords = await pushInAccountCurrency(run);
  const cursor = await pullChanges(run);
  const {currency} = await database.read(getUserSettings);
  // Adopting a currency leaves rescaled records to push.
  return currency === previousCurrency
    ? {cursor, rejectedRecords}
    : exchangeRecords(run);
}

/**
 * One run: push, pull, reconcile. Reconciliation is a local edit, which queues the next run.
 *
 * @param {Run} run
 * @returns {Promise<{cursor: string|null, rejectedRecords: import('./pushChanges').RejectedRecord[]}>}
 */
export async function runSync(run) {
  const {database} = run;
  const {cursor, rejectedRecords} = await exchangeRecords(run);
  if (cursor !== null && (await database.read(hasConflicts))) {
    await database.write(resolveConflicts);
  }
  return {cursor, rejectedRecords};
}
