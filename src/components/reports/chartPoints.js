import {format} from 'date-fns';
import {parseCalendarDate} from '../../domain/dates';

/**
 * @typedef {object} ChartPoint
 * @property {string} key
 * @property {string} label On the axis.
 * @property {string} title Shown on touch.
 * @property {import('../../queries/totals').Totals} totals
 */

const MONTHS_PER_YEAR = 12;

/** @returns {ChartPoint[]} The report's months if it has them, and otherwise its days. */
export function buildDatePoints({days, months}, formatter) {
  if (months) {
    const pattern = months.length > MONTHS_PER_YEAR ? 'MMM ’yy' : 'MMM';
    return months.map(totals => ({
      key: totals.month,
      label: format(parseCalendarDate(totals.month), pattern),
      title: formatter.formatMonth(totals.month),
      totals,
    }));
  }
  return days.map(totals => ({
    key: totals.day,
    label: formatter.formatMonthDay(totals.day),
    title: formatter.formatDate(totals.day),
    totals,
  }));
}

/** @returns {ChartPoint[]} */
export function buildEventPoints({events}, formatter) {
  return events.map(({id, name, date, totals}) => ({
    key: id,
    label: formatter.formatMonthDay(date),
    title: `${formatter.formatShortDate(date)} · ${name}`,
    totals,
  }));
}
