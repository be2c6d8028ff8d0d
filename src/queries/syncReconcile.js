import {getNextTimestamp} from '../domain/dates';
import {endEvent, listActiveEvents} from './events';
import {restoreSoldProducts} from './products';
import {findRecord, selectRecords, storeRecords, updateRecord} from './records';
import {EVENTS, EXPENSES, PRODUCTS} from './tables';

// Both searches start from the deleted rows, so their cost does not grow with the number of sales.
const DELETED_PRODUCTS_IN_SALES = `INDEXED BY products_deleted
  WHERE deleted_at IS NOT NULL AND EXISTS (
    SELECT 1 FROM stock_moves WHERE product_id = products.id AND EXISTS (
      SELECT 1 FROM sales JOIN sale_lines ON sale_id = sales.id
      WHERE sales.id = ref_id AND sales.deleted_at IS NULL AND sale_lines.product_id = products.id
    )
  )`;

const DELETED_EVENTS_IN_USE = `INDEXED BY events_deleted
  WHERE deleted_at IS NOT NULL AND (
    EXISTS (SELECT 1 FROM sales WHERE event_id = events.id AND sales.deleted_at IS NULL) OR
    EXISTS (SELECT 1 FROM expenses WHERE event_id = events.id AND expenses.deleted_at IS NULL)
  )`;

// A dirty event waits until it is pushed. If the server rejects it, two phones would otherwise move
// the fee back and forth forever.
const MISDATED_BOOTH_FEES = `INDEXED BY expenses_booth_fees
  WHERE category = 'booth_fee' AND deleted_at IS NULL AND date != (
    SELECT events.date FROM events
    WHERE events.id = event_id AND events.deleted_at IS NULL AND NOT events.dirty
  )`;

async function findConflicts(connection) {
  return {
    extraActiveEvents: (await listActiveEvents(connection)).slice(1),
    deletedProducts: await selectRecords(
      connection,
      PRODUCTS,
      DELETED_PRODUCTS_IN_SALES,
    ),
    deletedEvents: await selectRecords(
      connection,
      EVENTS,
      DELETED_EVENTS_IN_USE,
    ),
    misdatedBoothFees: await selectRecords(
      connection,
      EXPENSES,
      MISDATED_BOOTH_FEES,
    ),
  };
}

// `updatedAt` advances by only 1 ms, so that a vendor's edit of the fee that has yet to arrive wins.
async function correctBoothFeeDate(connection, boothFee) {
  const {date} = await findRecord(connection, EVENTS, boothFee.eventId);
  const updatedAt = getNextTimestamp(0, boothFee.updatedAt);
  await storeRecords(connection, EXPENSES, [
    {...boothFee, date, updatedAt, dirty: true},
  ]);
}

/** True if edits that were each valid on their own phone contradict each other after a pull. */
export async function hasConflicts(connection) {
  const conflicts = await findConflicts(connection);
  return Object.values(conflicts).some(records => records.length > 0);
}

/**
 * Leaves one active event, restores the deleted products and events that are in use, and gives
 * each booth fee its event's date.
 */
export async function resolveConflicts(connection) {
  const {extraActiveEvents, deletedProducts, deletedEvents, misdatedBoothFees} =
    await findConflicts(connection);
  for (const {id} of extraActiveEvents) {
    await endEvent(connection, {id});
  }
  await restoreSoldProducts(
    connection,
    deletedProducts.map(({id}) => id),
  );
  for (const event of deletedEvents) {
    await updateRecord(connection, EVENTS, event, {
      deletedAt: null,
      status: 'ended',
    });
  }
  for (const boothFee of misdatedBoothFees) {
    await correctBoothFeeDate(connection, boothFee);
  }
}
