import currencyCodes from 'currency-codes';

// ISO 4217 also lists funds, metals and test codes, which no customer pays with.
const NON_CURRENCY_CODES = new Set(
  'BOV CHE CHW CLF COU MXV USN UYI UYW XAG XAU XBA XBB XBC XBD XDR XPD XPT XSU XTS XUA XXX'.split(
    ' ',
  ),
);

/** @type {Array<{code: string, name: string, countries: string[], fractionDigits: number}>} */
export const CURRENCIES = currencyCodes.data
  .filter(({code}) => !NON_CURRENCY_CODES.has(code))
  .map(({code, currency, countries, digits}) => ({
    code,
    name: currency,
    countries,
    fractionDigits: digits,
  }));

const CURRENCIES_BY_CODE = new Map(
  CURRENCIES.map(currency => [currency.code, currency]),
);

export function isCurrencyCode(code) {
  return CURRENCIES_BY_CODE.has(code);
}

export function getFractionDigits(currency) {
  return CURRENCIES_BY_CODE.get(currency).fractionDigits;
}

/** The currency of the phone's region, or USD where the region has none. */
export function getDefaultCurrency(deviceLocale) {
  return isCurrencyCode(deviceLocale.currencyCode)
    ? deviceLocale.currencyCode
    : 'USD';
}
