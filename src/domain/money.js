import {getFractionDigits} from './currencies';

/** value × numerator ÷ denominator for integers, exact, rounded half away from zero. */
export function scaleRounded(value, numerator, denominator) {
  const dividend = BigInt(Math.abs(value)) * BigInt(Math.abs(numerator));
  const divisor = BigInt(Math.abs(denominator));
  const magnitude = Number((dividend * 2n + divisor) / (divisor * 2n));
  const isNegative = value * numerator * denominator < 0 && magnitude > 0;
  return isNegative ? -magnitude : magnitude;
}

export function sumBy(items, getValue) {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

export function convertToMinor(majorUnits, currency) {
  return majorUnits * 10 ** getFractionDigits(currency);
}

/** Keeps the displayed number when the currency changes: USD 8.00 becomes JPY 8. */
export function rescaleAmount(amountMinor, fromCurrency, toCurrency) {
  return scaleRounded(
    amountMinor,
    convertToMinor(1, toCurrency),
    convertToMinor(1, fromCurrency),
  );
}

/** An integer as a plain decimal with no grouping: (-850, 2) gives "-8.50". */
export function formatDecimal(value, fractionDigits, decimalSeparator = '.') {
  const digits = String(Math.abs(value)).padStart(fractionDigits + 1, '0');
  const wholePart = digits.slice(0, digits.length - fractionDigits);
  const fractionPart =
    fractionDigits > 0 ? decimalSeparator + digits.slice(-fractionDigits) : '';
  return `${value < 0 ? '-' : ''}${wholePart}${fractionPart}`;
}
