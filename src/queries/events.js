import {getNextTimestamp} from '../domain/dates';
import {RuleError} from '../domain/RuleError';
import {getBoothFee, setBoothFee} from './expenses';
import {
  buildRecord,
  getTimestamp,
  requireRecord,
  selectRecords,
  softDeleteRecord,
  storeRecords,
  updateRecord,
} from './records';
import {EVENTS, EXPENSES} from './tables';
import {getEventTotals} from './totals';

/** Latest start first. There are several only between a pull and its reconciliation. */
export function listActiveEvents(connection) {
  return selectRecords(
    connection,
    EVENTS,
    `WHERE status = 'active' AND deleted_at IS NULL ORDER BY started_at DESC, id DESC`,
  );
}

export async function getActiveEvent(connection) {
  const [event] = await listActiveEvents(connection);
  return event ?? null;
}

/**
 * @param {{name: string, date: string, boothFeeMinor?: number}} draft Event fields.
 * @returns {Promise<string>} The id of the planned event.
 */
export async function createEvent(connection, {boothFeeMinor = 0, ...fields}) {
  const event = buildRecord(connection, {...fields, status: 'planned'});
  await storeRecords(connection, EVENTS, [event]);
  await setBoothFee(connection, event, {amountMinor: boothFeeMinor});
  return event.id;
}

/** Pass only the fields that the user changed. The booth fee follows the event's date. */
export async function updateEvent(connection, {id, boothFeeMinor, ...changes}) {
  const previous = await requireRecord(connection, EVENTS, id);
  // A date that synced in while the form was open can be on the wrong side of the other one.
  const {date, endDate} = {...previous, ...changes};
  const event = await updateRecord(connection, EVENTS, previous, {
    ...changes,
    endDate: endDate !== null && endDate < date ? null : endDate,
  });
  const boothFee = await getBoothFee(connection, id);
  await setBoothFee(connection, event, {
    amountMinor: boothFeeMinor ?? boothFee?.amountMinor ?? 0,
  });
}

/** The other fields are the optional cash count. An event that has ended keeps its `endedAt`. */
export async function endEvent(connection, {id, ...cashCount}) {
  const event = await requireRecord(connection, EVENTS, id);
  await updateRecord(connection, EVENTS, event, {
    ...cashCount,
    status: 'ended',
    endedAt: event.endedAt ?? getTimestamp(connection),
  });
}

/** Makes the event active, and ends the one that was. New sales would invalidate a cash count, so it is cleared. */
export async function startEvent(connection, id) {
  const event = await requireRecord(connection, EVENTS, id);
  const activeEvents = await listActiveEvents(connection);
  for (const activeEvent of activeEvents.filter(other => other.id !== id)) {
    await endEvent(connection, {id: activeEvent.id});
  }
  await updateRecord(connection, EVENTS, event, {
    status: 'active',
    startedAt: getNextTimestamp(
      connection.getTime(),
      activeEvents[0]?.startedAt,
    ),
    endedAt: null,
    countedCashMinor: null,
  });
}

/**
 * Creates an event, or updates the one with `id`, and starts it if `startsNow` is set.
 *
 * @returns {Promise<string>} The event id.
 */
export async function saveEvent(connection, {id, startsNow, ...fields}) {
  const eventId = id ?? (await createEvent(connection, fields));
  if (id) {
    await updateEvent(connection, {id, ...fields});
  }
  if (startsNow) {
    await startEvent(connection, eventId);
  }
  return eventId;
}

/** Deletes an event that has no sales, together with its expenses. */
export async function deleteEvent(connection, id) {
  const event = await requireRecord(connection, EVENTS, id);
  const {saleCount} = await getEventTotals(connection, id);
  if (saleCount > 0) {
    throw new RuleError('eventHasSales', `event ${id} has ${saleCount} sales`);
  }
  const expenses = await selectRecords(
    connection,
    EXPENSES,
    'WHERE event_id = ? AND deleted_at IS NULL',
    [id],
  );
  for (const expense of expenses) {
    await softDeleteRecord(connection, EXPENSES, expense);
  }
  await softDeleteRecord(connection, EVENTS, event);
}
