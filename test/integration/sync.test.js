import WebSocket from 'ws';
import {createProducts, getProduct} from '../../src/queries/products';
import {addProduct, addSale, buildLine} from '../factories';
import {setUpGoServer} from '../setUpGoServer';
import {
  addPhonePair,
  addSales,
  interceptResponse,
  listSaleIds,
  waitForState,
} from '../setUpPhones';

const fixture = setUpGoServer();

function addLivePhone() {
  return fixture.addSignedInPhone({
    email: fixture.email,
    // An error event without a listener would be thrown.
    createSocket: url => new WebSocket(url).on('error', () => {}),
  });
}

function waitForSale(phone) {
  return new Promise(resolve => {
    phone.database.subscribe(async () => {
      const [id] = await listSaleIds(phone);
      if (id) {
        resolve(id);
      }
    });
  });
}

test('a sale appears on the other phone without a trigger of its own', async () => {
  const [first, second] = [await addLivePhone(), await addLivePhone()];
  const arrival = waitForSale(second);

  const sale = await addSale(first.database, await addProduct(first.database));

  expect(await arrival).toBe(sale.id);
});

test('live updates resume after the API restarts', async () => {
  const listener = await addLivePhone();
  const arrival = waitForSale(listener);
  await fixture.server.restartApi();

  const seller = await fixture.addSignedInPhone({email: fixture.email});
  const sale = await addSale(
    seller.database,
    await addProduct(seller.database),
  );

  expect(await arrival).toBe(sale.id);
});

test('deleting the account ends the session of the other phone', async () => {
  const [first, second] = [await addLivePhone(), await addLivePhone()];

  await first.account.deleteAccount({keepRecords: false});
  await waitForState(second.account, ({status}) => status === 'expired');

  expect(await second.sessionStore.getToken()).toBeNull();
});

test('the fifth wrong code locks code entry for 10 minutes', async () => {
  const {account} = await fixture.addPhone();
  await account.requestCode(fixture.email);
  const wrongCode =
    (await fixture.server.readCode(fixture.email)) === '000000'
      ? '111111'
      : '000000';

  for (let count = 0; count < 5; count += 1) {
    await account.verifyCode(fixture.email, wrongCode);
  }

  expect(account.getState().codeLock.lockedUntil).toBe(
    Date.parse('2027-06-12T12:10:00.000Z'),
  );
});

test('an invalid record is reported and does not block the others', async () => {
  const phone = await fixture.addPhone();
  const [invalidId] = await phone.database.write(createProducts, [
    {name: 'x'.repeat(61), priceMinor: 100},
  ]);
  await addSale(phone.database, await addProduct(phone.database));

  await phone.signIn(fixture.email);

  expect(phone.sync.getState()).toMatchObject({
    pendingCount: 1,
    rejectedRecords: [{id: invalidId, recordType: 'product'}],
  });
});

test('a sale syncs although a currency change left its product above the price limit', async () => {
  const {first, second} = await addPhonePair(fixture, fixture.email);
  const amounts = {priceMinor: 5_000_000, unitCostMinor: 2_000_000};
  let product;
  interceptResponse(first, '/sync/pull', async () => {
    product = await addProduct(second.database, amounts);
    await second.sync.waitUntilIdle();
  });
  await first.account.changeCurrency('JPY');
  await first.sync.waitUntilIdle();

  await addSale(
    first.database,
    await first.database.read(getProduct, product.id),
  );
  await first.sync.waitUntilIdle();

  expect(first.sync.getState()).toMatchObject({
    pendingCount: 0,
    rejectedRecords: [],
  });
});

test('sales with the most lines and the longest text stay within the body limit', async () => {
  const phone = await fixture.addPhone();
  const line = {
    ...buildLine({id: null, priceMinor: 100, unitCostMinor: 0}),
    description: '🍯'.repeat(120),
  };
  await addSales(phone, null, 130, Array(99).fill(line));

  await phone.signIn(fixture.email);

  expect(await fixture.verifyAccount(phone)).toHaveLength(130);
});
