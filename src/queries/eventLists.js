import {getBoothFeeId} from '../domain/expense';
import {listLatestPerMarket} from '../domain/market';
import {getActiveEvent} from './events';
import {encodeList, findRecord, JSON_LIST, selectRecords} from './records';
import {EVENTS} from './tables';
import {attachEventTotals} from './totals';

/** Returns each event with its `boothFeeMinor`, which is 0 if it has none. */
async function attachBoothFees(connection, events) {
  const rows = await connection.query(
    `SELECT event_id, amount_minor FROM expenses WHERE id IN ${JSON_LIST} AND deleted_at IS NULL`,
    [encodeList(events.map(event => getBoothFeeId(event.id)))],
  );
  const amounts = new Map(rows.map(row => [row.eventId, row.amountMinor]));
  return events.map(event => ({
    ...event,
    boothFeeMinor: amounts.get(event.id) ?? 0,
  }));
}

/** The event with its `boothFeeMinor` and `totals`, or null. */
export async function getEvent(connection, id) {
  const record = await findRecord(connection, EVENTS, id);
  if (!record || record.deletedAt) {
    return null;
  }
  const [event] = await attachEventTotals(
    connection,
    await attachBoothFees(connection, [record]),
  );
  return event;
}

/** The id, name, date and status of every event, latest date first. */
export function listEventNames(connection) {
  return connection.query(
    `SELECT id, name, date, status FROM events WHERE deleted_at IS NULL
     ORDER BY date DESC, started_at DESC, id DESC`,
  );
}

/** The latest event of each market, with its `boothFeeMinor`. */
export async function listLatestMarketEvents(connection) {
  const events = await selectRecords(
    connection,
    EVENTS,
    'WHERE deleted_at IS NULL ORDER BY date DESC, id DESC',
  );
  return attachBoothFees(connection, listLatestPerMarket(events));
}

/** Earliest date first, each with its `boothFeeMinor`. */
export async function listPlannedEvents(connection) {
  const events = await selectRecords(
    connection,
    EVENTS,
    `WHERE status = 'planned' AND deleted_at IS NULL ORDER BY date, created_at, id`,
  );
  return attachBoothFees(connection, events);
}

/** The events that have not ended: the active one, or null, with its `totals`, and the planned ones. */
export async function getOpenEvents(connection) {
  const activeEvent = await getActiveEvent(connection);
  return {
    activeEvent: activeEvent && (await getEvent(connection, activeEvent.id)),
    plannedEvents: await listPlannedEvents(connection),
  };
}

/**
 * One page of ended events with their `totals`, latest date first.
 *
 * @param {{after?: object|null, limit: number}} page `after` is the last event of the previous page.
 */
export async function listEndedEvents(connection, {after, limit}) {
  const events = await selectRecords(
    connection,
    EVENTS,
    `WHERE status = 'ended' AND deleted_at IS NULL
       ${after ? 'AND (date, created_at, id) < (?, ?, ?)' : ''}
     ORDER BY date DESC, created_at DESC, id DESC LIMIT ?`,
    after ? [after.date, after.createdAt, after.id, limit] : [limit],
  );
  return attachEventTotals(connection, events);
}
