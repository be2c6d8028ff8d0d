import {createNetworkError} from '../../../test/createTestPhone';
import {addProduct, addSale} from '../../../test/factories';
import {
  addPhonePair,
  interceptResponse,
  listSaleIds,
  setUpPhones,
  syncPhones,
} from '../../../test/setUpPhones';
import {getProduct, updateProduct} from '../../queries/products';
import {getUserSettings, setCardFee} from '../../queries/userSettings';

const fixture = setUpPhones();
let first;
let second;
let product;

beforeEach(async () => {
  ({first, second, product} = await addPhonePair(fixture));
});

async function getPrice({database}, {id} = product) {
  const {currency} = await database.read(getUserSettings);
  const {priceMinor} = await database.read(getProduct, id);
  return `${priceMinor} ${currency}`;
}

async function changeToYen(phone) {
  await phone.account.changeCurrency('JPY');
  await phone.sync.waitUntilIdle();
}

describe('a currency change', () => {
  test('reaches the other phone with the displayed numbers kept', async () => {
    await changeToYen(first);
    await second.sync.syncNow();

    expect([await getPrice(first), await getPrice(second)]).toEqual([
      '8 JPY',
      '8 JPY',
    ]);
  });

  test('needs a completed sync', async () => {
    await first.setOnline(false);

    expect(await first.account.changeCurrency('JPY')).toEqual({
      outcome: 'syncFailed',
    });
    expect(await getPrice(first)).toBe('800 USD');
  });

  test('needs no connection without an account', async () => {
    const phone = await fixture.addPhone();
    const soap = await addProduct(phone.database);
    await phone.setOnline(false);

    await phone.account.changeCurrency('JPY');

    expect(await getPrice(phone, soap)).toBe('8 JPY');
  });

  test('is refused when the sync brings a sale', async () => {
    await addSale(second.database, product);
    await second.sync.waitUntilIdle();

    await expect(first.account.changeCurrency('JPY')).rejects.toMatchObject({
      code: 'currencyLocked',
    });
  });

  test("is undone when another phone's sale reaches the server first", async () => {
    interceptResponse(first, '/sync/pull', async () => {
      await addSale(second.database, product);
      await second.sync.waitUntilIdle();
    });

    await changeToYen(first);

    expect(await getPrice(first)).toBe('800 USD');
    expect(first.sync.getState()).toMatchObject({
      status: 'synced',
      adoptedCurrency: 'USD',
    });
  });

  test('survives a failed push and a restart', async () => {
    first.intercept = (config, send) =>
      config.url === '/sync/push'
        ? Promise.reject(createNetworkError())
        : send();
    await changeToYen(first);
    first.intercept = null;

    await first.restart();
    await syncPhones(first, second);

    expect(await getPrice(second)).toBe('8 JPY');
  });

  test("is not undone by an offline phone's later card fee", async () => {
    await second.setOnline(false);
    await changeToYen(first);
    second.clock.advanceTime(1000);
    await second.database.write(setCardFee, {
      cardFeeBasisPoints: 275,
      cardFeeFixedMinor: 0,
    });

    await syncPhones(second, first);

    expect([await getPrice(first), await getPrice(second)]).toEqual([
      '8 JPY',
      '8 JPY',
    ]);
  });

  test('converts a product that an offline phone added meanwhile', async () => {
    await second.setOnline(false);
    const soap = await addProduct(second.database, {priceMinor: 500});
    await changeToYen(first);

    await syncPhones(second, first);

    expect(await getPrice(first, soap)).toBe('5 JPY');
  });

  test('converts a product that another phone pushed just before it', async () => {
    let soap;
    interceptResponse(first, '/sync/pull', async () => {
      soap = await addProduct(second.database, {priceMinor: 500});
      await second.sync.waitUntilIdle();
    });
    await changeToYen(first);

    await second.sync.syncNow();
    await first.sync.syncNow();

    expect([await getPrice(first, soap), await getPrice(second, soap)]).toEqual(
      ['5 JPY', '5 JPY'],
    );
  });

  test('converts such a product although the response to its push was lost', async () => {
    let soap;
    interceptResponse(first, '/sync/pull', async () => {
      interceptResponse(second, '/sync/push', () => {
        throw createNetworkError();
      });
      soap = await addProduct(second.database, {priceMinor: 500});
      await second.sync.waitUntilIdle();
    });
    await changeToYen(first);

    await second.sync.syncNow();
    await first.sync.syncNow();

    expect([await getPrice(first, soap), await getPrice(second, soap)]).toEqual(
      ['5 JPY', '5 JPY'],
    );
  });

  test("keeps a later price edit over the other phone's rescaled copy", async () => {
    await changeToYen(first);
    first.clock.advanceTime(1000);
    await first.database.write(updateProduct, {
      id: product.id,
      priceMinor: 900,
    });
    await first.sync.waitUntilIdle();
    second.clock.advanceTime(2000);

    await syncPhones(second, first);

    expect([await getPrice(first), await getPrice(second)]).toEqual([
      '900 JPY',
      '900 JPY',
    ]);
  });

  test('stops the sync of a phone that sold meanwhile, which keeps its sale', async () => {
    await second.setOnline(false);
    const sale = await addSale(second.database, product);
    await changeToYen(first);

    await second.setOnline(true);

    expect(second.sync.getState()).toMatchObject({
      status: 'currencyMismatch',
      error: {phoneCurrency: 'USD', accountCurrency: 'JPY'},
      pendingCount: 1,
    });
    expect(await listSaleIds(second)).toEqual([sale.id]);
  });
});

describe('signing in with another currency', () => {
  test("adopts the account's on a phone without a sale, and keeps updatedAt", async () => {
    const phone = await fixture.addPhone({currency: 'JPY'});
    const soap = await addProduct(phone.database, {priceMinor: 5});
    phone.clock.advanceTime(1000);

    await phone.signIn();

    expect(await phone.database.read(getProduct, soap.id)).toMatchObject({
      priceMinor: 500,
      updatedAt: '2027-06-12T12:00:00.000Z',
    });
  });

  test('reports the adopted currency, also after a restart', async () => {
    const phone = await fixture.addSignedInPhone({currency: 'JPY'});

    await phone.restart();

    expect(phone.sync.getState().adoptedCurrency).toBe('USD');
  });

  test('does not report a dismissed currency after a restart', async () => {
    const phone = await fixture.addSignedInPhone({currency: 'JPY'});

    await phone.sync.dismissAdoptedCurrency();
    await phone.restart();

    expect(phone.sync.getState().adoptedCurrency).toBeNull();
  });

  test('is refused on a phone with a sale, which stays without an account', async () => {
    const phone = await fixture.addPhone({currency: 'JPY'});
    await addSale(phone.database, await addProduct(phone.database));

    expect(await phone.signIn()).toEqual({
      outcome: 'currencyMismatch',
      phoneCurrency: 'JPY',
      accountCurrency: 'USD',
    });
    expect(phone.account.getState().status).toBe('noAccount');
    expect(await listSaleIds(phone)).toHaveLength(1);
  });
});
