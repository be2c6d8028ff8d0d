import {
  addEvent,
  addExpense,
  addProduct,
  addSale,
  createTestDatabase,
} from '../../test/factories';
import {getExpense} from './expenses';
import {getProduct} from './products';
import {findRecord} from './records';
import {deleteSale} from './sales';
import {EVENTS} from './tables';
import {
  adoptCurrency,
  changeCurrency,
  getUserSettings,
  initializeUserSettings,
  isCurrencyLocked,
  setCardFee,
} from './userSettings';

const CARD_FEE = {cardFeeBasisPoints: 260, cardFeeFixedMinor: 10};

let database;

beforeEach(async () => {
  database = await createTestDatabase({currency: 'USD'});
});

describe('initializeUserSettings', () => {
  test('stores defaults that lose to any edit', async () => {
    expect(await database.read(getUserSettings)).toMatchObject({
      cardFeeBasisPoints: 0,
      cardFeeFixedMinor: 0,
      updatedAt: '1970-01-01T00:00:00.000Z',
      dirty: false,
    });
  });

  test('keeps existing settings', async () => {
    await database.write(initializeUserSettings, 'EUR');

    expect((await database.read(getUserSettings)).currency).toBe('USD');
  });
});

describe('setCardFee', () => {
  test('stores the fee as an unsynced edit', async () => {
    await database.write(setCardFee, CARD_FEE);

    expect(await database.read(getUserSettings)).toMatchObject({
      cardFeeBasisPoints: 260,
      cardFeeFixedMinor: 10,
      updatedAt: '2027-06-12T12:00:00.000Z',
      dirty: true,
    });
  });
});

describe('isCurrencyLocked', () => {
  test('is false before the first sale', async () => {
    await addProduct(database);

    expect(await database.read(isCurrencyLocked)).toBe(false);
  });

  test('stays true after the first sale is deleted', async () => {
    const sale = await addSale(database, await addProduct(database));
    await database.write(deleteSale, sale.id);

    expect(await database.read(isCurrencyLocked)).toBe(true);
  });
});

describe('changeCurrency', () => {
  test.each([
    ['EUR', 850, 320],
    ['JPY', 9, 3],
    ['KWD', 8500, 3200],
  ])(
    'keeps the displayed price and cost in %s',
    async (currency, priceMinor, unitCostMinor) => {
      const {id} = await addProduct(database, {
        priceMinor: 850,
        unitCostMinor: 320,
      });

      await database.write(changeCurrency, currency);

      expect(await database.read(getProduct, id)).toMatchObject({
        priceMinor,
        unitCostMinor,
      });
    },
  );

  test('keeps an expense at one minor unit or more', async () => {
    const id = await addExpense(database, {amountMinor: 20});

    await database.write(changeCurrency, 'JPY');

    expect((await database.read(getExpense, id)).amountMinor).toBe(1);
  });

  test('rescales only the cash amounts that an event has', async () => {
    const id = await addEvent(database, {openingCashMinor: 5000});

    await database.write(changeCurrency, 'JPY');

    expect(await database.read(findRecord, EVENTS, id)).toMatchObject({
      openingCashMinor: 50,
      countedCashMinor: null,
    });
  });

  test('rescales the fixed card fee but not the percentage', async () => {
    await database.write(setCardFee, CARD_FEE);

    await database.write(changeCurrency, 'KWD');

    expect(await database.read(getUserSettings)).toMatchObject({
      currency: 'KWD',
      cardFeeBasisPoints: 260,
      cardFeeFixedMinor: 100,
    });
  });

  test('gives a rescaled product a newer updatedAt', async () => {
    const {id} = await addProduct(database);

    await database.write(changeCurrency, 'JPY');

    expect((await database.read(getProduct, id)).updatedAt).toBe(
      '2027-06-12T12:00:00.001Z',
    );
  });

  test('rejects a change after the first sale', async () => {
    await addSale(database, await addProduct(database));

    await expect(database.write(changeCurrency, 'EUR')).rejects.toMatchObject({
      code: 'currencyLocked',
    });
  });
});

describe('adoptCurrency', () => {
  test('rescales a product without changing its updatedAt', async () => {
    const {id} = await addProduct(database, {priceMinor: 800});

    await database.write(adoptCurrency, 'JPY');

    expect(await database.read(getProduct, id)).toMatchObject({
      priceMinor: 8,
      updatedAt: '2027-06-12T12:00:00.000Z',
    });
  });

  test('is not an edit of the settings', async () => {
    await database.write(adoptCurrency, 'JPY');

    expect(await database.read(getUserSettings)).toMatchObject({
      updatedAt: '1970-01-01T00:00:00.000Z',
      dirty: false,
    });
  });
});
