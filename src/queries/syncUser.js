import {storeRecords} from './records';
import {isCurrencyChangePending, matchAccountCurrency} from './syncCurrency';
import {USER_SETTINGS} from './tables';
import {getUserSettings} from './userSettings';

/** True if a pulled `user` record differs from this phone's settings. */
export async function hasUserChanges(connection, user) {
  const settings = await getUserSettings(connection);
  return Object.entries(user).some(
    ([field, value]) => settings[field] !== value,
  );
}

/**
 * Adopts the currency of a pulled `user` record, and stores it if it is at least as new as the
 * settings. Does nothing while this phone has a currency change to push.
 */
export async function applyPulledUser(connection, user) {
  if (await isCurrencyChangePending(connection, user)) {
    return;
  }
  await matchAccountCurrency(connection, user.currency);
  const settings = await getUserSettings(connection);
  if (user.updatedAt >= settings.updatedAt) {
    await storeRecords(connection, USER_SETTINGS, [
      {...settings, ...user, dirty: false},
    ]);
  }
}
