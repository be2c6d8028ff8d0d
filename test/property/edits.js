import {addCalendarDays} from '../../src/domain/dates';
import {
  createEvent,
  deleteEvent,
  endEvent,
  startEvent,
  updateEvent,
} from '../../src/queries/events';
import {deleteExpense, saveExpense} from '../../src/queries/expenses';
import {
  createProduct,
  removeProduct,
  updateProduct,
} from '../../src/queries/products';
import {findRecord, selectRecords} from '../../src/queries/records';
import {createSale, deleteSale, updateSale} from '../../src/queries/sales';
import {restockProduct} from '../../src/queries/stock';
import {EVENTS, EXPENSES, PRODUCTS, SALES} from '../../src/queries/tables';
import {setCardFee} from '../../src/queries/userSettings';
import {buildLine, TEST_DATE} from '../factories';

const CUSTOM_LINE = {
  productId: null,
  description: 'Gift wrap',
  qty: 1,
  unitPriceMinor: 250,
  unitCostMinor: 0,
};

function listRecords(connection, table) {
  return selectRecords(
    connection,
    table,
    'WHERE deleted_at IS NULL ORDER BY id',
  );
}

async function pickRecord(connection, table, choice) {
  const records = await listRecords(connection, table);
  return records[choice % records.length] ?? null;
}

/** An edit of one existing record, which does nothing if the phone has none. */
function editRecord(table, edit) {
  return async (connection, {choice, amount}) => {
    const record = await pickRecord(connection, table, choice);
    return record && edit(connection, record.id, amount);
  };
}

async function buildSaleDraft(connection, amount) {
  const products = await listRecords(connection, PRODUCTS);
  const lines = products
    .filter((_, index) => (amount + index) % 3 === 0)
    .map((product, index) => buildLine(product, 1 + ((amount + index) % 4)));
  return {
    lines:
      lines.length === 0 || amount % 5 === 0 ? [...lines, CUSTOM_LINE] : lines,
    method: ['cash', 'card', 'mixed', 'cash'][amount % 4],
    cashMinor: 10,
    discountMinor: amount % 7,
  };
}

async function reviseSale(connection, id, amount) {
  const event = await pickRecord(connection, EVENTS, amount);
  await updateSale(connection, {
    ...(await buildSaleDraft(connection, amount)),
    id,
    eventId: amount % 2 === 0 ? event?.id : undefined,
    saleTime:
      amount % 3 === 0
        ? {soldAt: '2027-06-01T02:30:00.000Z', utcOffsetMinutes: -420}
        : undefined,
  });
}

/** Edits that resolve to the version of the sale that they saved, or to null. */
export const SALE_EDITS = {
  async createSale(connection, {amount}) {
    return createSale(connection, await buildSaleDraft(connection, amount));
  },
  updateSale: editRecord(SALES, async (connection, id, amount) => {
    await reviseSale(connection, id, amount);
    return findRecord(connection, SALES, id);
  }),
  deleteSale: editRecord(SALES, async (connection, id) => {
    await deleteSale(connection, id);
    return findRecord(connection, SALES, id);
  }),
};

/** Each edit is a query that takes `{choice, amount}`: which record, and a number for its fields. */
export const EDITS = {
  ...SALE_EDITS,
  createProduct: (connection, {amount}) =>
    createProduct(connection, {
      name: `Product ${amount}`,
      priceMinor: 100 + amount,
      stock: amount,
    }),
  changePrice: editRecord(PRODUCTS, (connection, id, amount) =>
    updateProduct(connection, {id, priceMinor: 100 + amount}),
  ),
  countStock: editRecord(PRODUCTS, (connection, id, stock) =>
    updateProduct(connection, {id, stock}),
  ),
  restockProduct: editRecord(PRODUCTS, (connection, productId, amount) =>
    restockProduct(connection, {productId, quantity: 1 + amount}),
  ),
  removeProduct: editRecord(PRODUCTS, removeProduct),
  createEvent: (connection, {amount}) =>
    createEvent(connection, {
      name: `Event ${amount}`,
      date: TEST_DATE,
      boothFeeMinor: (amount % 2) * amount,
    }),
  updateEvent: editRecord(EVENTS, (connection, id, amount) =>
    updateEvent(connection, {
      id,
      date: addCalendarDays(TEST_DATE, amount % 2),
      boothFeeMinor: (amount % 3) * amount,
    }),
  ),
  startEvent: editRecord(EVENTS, startEvent),
  endEvent: editRecord(EVENTS, (connection, id) => endEvent(connection, {id})),
  deleteEvent: editRecord(EVENTS, deleteEvent),
  async createExpense(connection, {choice, amount}) {
    const event = await pickRecord(connection, EVENTS, choice);
    const category = amount % 2 === 0 ? 'travel' : 'booth_fee';
    await saveExpense(connection, {
      amountMinor: 1 + amount,
      category,
      date: TEST_DATE,
      eventId: event?.id ?? null,
    });
  },
  updateExpense: editRecord(EXPENSES, (connection, id, amount) =>
    saveExpense(connection, {id, amountMinor: 1 + amount}),
  ),
  deleteExpense: editRecord(EXPENSES, deleteExpense),
  setCardFee: (connection, {amount}) =>
    setCardFee(connection, {
      cardFeeBasisPoints: amount,
      cardFeeFixedMinor: amount % 30,
    }),
};
