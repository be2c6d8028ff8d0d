import fc from 'fast-check';
import {createSaleTime} from '../../src/domain/dates';
import {startEvent} from '../../src/queries/events';
import {createSale, deleteSale, updateSale} from '../../src/queries/sales';
import {restockProduct} from '../../src/queries/stock';
import {saveStockCount} from '../../src/queries/stockCount';
import {setCardFee} from '../../src/queries/userSettings';
import {
  addEvent,
  addProduct,
  createTestClock,
  createTestDatabase,
} from '../factories';

const PROPERTY_OPTIONS = {seed: 1, numRuns: 60};
const PRODUCT_COUNT = 3;
const EVENT_COUNT = 2;
const OPENING_STOCK = 10;
const HOUR_MS = 3_600_000;

const productIndex = fc.nat(PRODUCT_COUNT - 1);
const eventIndex = fc.nat(EVENT_COUNT - 1);
const saleFields = {
  lines: fc.array(
    fc.record({
      // Null is a custom amount.
      productIndex: fc.option(productIndex),
      qty: fc.integer({min: 1, max: 8}),
      unitPriceMinor: fc.integer({min: 100, max: 5000}),
      unitCostMinor: fc.nat(2000),
    }),
    {minLength: 1, maxLength: 4},
  ),
  method: fc.constantFrom('cash', 'card', 'mixed'),
  cashMinor: fc.integer({min: 1, max: 49}),
  discountMinor: fc.nat(50),
  utcOffsetMinutes: fc.constantFrom(-420, 0, 540),
};

function defineAction(type, fields) {
  return fc.record({
    type: fc.constant(type),
    // The clock also moves backwards, as when the user corrects it.
    elapsedHours: fc.integer({min: -6, max: 12}),
    ...fields,
  });
}

const actionsArbitrary = fc.array(
  fc.oneof(
    {weight: 3, arbitrary: defineAction('sell', saleFields)},
    defineAction('editSale', {
      ...saleFields,
      saleIndex: fc.nat(),
      eventIndex: fc.option(eventIndex),
    }),
    defineAction('deleteSale', {saleIndex: fc.nat()}),
    defineAction('restock', {
      productIndex,
      quantity: fc.integer({min: 1, max: 50}),
    }),
    defineAction('count', {productIndex, quantity: fc.nat(50)}),
    defineAction('startEvent', {eventIndex}),
  ),
  {minLength: 5, maxLength: 40, size: 'max'},
);

/** A database with products and events, and a model of its stock kept by plain arithmetic. */
async function createContext() {
  const clock = createTestClock();
  const database = await createTestDatabase({clock});
  await database.write(setCardFee, {
    cardFeeBasisPoints: 260,
    cardFeeFixedMinor: 10,
  });
  const productIds = [];
  for (let index = 0; index < PRODUCT_COUNT; index += 1) {
    const product = await addProduct(database, {
      name: `Product ${index}`,
      stock: OPENING_STOCK,
    });
    productIds.push(product.id);
  }
  const eventIds = [];
  for (let index = 0; index < EVENT_COUNT; index += 1) {
    eventIds.push(await addEvent(database));
  }
  const stocks = productIds.map(() => OPENING_STOCK);
  return {clock, database, productIds, eventIds, stocks, sales: []};
}

function buildDraft({clock, productIds}, action) {
  const {lines, method, cashMinor, discountMinor, utcOffsetMinutes} = action;
  return {
    method,
    cashMinor,
    discountMinor,
    saleTime: {...createSaleTime(clock.getTime()), utcOffsetMinutes},
    lines: lines.map(line => ({
      ...line,
      productId: productIds[line.productIndex] ?? null,
    })),
  };
}

function addLinesToStock({stocks}, lines, sign) {
  for (const line of lines.filter(({productIndex: index}) => index !== null)) {
    stocks[line.productIndex] += sign * line.qty;
  }
}

function addSaleToModel(context, id, lines) {
  context.sales.push({id, lines});
  addLinesToStock(context, lines, -1);
}

/** @returns {string} The id of the removed sale. */
function removeSaleFromModel(context, saleIndex) {
  const [{id, lines}] = context.sales.splice(
    saleIndex % context.sales.length,
    1,
  );
  addLinesToStock(context, lines, 1);
  return id;
}

const ACTIONS = {
  async sell(context, action) {
    const {id} = await context.database.write(
      createSale,
      buildDraft(context, action),
    );
    addSaleToModel(context, id, action.lines);
  },
  async editSale(context, action) {
    const id = removeSaleFromModel(context, action.saleIndex);
    await context.database.write(updateSale, {
      ...buildDraft(context, action),
      id,
      eventId: context.eventIds[action.eventIndex] ?? null,
    });
    addSaleToModel(context, id, action.lines);
  },
  async deleteSale(context, {saleIndex}) {
    await context.database.write(
      deleteSale,
      removeSaleFromModel(context, saleIndex),
    );
  },
  async restock(
    {database, productIds, stocks},
    {productIndex: index, quantity},
  ) {
    await database.write(restockProduct, {
      productId: productIds[index],
      quantity,
    });
    stocks[index] += quantity;
  },
  async count({database, productIds, stocks}, {productIndex: index, quantity}) {
    await database.write(saveStockCount, {
      quantities: new Map([[productIds[index], quantity]]),
    });
    stocks[index] = quantity;
  },
  async startEvent({database, eventIds}, action) {
    await database.write(startEvent, eventIds[action.eventIndex]);
  },
};

/** Runs random actions, and calls `checkInvariant(context)` after each one. */
export function assertAfterEveryAction(checkInvariant) {
  const property = fc.asyncProperty(actionsArbitrary, async actions => {
    const context = await createContext();
    for (const action of actions) {
      if (!('saleIndex' in action) || context.sales.length > 0) {
        context.clock.advanceTime(action.elapsedHours * HOUR_MS);
        await ACTIONS[action.type](context, action);
        await checkInvariant(context);
      }
    }
  });
  return fc.assert(property, PROPERTY_OPTIONS);
}
