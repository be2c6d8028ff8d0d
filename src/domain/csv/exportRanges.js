import {endOfMonth} from 'date-fns';
import {
  addCalendarDays,
  formatCalendarDate,
  parseCalendarDate,
} from '../dates';

/** The preset ranges of an export, by name, for a YYYY-MM-DD `today`. */
export function getExportRanges(today) {
  const yearStart = `${today.slice(0, 4)}-01-01`;
  const monthStart = `${today.slice(0, 7)}-01`;
  const lastYearEnd = addCalendarDays(yearStart, -1);
  const lastMonthEnd = addCalendarDays(monthStart, -1);
  return {
    thisYear: {startDate: yearStart, endDate: today},
    lastYear: {
      startDate: `${lastYearEnd.slice(0, 4)}-01-01`,
      endDate: lastYearEnd,
    },
    thisMonth: {startDate: monthStart, endDate: today},
    lastMonth: {
      startDate: `${lastMonthEnd.slice(0, 7)}-01`,
      endDate: lastMonthEnd,
    },
  };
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
