import {getActiveEvent} from './events';
import {listSales} from './saleLists';
import {getEventTotals, getRangeTotals} from './totals';

const RECENT_SALE_COUNT = 8;

/** The active event's totals and latest sales or, with no active event, those of `day`. */
export async function getTodaySummary(connection, day) {
  const event = await getActiveEvent(connection);
  const totals = event
    ? await getEventTotals(connection, event.id)
    : await getRangeTotals(connection, {startDate: day, endDate: day});
  const recentSales = await listSales(connection, {
    ...(event ? {eventId: event.id} : {day}),
    limit: RECENT_SALE_COUNT,
  });
  return {event, totals, recentSales};
}
