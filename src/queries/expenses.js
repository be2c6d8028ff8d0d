import {getBoothFeeId, isEventBoothFee} from '../domain/expense';
import {
  buildRecord,
  findRecord,
  requireRecord,
  softDeleteRecord,
  storeRecords,
  updateRecord,
} from './records';
import {EVENTS, EXPENSES} from './tables';

const EXPENSE_DEFAULTS = {
  eventId: null,
  note: null,
  includedInUnitCost: false,
  photoId: null,
};

/** The expense, or null. */
export async function getExpense(connection, id) {
  const expense = await findRecord(connection, EXPENSES, id);
  return expense?.deletedAt === null ? expense : null;
}

/** The event's booth fee, or null. */
export function getBoothFee(connection, eventId) {
  return getExpense(connection, getBoothFeeId(eventId));
}

async function insertExpense(connection, fields) {
  const expense = buildRecord(connection, {...EXPENSE_DEFAULTS, ...fields});
  await storeRecords(connection, EXPENSES, [expense]);
  return expense.id;
}

/**
 * Sets the event's one booth fee, dated on the event's date. An amount of 0 deletes it.
 *
 * @param {{amountMinor: number, note?: string|null, photoId?: string|null}} fields
 */
export async function setBoothFee(connection, event, fields) {
  const id = getBoothFeeId(event.id);
  const previous = await findRecord(connection, EXPENSES, id);
  const boothFee = {
    ...fields,
    id,
    category: 'booth_fee',
    eventId: event.id,
    date: event.date,
    deletedAt: null,
  };
  if (fields.amountMinor === 0) {
    if (previous?.deletedAt === null) {
      await softDeleteRecord(connection, EXPENSES, previous);
    }
  } else if (previous) {
    const resetFields = previous.deletedAt ? EXPENSE_DEFAULTS : {};
    await updateRecord(connection, EXPENSES, previous, {
      ...resetFields,
      ...boothFee,
    });
  } else {
    await insertExpense(connection, boothFee);
  }
  return id;
}

/**
 * Creates an expense, or updates the one with `id`. A booth fee with an event is always stored as
 * that event's one booth fee.
 *
 * @returns {Promise<string>} The id under which it is stored.
 */
export async function saveExpense(connection, {id, ...fields}) {
  const previous = id ? await requireRecord(connection, EXPENSES, id) : null;
  const expense = {...EXPENSE_DEFAULTS, ...previous, ...fields};
  const changes = {
    ...fields,
    includedInUnitCost:
      expense.category === 'materials' && expense.includedInUnitCost,
  };
  const event =
    expense.eventId &&
    (await requireRecord(connection, EVENTS, expense.eventId));

  if (isEventBoothFee(expense)) {
    if (previous && id !== getBoothFeeId(event.id)) {
      await softDeleteRecord(connection, EXPENSES, previous);
    }
    const {amountMinor, note, photoId} = expense;
    return setBoothFee(
      connection,
      event,
      previous ? {amountMinor, note, photoId} : changes,
    );
  }
  if (previous) {
    await updateRecord(connection, EXPENSES, previous, changes);
    return id;
  }
  return insertExpense(connection, changes);
}

export async function deleteExpense(connection, id) {
  const expense = await requireRecord(connection, EXPENSES, id);
  await softDeleteRecord(connection, EXPENSES, expense);
}
