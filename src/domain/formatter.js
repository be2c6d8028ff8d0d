import {format, isThisYear, parseISO} from 'date-fns';
import {getFractionDigits} from './currencies';
import {getSaleLocalTime, parseCalendarDate} from './dates';
import {convertToMinor, formatDecimal} from './money';
import {parseDecimal} from './parseNumber';

const MINUS_SIGN = '−';
const NO_VALUE = '—';
const MONTH_FIRST_LOCALE = /^en$|-(US|CA|PH)\b/;

function formatSigned(numberFormat, value) {
  return (value < 0 ? MINUS_SIGN : '') + numberFormat.format(Math.abs(value));
}

function createNumberFormatter(languageTag, currency) {
  const fractionDigits = getFractionDigits(currency);
  const minorPerMajor = convertToMinor(1, currency);
  const createFormat = (digits, options) =>
    new Intl.NumberFormat(languageTag, {
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
      ...options,
    });
  const amountFormat = createFormat(fractionDigits, {
    style: 'currency',
    currency,
  });
  const wholeAmountFormat = createFormat(0, {style: 'currency', currency});
  const integerFormat = createFormat(0);
  const tenthsFormat = createFormat(1);
  const decimalSeparator = tenthsFormat.format(1.5).includes(',') ? ',' : '.';

  const formatAmount = amountMinor =>
    amountMinor === null
      ? NO_VALUE
      : formatSigned(amountFormat, amountMinor / minorPerMajor);

  return {
    currency,
    fractionDigits,
    decimalSeparator,
    currencySymbol: wholeAmountFormat
      .format(0)
      .replace(integerFormat.format(0), '')
      .trim(),
    /** "−$14.50", or "—" for null. */
    formatAmount,
    /** "$40" for a whole amount, otherwise as `formatAmount`. */
    formatShortAmount: amountMinor =>
      amountMinor % minorPerMajor === 0
        ? formatSigned(wholeAmountFormat, amountMinor / minorPerMajor)
        : formatAmount(amountMinor),
    /** The text of an amount field: "8.50", or "" for null. */
    formatAmountInput: amountMinor =>
      amountMinor === null
        ? ''
        : formatDecimal(amountMinor, fractionDigits, decimalSeparator),
    /** Basis points as the text of a percent field: 260 gives "2.6". */
    formatPercentInput: basisPoints =>
      String(basisPoints / 100).replace('.', decimalSeparator),
    formatInteger: value => formatSigned(integerFormat, value),
    /** Tenths of a percent as "−125.0%", or "—" for null. */
    formatMargin: tenths =>
      tenths === null
        ? NO_VALUE
        : `${formatSigned(tenthsFormat, tenths / 10)}%`,
    parseAmount: text => parseDecimal(text, {fractionDigits, decimalSeparator}),
    parseInteger: text =>
      parseDecimal(text, {fractionDigits: 0, decimalSeparator}),
    /** A percentage in basis points: "2.6" gives 260. */
    parsePercent: text =>
      parseDecimal(text?.replace('%', ''), {
        fractionDigits: 2,
        decimalSeparator,
      }),
  };
}

function createDateFormatter(languageTag, uses24HourClock) {
  const isMonthFirst = MONTH_FIRST_LOCALE.test(languageTag);
  const dayPattern = isMonthFirst ? 'MMM d' : 'd MMM';
  const yearSuffix = isMonthFirst ? ', yyyy' : ' yyyy';
  const timePattern = uses24HourClock ? 'HH:mm' : 'h:mm a';

  function formatWithYear(calendarDate, pattern) {
    const date = parseCalendarDate(calendarDate);
    return format(date, isThisYear(date) ? pattern : pattern + yearSuffix);
  }

  // The date is arbitrary, and has no daylight-saving gap in any zone.
  const formatClockTime = time =>
    format(parseISO(`2001-01-10T${time}`), timePattern);
  const formatClockHour = (hour, pattern) =>
    format(new Date(2001, 0, 10, hour), pattern);

  return {
    uses24HourClock,
    /** YYYY-MM-DD as "Sat, Jun 19", with the year unless it is the current one. */
    formatDate: date => formatWithYear(date, `EEE, ${dayPattern}`),
    /** YYYY-MM-DD as "Jun 19", with the year unless it is the current one. */
    formatShortDate: date => formatWithYear(date, dayPattern),
    /** YYYY-MM-DD as "Jun 19". */
    formatMonthDay: date => format(parseCalendarDate(date), dayPattern),
    /** YYYY-MM or YYYY-MM-DD as "June 2027". */
    formatMonth: date => format(parseCalendarDate(date), 'MMMM yyyy'),
    /** A timestamp as "10:42 AM" in this phone's time zone. */
    formatTime: timestamp => format(new Date(timestamp), timePattern),
    /** HH:mm as "10:42 AM". */
    formatClockTime,
    /** An hour from 0 to 23 as "1 PM" or "13:00". */
    formatHour: hour =>
      formatClockHour(hour, uses24HourClock ? 'HH:mm' : 'h a'),
    /** An hour from 0 to 23 as "1p" or "13". */
    formatShortHour: hour =>
      formatClockHour(hour, uses24HourClock ? 'H' : 'haaaaa'),
    /** A sale's time on the clock where it was made. */
    formatSaleTime: sale => formatClockTime(getSaleLocalTime(sale).time),
  };
}

/** Formats and parses numbers and dates for one locale and currency. */
export function createFormatter({languageTag, uses24HourClock, currency}) {
  return {
    ...createNumberFormatter(languageTag, currency),
    ...createDateFormatter(languageTag, uses24HourClock),
  };
}

/** @typedef {ReturnType<typeof createFormatter>} Formatter */
