import {addDays, addHours, startOfDay, subDays} from 'date-fns';
import {formatCalendarDate} from '../../src/domain/dates';
import {calculateSubtotal} from '../../src/domain/sale';
import productTexts from '../../src/i18n/en/products.json';
import {createEvent, endEvent, startEvent} from '../../src/queries/events';
import {saveExpense} from '../../src/queries/expenses';
import {createProducts, getProduct} from '../../src/queries/products';
import {createSale} from '../../src/queries/sales';
import {recordStockCounts, restockProduct} from '../../src/queries/stock';
import {saveStockCount} from '../../src/queries/stockCount';
import {getEventTotals} from '../../src/queries/totals';
import {setCardFee} from '../../src/queries/userSettings';
import {createRandom} from '../../test/createRandom';

const HOUR_MS = 3_600_000;
const MARKET_DURATION_MS = 6 * HOUR_MS;
const OPENING_CASH_MINOR = 10_000;
const SEASON_DAY_COUNT = 90;
const SPOILED_UNIT_COUNT = 3;

function buildSale(random, products) {
  const weightedProducts = products.flatMap(product =>
    Array(product.popularity).fill(product),
  );
  const chosenProducts = new Set(
    Array.from({length: random.pickItem([1, 1, 1, 2, 2, 3])}, () =>
      random.pickItem(weightedProducts),
    ),
  );
  const lines = [...chosenProducts].map(({id, draft}) => ({
    productId: id,
    qty: random.pickItem([1, 1, 1, 1, 2]),
    unitPriceMinor: draft.priceMinor,
    unitCostMinor: draft.unitCostMinor,
  }));
  const isLarge = calculateSubtotal(lines) >= 2500;
  return {
    lines,
    method: random.pickItem(
      isLarge ? ['card', 'card', 'mixed'] : ['cash', 'card'],
    ),
    cashMinor: 1000,
    discountMinor: isLarge ? random.pickItem([0, 200]) : 0,
  };
}

/** A stock count that finds units missing, and records their cost as an expense. */
async function writeSpoilage(connection, productId) {
  const {stock} = await getProduct(connection, productId);
  await saveStockCount(connection, {
    quantities: new Map([[productId, stock - SPOILED_UNIT_COUNT]]),
    expenseNote: productTexts.count.expenseNote,
  });
}

/** Writes 90 days of a honey seller's records, ending with a market that is open now. */
export async function writeDemoSeason(connection, catalog) {
  const now = connection.getTime();
  const random = createRandom(7);
  const getDay = daysAgo => subDays(startOfDay(now), daysAgo);
  const getConnectionAt = time => ({
    ...connection,
    getTime: () => Number(time),
  });

  const seasonStart = getConnectionAt(getDay(SEASON_DAY_COUNT));
  await setCardFee(seasonStart, {
    cardFeeBasisPoints: 260,
    cardFeeFixedMinor: 10,
  });
  const ids = await createProducts(
    seasonStart,
    catalog.products.map(({draft, stock}) => ({
      ...draft,
      stock: stock === null ? null : 30,
    })),
  );
  const products = catalog.products.map((product, index) => ({
    ...product,
    id: ids[index],
  }));
  const trackedProducts = products.filter(product => product.stock !== null);

  async function createActiveEvent(market, time) {
    const id = await createEvent(getConnectionAt(time), {
      ...market,
      date: formatCalendarDate(time),
      openingCashMinor: OPENING_CASH_MINOR,
    });
    await startEvent(getConnectionAt(time), id);
    return id;
  }

  async function writeSales(saleCount, startTime, durationMs) {
    // The mean of two uniform values peaks in the middle of the day.
    const offsets = Array.from({length: saleCount}, () =>
      Math.floor(((random.nextFloat() + random.nextFloat()) / 2) * durationMs),
    ).sort((a, b) => a - b);
    for (const offset of offsets) {
      await createSale(
        getConnectionAt(Number(startTime) + offset),
        buildSale(random, products),
      );
    }
  }

  for (const event of catalog.pastEvents) {
    const {market, daysAgo, startHour, saleCount, dayCount = 1} = event;
    const {paidOutCashMinor = null, cashDifferenceMinor = 0} = event;
    const startTime = addHours(getDay(daysAgo), startHour);
    const lastStartTime = addDays(startTime, dayCount - 1);
    const endDate = dayCount > 1 ? formatCalendarDate(lastStartTime) : null;
    const eventId = await createActiveEvent({...market, endDate}, startTime);
    for (let dayIndex = 0; dayIndex < dayCount; dayIndex += 1) {
      await writeSales(
        saleCount,
        addDays(startTime, dayIndex),
        MARKET_DURATION_MS,
      );
    }

    const closing = getConnectionAt(Number(lastStartTime) + MARKET_DURATION_MS);
    const {cashMinor} = await getEventTotals(closing, eventId);
    await endEvent(closing, {
      id: eventId,
      paidOutCashMinor,
      countedCashMinor:
        OPENING_CASH_MINOR +
        cashMinor -
        (paidOutCashMinor ?? 0) +
        cashDifferenceMinor,
    });
    await saveExpense(closing, {
      eventId,
      category: 'travel',
      amountMinor: random.nextInteger(9, 24) * 100,
      date: formatCalendarDate(startTime),
      note: 'Fuel and parking',
    });
    for (const {id, popularity} of trackedProducts) {
      await restockProduct(closing, {
        productId: id,
        quantity: Math.ceil((popularity * saleCount * dayCount) / 22),
      });
    }
  }

  for (const {daysAgo, ...expense} of catalog.expenses) {
    await saveExpense(getConnectionAt(getDay(daysAgo)), {
      ...expense,
      date: formatCalendarDate(getDay(daysAgo)),
    });
  }
  await writeSales(2, addHours(getDay(3), 15), HOUR_MS);
  await writeSpoilage(
    getConnectionAt(addHours(getDay(2), 18)),
    trackedProducts[0].id,
  );
  for (const {market, daysAhead} of catalog.plannedEvents) {
    await createEvent(connection, {
      ...market,
      date: formatCalendarDate(getDay(-daysAhead)),
    });
  }

  const openingTime = Math.max(now - 2 * HOUR_MS, getDay(0));
  await createActiveEvent(catalog.weeklyMarket, openingTime);
  await writeSales(4, openingTime, now - openingTime);
  await recordStockCounts(
    connection,
    trackedProducts.map(({id, stock}) => ({
      productId: id,
      countedQuantity: stock,
    })),
  );
}
