import {getDeviceState, setDeviceState} from './deviceState';
import {
  adoptCurrency,
  changeCurrency,
  getUserSettings,
  isCurrencyLocked,
} from './userSettings';

const CURRENCY_CHANGE_KEY = 'currencyChange';
const ADOPTED_CURRENCY_KEY = 'adoptedCurrency';

/** The phone has a sale in a currency other than the account's. */
export class CurrencyMismatchError extends Error {
  constructor(phoneCurrency, accountCurrency) {
    super(
      `phone currency ${phoneCurrency} is locked; the account uses ${accountCurrency}`,
    );
    this.name = 'CurrencyMismatchError';
    this.phoneCurrency = phoneCurrency;
    this.accountCurrency = accountCurrency;
  }
}

/** Changes the currency, and records the change so that a pull does not take it for a mismatch. */
export async function changeAccountCurrency(connection, currency) {
  const {currency: previousCurrency} = await getUserSettings(connection);
  await changeCurrency(connection, currency);
  const {updatedAt} = await getUserSettings(connection);
  await setDeviceState(connection, CURRENCY_CHANGE_KEY, {
    previousCurrency,
    updatedAt,
  });
}

export function discardCurrencyChange(connection) {
  return setDeviceState(connection, CURRENCY_CHANGE_KEY, null);
}

/** True if this phone replaced the currency of `accountUser` and has yet to push the change. */
export async function isCurrencyChangePending(connection, accountUser) {
  const change = await getDeviceState(connection, CURRENCY_CHANGE_KEY);
  const {currency, dirty} = await getUserSettings(connection);
  return (
    dirty &&
    currency !== accountUser.currency &&
    change?.previousCurrency === accountUser.currency &&
    change.updatedAt > accountUser.updatedAt
  );
}

/** Adopts the account's currency. Throws a CurrencyMismatchError if a sale prevents it. */
export async function matchAccountCurrency(connection, accountCurrency) {
  const {currency} = await getUserSettings(connection);
  if (currency === accountCurrency) {
    return;
  }
  if (await isCurrencyLocked(connection)) {
    throw new CurrencyMismatchError(currency, accountCurrency);
  }
  await adoptCurrency(connection, accountCurrency);
  await setDeviceState(connection, ADOPTED_CURRENCY_KEY, accountCurrency);
}

/** @returns {Promise<string|null>} An adopted currency that the vendor has not been told of. */
export function getAdoptedCurrency(connection) {
  return getDeviceState(connection, ADOPTED_CURRENCY_KEY);
}

export function clearAdoptedCurrency(connection) {
  return setDeviceState(connection, ADOPTED_CURRENCY_KEY, null);
}
