import {formatTimestamp, getNextTimestamp} from '../domain/dates';
import {rescaleAmount} from '../domain/money';
import {RuleError} from '../domain/RuleError';
import {
  findRecord,
  reviseRecord,
  selectRecords,
  storeRecords,
  updateRecord,
} from './records';
import {getSyncCursor} from './syncState';
import {EVENTS, EXPENSES, PRODUCTS, USER_SETTINGS} from './tables';

const SETTINGS_ID = 1;

// Every amount that can exist before the first sale.
const AMOUNT_COLUMNS = [
  {table: PRODUCTS, fields: ['priceMinor', 'unitCostMinor'], minimum: 0},
  {table: EXPENSES, fields: ['amountMinor'], minimum: 1},
  {
    table: EVENTS,
    fields: ['openingCashMinor', 'paidOutCashMinor', 'countedCashMinor'],
    minimum: 0,
  },
  {table: USER_SETTINGS, fields: ['cardFeeFixedMinor'], minimum: 0},
];

/**
 * @returns {Promise<{currency: string, cardFeeBasisPoints: number, cardFeeFixedMinor: number,
 *   updatedAt: string, dirty: boolean}>}
 */
export function getUserSettings(connection) {
  return findRecord(connection, USER_SETTINGS, SETTINGS_ID);
}

/** Stores the defaults if there are no settings. Their epoch `updatedAt` loses to any edit. */
export async function initializeUserSettings(connection, currency) {
  await connection.query(
    `INSERT OR IGNORE INTO user_settings
       (id, currency, card_fee_basis_points, card_fee_fixed_minor, updated_at, dirty)
     VALUES (?, ?, 0, 0, ?, 0)`,
    [SETTINGS_ID, currency, formatTimestamp(0)],
  );
}

/** @param {{cardFeeBasisPoints: number, cardFeeFixedMinor: number}} cardFee */
export async function setCardFee(connection, cardFee) {
  const settings = await getUserSettings(connection);
  await updateRecord(connection, USER_SETTINGS, settings, cardFee);
}

/** True from the first sale on, even if that sale is deleted. */
export async function isCurrencyLocked(connection) {
  const rows = await connection.query('SELECT 1 FROM sales LIMIT 1');
  return rows.length > 0;
}

async function replaceCurrency(connection, currency, applyChanges) {
  const {currency: previousCurrency} = await getUserSettings(connection);
  if (currency === previousCurrency) {
    return;
  }
  if (await isCurrencyLocked(connection)) {
    throw new RuleError(
      'currencyLocked',
      `currency cannot change from ${previousCurrency} to ${currency} after a sale`,
    );
  }
  for (const {table, fields, minimum} of AMOUNT_COLUMNS) {
    const changedRecords = [];
    for (const record of await selectRecords(connection, table, '')) {
      const changes = table === USER_SETTINGS ? {currency} : {};
      for (const field of fields.filter(name => record[name] !== null)) {
        const amount = Math.max(
          minimum,
          rescaleAmount(record[field], previousCurrency, currency),
        );
        if (amount !== record[field]) {
          changes[field] = amount;
        }
      }
      if (Object.keys(changes).length > 0) {
        changedRecords.push(applyChanges(record, changes, table));
      }
    }
    await storeRecords(connection, table, changedRecords);
  }
}

/** Changes the currency as a user edit, keeping the displayed numbers. */
export function changeCurrency(connection, currency) {
  return replaceCurrency(connection, currency, (record, changes) =>
    reviseRecord(connection, record, changes),
  );
}

/**
 * Takes the account's currency, keeping the displayed numbers. This is not an edit, so `updatedAt`
 * stays, unless the phone has synced and the account may hold a record in the previous currency.
 * A rescaled record's then advances by only 1 ms: it replaces that copy, and loses to any edit.
 */
export async function adoptCurrency(connection, currency) {
  const hasSynced = (await getSyncCursor(connection)) !== null;
  await replaceCurrency(connection, currency, (record, changes, table) => {
    const rescaledRecord = {...record, ...changes};
    if (!hasSynced || table === USER_SETTINGS) {
      return rescaledRecord;
    }
    const updatedAt = getNextTimestamp(0, record.updatedAt);
    return {...rescaledRecord, updatedAt, dirty: true};
  });
}
