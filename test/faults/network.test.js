import {addProduct, addSale} from '../factories';
import {setUpGoServer} from '../setUpGoServer';
import {addSales, listSaleIds} from '../setUpPhones';
import {startFaultProxy} from './startFaultProxy';

const fixture = setUpGoServer();
let proxy;
let phone;
let product;

beforeEach(async () => {
  proxy = await startFaultProxy(fixture.server.baseUrl);
  phone = await fixture.addPhone({apiBaseUrl: proxy.url});
  product = await addProduct(phone.database);
});

afterEach(async () => {
  await phone.stop();
  await proxy.stop();
});

function verifyAfterRecovery() {
  proxy.getFault = () => null;
  return fixture.verifyAccount(phone);
}

describe('signing in behind a captive portal', () => {
  test('does not report that a code was sent', async () => {
    proxy.getFault = () => 'portal';

    expect(await phone.account.requestCode(fixture.email)).toEqual({
      outcome: 'unreachable',
    });
  });

  test('creates no session', async () => {
    proxy.getFault = path => (path === '/auth/verify' ? 'portal' : null);

    expect(await phone.signIn(fixture.email)).toEqual({outcome: 'unreachable'});
    expect(await phone.sessionStore.getToken()).toBeNull();
  });
});

describe('a sale behind a captive portal', () => {
  let sale;

  beforeEach(async () => {
    await phone.signIn(fixture.email);
    proxy.getFault = () => 'portal';
    sale = await addSale(phone.database, product);
    await phone.sync.waitUntilIdle();
  });

  test('waits, and syncs once the portal is gone', async () => {
    expect(phone.sync.getState()).toMatchObject({
      status: 'failed',
      pendingCount: 1,
    });
    expect(await verifyAfterRecovery()).toEqual([sale.id]);
  });

  test('is not erased by a sign-out', async () => {
    expect(await phone.account.signOut()).toEqual({
      outcome: 'unsyncedChanges',
      unsyncedCount: 1,
    });
    expect(await verifyAfterRecovery()).toEqual([sale.id]);
  });

  test('is not erased by an account deletion that the server never saw', async () => {
    expect(await phone.account.deleteAccount({keepRecords: false})).toEqual({
      outcome: 'unreachable',
    });
    expect(await verifyAfterRecovery()).toEqual([sale.id]);
  });
});

// A response of one sale is sent as it is, and one of 100 sales is gzipped.
test.each(
  ['/sync/push', '/sync/pull'].flatMap(path =>
    ['reset', 'truncate'].flatMap(fault =>
      [1, 100].map(saleCount => ({path, fault, saleCount})),
    ),
  ),
)(
  'loses nothing when the $path response for $saleCount sales is cut off by a $fault',
  async ({path, fault, saleCount}) => {
    await phone.signIn(fixture.email);
    proxy.getFault = requestPath => (requestPath === path ? fault : null);
    await addSales(phone, product, saleCount);
    const saleIds = await listSaleIds(phone);
    await phone.sync.waitUntilIdle();

    expect(phone.sync.getState().status).toBe('failed');
    expect(await verifyAfterRecovery()).toEqual(saleIds);
  },
);
