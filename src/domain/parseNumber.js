import {isCurrencyCode} from './currencies';

const CURRENCY_SIGN = /^[A-Z]{0,3}[$¢£¥฿﷼￥\u20a0-\u20bf][A-Z]{0,3}$/;
const CURRENCY_WORD = /^(kr|zł|kč|ft|lei|fr|r|rs|rp|rm|円|元)\.?$/i;
const NUMBER_WITH_AFFIXES =
  /^([a-z]{2}\.\s*|[^\d.,]*)([\d.,](?:[\d\s.,'’]*[\d.,])?)(\D*)$/i;
// Groups of three digits, or of two before the last three as in India.
const GROUPED_DIGITS = /^[1-9]\d{0,2}([\s.,'’])(?:\d{2,3}\1)*\d{3}$/;
// Keeps every result a safe integer.
const MAX_DIGIT_COUNT = 15;
/** Longer text is refused before the patterns run, whose time is quadratic in its length. */
export const MAX_NUMBER_LENGTH = 64;

/** Arabic, Persian and East Asian keyboards type their own digits and separators. */
export function convertToAsciiDigits(text) {
  return text
    .replace(/[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g, digit =>
      String(digit.charCodeAt(0) % 16),
    )
    .replace(/[\u066b\uff0e]/g, '.')
    .replace(/\uff0c/g, ',');
}

function isCurrencyAffix(affix) {
  const text = affix.trim();
  return (
    text === '' ||
    CURRENCY_SIGN.test(text) ||
    CURRENCY_WORD.test(text) ||
    isCurrencyCode(text.toUpperCase())
  );
}

/** Returns null for a number such as "1,255" that is valid with either meaning of its separator. */
function splitAtDecimalSeparator(number, {fractionDigits, decimalSeparator}) {
  const index = Math.max(number.lastIndexOf('.'), number.lastIndexOf(','));
  const separator = number[index];
  if (index < 0 || number.indexOf(separator) < index) {
    return [number, ''];
  }
  if (separator !== decimalSeparator && GROUPED_DIGITS.test(number)) {
    return fractionDigits === 3 ? null : [number, ''];
  }
  return [number.slice(0, index), number.slice(index + 1)];
}

/**
 * Reads a non-negative decimal as an integer count of its smallest unit, without floating point.
 * Accepts either decimal separator, digit grouping and a currency sign. `decimalSeparator` decides
 * only the case of a single separator before exactly three digits.
 *
 * @param {string} text
 * @param {{fractionDigits: number, decimalSeparator: '.'|','}} options
 * @returns {{value: number} |
 *   {error: 'empty'|'invalid'|'negative'|'decimalPlaces'|'ambiguous'|'tooLarge'}}
 */
export function parseDecimal(text, options) {
  const trimmedText = convertToAsciiDigits(text ?? '').trim();
  if (trimmedText === '') {
    return {error: 'empty'};
  }
  const match =
    trimmedText.length <= MAX_NUMBER_LENGTH &&
    NUMBER_WITH_AFFIXES.exec(trimmedText);
  if (!match || !/\d/.test(match[2])) {
    return {error: 'invalid'};
  }
  const [, prefix, number, suffix] = match;
  if (/[-−]/.test(prefix)) {
    return {error: 'negative'};
  }
  if (!isCurrencyAffix(prefix) || !isCurrencyAffix(suffix)) {
    return {error: 'invalid'};
  }

  const parts = splitAtDecimalSeparator(number, options);
  if (!parts) {
    return {error: 'ambiguous'};
  }
  const [wholePart, fractionPart] = parts;
  const isWholePartValid =
    /^\d*$/.test(wholePart) || GROUPED_DIGITS.test(wholePart);
  if (!isWholePartValid || !/^\d*$/.test(fractionPart)) {
    return {error: 'invalid'};
  }

  // Extra zeros are harmless, except in "1.000", where the user may mean a thousand.
  const {fractionDigits} = options;
  const extraDigits = fractionPart.slice(fractionDigits);
  if (/[1-9]/.test(extraDigits) || (extraDigits && fractionPart.length === 3)) {
    return {error: 'decimalPlaces'};
  }

  const digits =
    wholePart.replace(/\D/g, '') +
    fractionPart.slice(0, fractionDigits).padEnd(fractionDigits, '0');
  return digits.replace(/^0+/, '').length > MAX_DIGIT_COUNT
    ? {error: 'tooLarge'}
    : {value: Number(digits)};
}
