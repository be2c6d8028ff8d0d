import {WriteSource} from '../../database/createDatabase';
import {getDefaultCurrency} from '../../domain/currencies';
import {compactDatabase, eraseAllTables} from '../../queries/account';

export const CACHED_CURRENCY_KEY = 'currency';

/**
 * Returns the phone to a fresh install. Throws an UnsyncedChangesError, with nothing erased, if
 * more than `confirmedCount` changes are unsynced.
 *
 * @param {import('./createAccountService').AccountContext} context
 */
export async function eraseDevice(context, confirmedCount) {
  const {database, deviceLocale, session, settingsStore, sync} = context;
  await session.endAfter(async () => {
    await database.writeAs(WriteSource.SYNC, eraseAllTables, {
      confirmedCount,
      defaultCurrency: getDefaultCurrency(deviceLocale),
    });
    context.onErase();
  });

  // Everything that is stored outside the tables. In parallel, so that one failure skips no step.
  await Promise.all([
    context.photos.reconcileFiles(),
    context.exportFiles.deleteAll(),
    sync.resetState(),
    settingsStore.removeItem(CACHED_CURRENCY_KEY),
    database.read(compactDatabase),
  ]);
}
