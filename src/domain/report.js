import {eachMonthOfInterval, format} from 'date-fns';
import {parseCalendarDate} from './dates';
import {calculateAverageProfit, getMarketKey} from './market';
import {scaleRounded, sumBy} from './money';
import {rankBy} from './ranking';

/** Longer ranges are plotted by month. */
export const MAX_DAILY_CHART_DAYS = 92;

/** The change in whole percent, or null unless the previous figure is positive. */
export function calculatePercentChange(currentMinor, previousMinor) {
  return previousMinor > 0
    ? scaleRounded(currentMinor - previousMinor, 100, previousMinor)
    : null;
}

/** The change in tenths of a percentage point, or null unless the previous margin is positive. */
export function calculateMarginChange(currentTenths, previousTenths) {
  return currentTenths !== null && previousTenths > 0
    ? currentTenths - previousTenths
    : null;
}

/**
 * Groups days into every month from the first day's to the last day's, empty months included.
 *
 * @template {{day: string}} Day
 * @param {Day[]} days Oldest first.
 * @returns {Array<{month: string, days: Day[]}>} `month` is YYYY-MM.
 */
export function groupDaysByMonth(days) {
  if (days.length === 0) {
    return [];
  }
  const months = eachMonthOfInterval({
    start: parseCalendarDate(days[0].day),
    end: parseCalendarDate(days.at(-1).day),
  });
  const daysByMonth = new Map(
    months.map(month => [format(month, 'yyyy-MM'), []]),
  );
  for (const day of days) {
    daysByMonth.get(day.day.slice(0, 7)).push(day);
  }
  return [...daysByMonth].map(([month, monthDays]) => ({
    month,
    days: monthDays,
  }));
}

/** Highest profit first. */
export function rankEvents(events) {
  return rankBy(events, event => event.totals.profitMinor);
}

/**
 * Groups events into markets, with the highest average profit first. A market has the name of its
 * latest event.
 *
 * @param {Array<{name: string, totals: {profitMinor: number}}>} events Oldest first.
 * @returns {Array<{id: string, name: string, eventCount: number, totalProfitMinor: number,
 *   averageProfitMinor: number}>}
 */
export function rankMarkets(events) {
  const eventsByKey = new Map();
  for (const event of events) {
    const key = getMarketKey(event.name);
    eventsByKey.set(key, [...(eventsByKey.get(key) ?? []), event]);
  }
  const markets = [...eventsByKey].map(([id, marketEvents]) => ({
    id,
    name: marketEvents.at(-1).name,
    eventCount: marketEvents.length,
    totalProfitMinor: sumBy(marketEvents, event => event.totals.profitMinor),
    averageProfitMinor: calculateAverageProfit(marketEvents),
  }));
  return rankBy(markets, market => market.averageProfitMinor);
}
