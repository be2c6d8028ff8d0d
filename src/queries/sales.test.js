import {
  addActiveEvent,
  addEvent,
  addProduct,
  addSale,
  buildLine,
  createTestDatabase,
  getStock,
  TEST_DATE,
} from '../../test/factories';
import {getProduct, removeProduct, updateProduct} from './products';
import {getSale} from './saleLists';
import {createSale, deleteSale, updateSale} from './sales';
import {getEventTotals, getRangeTotals} from './totals';
import {setCardFee} from './userSettings';

const TEST_DAY = {startDate: TEST_DATE, endDate: TEST_DATE};
const CARD_FEE = {cardFeeBasisPoints: 260, cardFeeFixedMinor: 10};

let database;
let honey;

beforeEach(async () => {
  database = await createTestDatabase();
  honey = await addProduct(database);
});

function editSale(sale, changes) {
  return database.write(updateSale, {
    id: sale.id,
    lines: [buildLine(honey)],
    method: sale.method,
    ...changes,
  });
}

describe('createSale', () => {
  test('adds revenue, cost of goods and profit to the day', async () => {
    await addSale(database, honey, {qty: 2});

    expect(await database.read(getRangeTotals, TEST_DAY)).toMatchObject({
      revenueMinor: 1600,
      costMinor: 600,
      profitMinor: 1000,
    });
  });

  test('lowers stock', async () => {
    await addSale(database, honey, {qty: 2});

    expect(await getStock(database, honey)).toBe(8);
  });

  test('lets stock go negative', async () => {
    await addSale(database, honey, {qty: 12});

    expect(await getStock(database, honey)).toBe(-2);
  });

  test('does not change the version of the product', async () => {
    await addSale(database, honey);

    const product = await database.read(getProduct, honey.id);
    expect(product.updatedAt).toBe(honey.updatedAt);
  });

  test('counts towards the active event, against its booth fee', async () => {
    const eventId = await addActiveEvent(database, {boothFeeMinor: 3000});

    await addSale(database, honey, {qty: 2});

    expect(await database.read(getEventTotals, eventId)).toMatchObject({
      profitMinor: -2000,
      marginTenths: -1250,
    });
  });

  test('keeps its profit when the product cost changes later', async () => {
    await addSale(database, honey);

    await database.write(updateProduct, {id: honey.id, unitCostMinor: 700});

    const totals = await database.read(getRangeTotals, TEST_DAY);
    expect(totals.profitMinor).toBe(500);
  });

  test('counts a custom amount in the totals', async () => {
    await database.write(createSale, {
      method: 'cash',
      lines: [
        {productId: null, qty: 1, unitPriceMinor: 500, unitCostMinor: 100},
      ],
    });

    const totals = await database.read(getRangeTotals, TEST_DAY);
    expect(totals.profitMinor).toBe(400);
  });

  test('dates a sale by the clock where it was made', async () => {
    const {id} = await addSale(database, honey, {
      saleTime: {soldAt: '2027-06-13T02:30:00.000Z', utcOffsetMinutes: -420},
    });

    expect((await database.read(getSale, id)).day).toBe('2027-06-12');
  });

  test('charges the card fee on the card part', async () => {
    await database.write(setCardFee, CARD_FEE);

    const sale = await addSale(database, honey, {method: 'card'});

    expect(sale.cardFeeMinor).toBe(31);
  });

  test('restores as archived a product that was deleted while in the cart', async () => {
    await database.write(removeProduct, honey.id);

    await addSale(database, honey);

    expect((await database.read(getProduct, honey.id)).archived).toBe(true);
  });

  test('stores nothing when a line cannot be written', async () => {
    const lines = [{...buildLine(honey), unitCostMinor: 'invalid'}];

    await expect(addSale(database, honey, {lines})).rejects.toMatchObject({
      code: 'SQLITE_CONSTRAINT_DATATYPE',
    });

    const rows = await database.read(({query}) => query('SELECT * FROM sales'));
    expect(rows).toEqual([]);
  });
});

describe('updateSale', () => {
  test('moves stock by the difference in quantity', async () => {
    const sale = await addSale(database, honey);

    await editSale(sale, {lines: [buildLine(honey, 2)]});

    expect(await getStock(database, honey)).toBe(8);
  });

  test('restores the stock of a removed line', async () => {
    const soap = await addProduct(database, {name: 'Oat soap'});
    const sale = await addSale(database, honey);

    await editSale(sale, {lines: [buildLine(soap)]});

    expect(await getStock(database, honey)).toBe(10);
  });

  test('takes a moved sale out of its old day', async () => {
    const sale = await addSale(database, honey);

    await editSale(sale, {
      saleTime: {soldAt: '2027-06-01T12:00:00.000Z', utcOffsetMinutes: 0},
    });

    expect((await database.read(getRangeTotals, TEST_DAY)).saleCount).toBe(0);
  });

  test('moves a sale to another event', async () => {
    const sale = await addSale(database, honey);
    const eventId = await addEvent(database);

    await editSale(sale, {eventId});

    expect((await database.read(getEventTotals, eventId)).saleCount).toBe(1);
  });

  test('keeps the card fee while the card part is unchanged', async () => {
    const sale = await addSale(database, honey, {method: 'card'});
    await database.write(setCardFee, CARD_FEE);

    await editSale(sale, {});

    expect((await database.read(getSale, sale.id)).cardFeeMinor).toBe(0);
  });

  test('recalculates the card fee at the current rate when the card part changes', async () => {
    const sale = await addSale(database, honey);
    await database.write(setCardFee, CARD_FEE);

    await editSale(sale, {method: 'card'});

    expect((await database.read(getSale, sale.id)).cardFeeMinor).toBe(31);
  });

  test('advances updatedAt when the clock has not moved', async () => {
    const sale = await addSale(database, honey);

    await editSale(sale, {method: 'card'});

    const {updatedAt} = await database.read(getSale, sale.id);
    expect(updatedAt).toBe('2027-06-12T12:00:00.001Z');
  });

  test('refuses a deleted sale', async () => {
    const sale = await addSale(database, honey);
    await database.write(deleteSale, sale.id);

    await expect(editSale(sale, {})).rejects.toMatchObject({
      code: 'recordDeleted',
    });
  });
});

describe('deleteSale', () => {
  test('restores stock', async () => {
    const sale = await addSale(database, honey, {qty: 2});

    await database.write(deleteSale, sale.id);

    expect(await getStock(database, honey)).toBe(10);
  });

  test('removes the revenue', async () => {
    const sale = await addSale(database, honey, {qty: 2});

    await database.write(deleteSale, sale.id);

    const totals = await database.read(getRangeTotals, TEST_DAY);
    expect(totals.revenueMinor).toBe(0);
  });
});
