import {CURRENCIES} from './currencies';
import {filterBySearch} from './text';

const COMMON_CODES = ['USD', 'EUR', 'GBP', 'CAD', 'AUD', 'NZD'];

/**
 * The currencies whose code, name or countries match. An exactly typed code comes first, then
 * `selectedCode`, then COMMON_CODES, then the rest by code.
 */
export function searchCurrencies(searchText, selectedCode) {
  const typedCode = searchText.trim().toUpperCase();
  const leadingCodes = [typedCode, selectedCode, ...COMMON_CODES];
  const getRank = ({code}) =>
    leadingCodes.includes(code)
      ? leadingCodes.indexOf(code)
      : leadingCodes.length;
  const matches = filterBySearch(
    CURRENCIES,
    searchText,
    ({code, name, countries}) => `${code} ${name} ${countries.join(' ')}`,
  );
  return [...matches].sort((a, b) => getRank(a) - getRank(b));
}
