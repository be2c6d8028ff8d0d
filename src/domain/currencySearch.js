import {CURRENCIES} from './currencies';
import {filterBySearch} from './text';

/**
 * The currencies whose code, name or countries match. An exactly typed code comes first, then
 * `selectedCode`, then the rest by code.
 */
export function searchCurrencies(searchText, selectedCode) {
  const typedCode = searchText.trim().toUpperCase();
  const getPriority = ({code}) => [selectedCode, typedCode].lastIndexOf(code);
  const matches = filterBySearch(
    CURRENCIES,
    searchText,
    ({code, name, countries}) => `${code} ${name} ${countries.join(' ')}`,
  );
  return [...matches].sort((a, b) => getPriority(b) - getPriority(a));
}
