import {createDatabase} from '../src/database/createDatabase';
import {createEvent, startEvent} from '../src/queries/events';
import {saveExpense} from '../src/queries/expenses';
import {createProduct, getProduct} from '../src/queries/products';
import {createSale} from '../src/queries/sales';
import {initializeUserSettings} from '../src/queries/userSettings';
import {createNodeDriver} from './createNodeDriver';

/** The date of a test clock's default time, in every time zone from UTC−11 to UTC+11. */
export const TEST_DATE = '2027-06-12';

/** A clock that moves only when told to. */
export function createTestClock(timestamp = `${TEST_DATE}T12:00:00.000Z`) {
  let time = Date.parse(timestamp);
  return {
    getTime: () => time,
    setTime(nextTimestamp) {
      time = Date.parse(nextTimestamp);
    },
    advanceTime(durationMs) {
      time += durationMs;
    },
  };
}

export async function createTestDatabase({
  currency = 'USD',
  clock = createTestClock(),
  driver = createNodeDriver(),
  createId,
} = {}) {
  const database = createDatabase(async () => driver, {
    getTime: clock.getTime,
    createId,
  });
  await database.write(initializeUserSettings, currency);
  return database;
}

/** @returns {Promise<object>} The stored product. */
export async function addProduct(database, fields) {
  const id = await database.write(createProduct, {
    name: 'Honey jar',
    priceMinor: 800,
    unitCostMinor: 300,
    stock: 10,
    ...fields,
  });
  return database.read(getProduct, id);
}

export function buildLine(product, qty = 1) {
  return {
    productId: product.id,
    qty,
    unitPriceMinor: product.priceMinor,
    unitCostMinor: product.unitCostMinor,
  };
}

/** Sells `qty` of a product for cash, unless `fields` say otherwise. Returns the stored sale. */
export function addSale(database, product, {qty = 1, ...fields} = {}) {
  return database.write(createSale, {
    lines: [buildLine(product, qty)],
    method: 'cash',
    ...fields,
  });
}

/** @returns {Promise<string>} The id of a planned event. */
export function addEvent(database, fields) {
  return database.write(createEvent, {
    name: 'Riverside Farmers Market',
    date: TEST_DATE,
    ...fields,
  });
}

/** @returns {Promise<string>} The id of an active event. */
export async function addActiveEvent(database, fields) {
  const id = await addEvent(database, fields);
  await database.write(startEvent, id);
  return id;
}

/** @returns {Promise<string>} The expense id. */
export function addExpense(database, fields) {
  return database.write(saveExpense, {
    amountMinor: 3000,
    category: 'travel',
    date: TEST_DATE,
    ...fields,
  });
}

export async function getStock(database, product) {
  return (await database.read(getProduct, product.id)).stock;
}
