import {
  differenceInCalendarDays,
  differenceInCalendarMonths,
  endOfMonth,
  startOfMonth,
  subMonths,
  subYears,
} from 'date-fns';
import {addCalendarDays, formatCalendarDate, parseCalendarDate} from './dates';

/** @typedef {{startDate: string, endDate: string}} DateRange Inclusive, YYYY-MM-DD. */

const RANGE_PRESETS = {
  last7Days: today => ({startDate: addCalendarDays(today, -6), endDate: today}),
  last30Days: today => ({
    startDate: addCalendarDays(today, -29),
    endDate: today,
  }),
  last12Months: today => ({
    startDate: formatCalendarDate(
      subMonths(startOfMonth(parseCalendarDate(today)), 11),
    ),
    endDate: today,
  }),
  thisYear: today => ({
    startDate: `${today.slice(0, 4)}-01-01`,
    endDate: today,
  }),
  lastYear: today => {
    const year = Number(today.slice(0, 4)) - 1;
    return {startDate: `${year}-01-01`, endDate: `${year}-12-31`};
  },
};

/**
 * @param {keyof typeof RANGE_PRESETS} preset
 * @param {string} today YYYY-MM-DD
 * @returns {DateRange}
 */
export function getPresetRange(preset, today) {
  return RANGE_PRESETS[preset](today);
}

export function countDaysBetween(startDate, endDate) {
  return differenceInCalendarDays(
    parseCalendarDate(endDate),
    parseCalendarDate(startDate),
  );
}

/** @param {DateRange} range */
export function countRangeDays({startDate, endDate}) {
  return countDaysBetween(startDate, endDate) + 1;
}

/** The part of a range in each calendar month, oldest first. */
export function splitIntoMonths(range) {
  const monthRanges = [];
  let {startDate} = range;
  while (startDate <= range.endDate) {
    const monthEnd = formatCalendarDate(
      endOfMonth(parseCalendarDate(startDate)),
    );
    const endDate = monthEnd < range.endDate ? monthEnd : range.endDate;
    monthRanges.push({startDate, endDate});
    startDate = addCalendarDays(endDate, 1);
  }
  return monthRanges;
}

/** Whether a range starts on the first of a month and ends in its twelfth month. */
export function isTwelveMonthRange({startDate, endDate}) {
  const monthDifference = differenceInCalendarMonths(
    parseCalendarDate(endDate),
    parseCalendarDate(startDate),
  );
  return startDate.endsWith('-01') && monthDifference === 11;
}

function subtractYear(calendarDate) {
  return formatCalendarDate(subYears(parseCalendarDate(calendarDate), 1));
}

/**
 * The period that a range is compared with: the same number of days just before it. Twelve months
 * are compared with the same dates a year earlier, so that both cover the same seasons.
 *
 * @param {DateRange} range
 * @returns {DateRange}
 */
export function getPreviousRange(range) {
  if (isTwelveMonthRange(range)) {
    return {
      startDate: subtractYear(range.startDate),
      endDate: subtractYear(range.endDate),
    };
  }
  return {
    startDate: addCalendarDays(range.startDate, -countRangeDays(range)),
    endDate: addCalendarDays(range.startDate, -1),
  };
}

/** "May 21 – Jun 19", or one date for a range of one day. */
export function formatRange({startDate, endDate}, {formatShortDate}) {
  return startDate === endDate
    ? formatShortDate(startDate)
    : `${formatShortDate(startDate)} – ${formatShortDate(endDate)}`;
}
