import {addDays, format, parseISO} from 'date-fns';

const MINUTE_MS = 60_000;

/** The phone's calendar date at an instant, as YYYY-MM-DD. */
export function formatCalendarDate(instant) {
  return format(instant, 'yyyy-MM-dd');
}

/** Local midnight of a YYYY-MM-DD date. `new Date(text)` would give UTC midnight. */
export function parseCalendarDate(calendarDate) {
  return parseISO(calendarDate);
}

export function addCalendarDays(calendarDate, dayCount) {
  return formatCalendarDate(addDays(parseCalendarDate(calendarDate), dayCount));
}

export function formatTimestamp(time) {
  return new Date(time).toISOString();
}

/** `time`, or 1 ms after `previousTimestamp` if the clock is not past it. */
export function getNextTimestamp(time, previousTimestamp) {
  const earliestTime = previousTimestamp
    ? Date.parse(previousTimestamp) + 1
    : 0;
  return formatTimestamp(Math.max(time, earliestTime));
}

/**
 * @typedef {{soldAt: string, utcOffsetMinutes: number}} SaleTime
 * @returns {SaleTime} An instant with the phone's offset from UTC at that instant.
 */
export function createSaleTime(time) {
  return {
    soldAt: formatTimestamp(time),
    utcOffsetMinutes: 0 - new Date(time).getTimezoneOffset(),
  };
}

/**
 * The date and time on the clock where the sale was made, whatever this phone's time zone.
 *
 * @param {SaleTime} saleTime
 * @returns {{date: string, time: string}} YYYY-MM-DD and HH:mm
 */
export function getSaleLocalTime({soldAt, utcOffsetMinutes}) {
  const text = formatTimestamp(
    Date.parse(soldAt) + utcOffsetMinutes * MINUTE_MS,
  );
  return {date: text.slice(0, 10), time: text.slice(11, 16)};
}

/**
 * Moves a sale to another local date and time. A sale made in this phone's time zone takes the
 * zone's offset on the new date; one made elsewhere keeps its offset.
 *
 * @param {SaleTime} saleTime
 * @returns {SaleTime}
 */
export function moveSaleTime({soldAt, utcOffsetMinutes}, {date, time}) {
  if (createSaleTime(soldAt).utcOffsetMinutes === utcOffsetMinutes) {
    return createSaleTime(parseISO(`${date}T${time}`));
  }
  const utcTime = Date.parse(`${date}T${time}:00Z`);
  return {
    soldAt: formatTimestamp(utcTime - utcOffsetMinutes * MINUTE_MS),
    utcOffsetMinutes,
  };
}
