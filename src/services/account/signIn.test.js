import {once} from 'node:events';
import {
  buildErrorResponse,
  MEMORY_SERVER_CODE,
} from '../../../test/createMemoryServer';
import {TEST_EMAIL} from '../../../test/createTestPhone';
import {addProduct, addSale, getStock} from '../../../test/factories';
import {createFakeSessionStore} from '../../../test/fakeServices';
import {
  addPhonePair,
  interceptResponse,
  listSaleIds,
  setUpPhones,
  waitForState,
} from '../../../test/setUpPhones';
import {expectInvariants} from '../../../test/syncInvariants';
import {deleteSale} from '../../queries/sales';

const OTHER_EMAIL = 'theo@example.com';

const fixture = setUpPhones();

afterEach(() => jest.useRealTimers());

async function expireSession(phone) {
  await phone.sync.syncNow();
  await waitForState(phone.account, ({status}) => status === 'expired');
}

describe('a fresh install', () => {
  let phone;

  beforeEach(async () => {
    phone = await fixture.addPhone();
  });

  async function enterWrongCodes(count) {
    const outcomes = [];
    for (let index = 0; index < count; index += 1) {
      outcomes.push(
        (await phone.account.verifyCode(TEST_EMAIL, '000000')).outcome,
      );
    }
    return outcomes;
  }

  test('remembers "Use without account" and sends no request', async () => {
    await phone.account.skipWelcome();
    await addProduct(phone.database);
    await phone.restart();

    expect(phone.account.getState()).toMatchObject({
      status: 'noAccount',
      hasPassedWelcome: true,
    });
    expect(phone.requestUrls).toEqual([]);
  });

  test.each(['requestCode', 'verifyCode'])(
    'does not make "Use without account" wait for a slow %s',
    async action => {
      jest.useFakeTimers();
      fixture.server.delayMs = 9000;
      phone.account[action](TEST_EMAIL, '000000');

      await phone.account.skipWelcome();

      expect(phone.account.getState().hasPassedWelcome).toBe(true);
      await jest.advanceTimersByTimeAsync(9000);
    },
  );

  test('discards a token that the keychain kept from an earlier install', async () => {
    const {sessionStore} = await fixture.addPhone({
      sessionStore: createFakeSessionStore('old'),
    });

    expect(await sessionStore.getToken()).toBeNull();
  });

  test('uploads the sales that were made before signing in', async () => {
    const sale = await addSale(
      phone.database,
      await addProduct(phone.database),
    );

    await phone.signIn();

    expect(await listSaleIds(await fixture.addSignedInPhone())).toEqual([
      sale.id,
    ]);
  });

  test('stays signed in after a restart, under the normalized address', async () => {
    await phone.signIn(' Maya@Example.com ');
    await phone.restart();

    expect(phone.account.getState()).toMatchObject({
      status: 'signedIn',
      email: 'maya@example.com',
    });
  });

  test('creates no session for a wrong code', async () => {
    expect(await enterWrongCodes(1)).toEqual(['invalidCode']);
    expect(await phone.sessionStore.getToken()).toBeNull();
  });

  test('locks code entry at the fifth wrong code', async () => {
    expect((await enterWrongCodes(5)).slice(3)).toEqual([
      'invalidCode',
      'codeLocked',
    ]);
  });

  test('keeps the 10-minute lock after a restart', async () => {
    await enterWrongCodes(5);
    await phone.restart();

    expect(phone.account.getState().codeLock).toEqual({
      email: TEST_EMAIL,
      lockedUntil: Date.parse('2027-06-12T12:10:00.000Z'),
    });
  });

  test('sends no code during the lock', async () => {
    await enterWrongCodes(6);

    expect(phone.requestUrls).toHaveLength(5);
  });

  test('sends a code again once the lock has ended', async () => {
    await enterWrongCodes(5);

    phone.clock.setTime('2027-06-12T12:10:00.000Z');
    await enterWrongCodes(1);

    expect(phone.requestUrls).toHaveLength(6);
  });

  test('stores the remaining time of a lock that another phone caused', async () => {
    fixture.server.failure = buildErrorResponse(429, 'code_locked', {
      'retry-after': '180',
    });

    await phone.signIn();

    expect(phone.account.getState().codeLock.lockedUntil).toBe(
      Date.parse('2027-06-12T12:03:00.000Z'),
    );
  });

  test('does not take an outage with a Retry-After header for a lock', async () => {
    fixture.server.failure = buildErrorResponse(503, 'database_unavailable', {
      'retry-after': '30',
    });

    expect(await phone.signIn()).toEqual({outcome: 'unreachable'});
  });

  test('tells a mail outage from a missing connection', async () => {
    fixture.server.failure = buildErrorResponse(503, 'mail_unavailable');

    expect(await phone.account.requestCode(TEST_EMAIL)).toEqual({
      outcome: 'mailUnavailable',
    });
  });

  test('reports a rate limit with its duration', async () => {
    fixture.server.failure = buildErrorResponse(429, 'rate_limited', {
      'retry-after': '90',
    });

    expect(await phone.account.requestCode(TEST_EMAIL)).toEqual({
      outcome: 'rateLimited',
      retryAfterMs: 90_000,
    });
  });

  test('creates no session when the server takes longer than 10 seconds', async () => {
    jest.useFakeTimers();
    fixture.server.delayMs = 10_001;
    const result = phone.account.verifyCode(TEST_EMAIL, MEMORY_SERVER_CODE);

    await jest.advanceTimersByTimeAsync(20_000);

    expect(await result).toEqual({outcome: 'unreachable'});
    expect(phone.account.getState().status).toBe('noAccount');
  });
});

describe('a phone with an owner', () => {
  let first;
  let second;
  let product;

  beforeEach(async () => {
    ({first, second, product} = await addPhonePair(fixture));
  });

  async function sellWithRevokedToken() {
    fixture.server.revokeTokens();
    await expireSession(first);
    return addSale(first.database, product);
  }

  test('loses only its token on a 401, and goes on selling', async () => {
    await sellWithRevokedToken();
    await waitForState(first.sync, ({pendingCount}) => pendingCount === 1);

    expect(await first.sessionStore.getToken()).toBeNull();
    expect(first.account.getState()).toMatchObject({
      status: 'expired',
      email: TEST_EMAIL,
    });
    expect(await getStock(first.database, product)).toBe(9);
  });

  test('uploads the waiting sale when the owner signs in again', async () => {
    const sale = await sellWithRevokedToken();

    await first.signIn();

    expect(await listSaleIds(await fixture.addSignedInPhone())).toEqual([
      sale.id,
    ]);
  });

  test('asks before another address signs in', async () => {
    await sellWithRevokedToken();

    expect(await first.signIn(OTHER_EMAIL)).toEqual({
      outcome: 'otherOwner',
      ownerEmail: TEST_EMAIL,
      unsyncedCount: 1,
    });
  });

  test('keeps its owner and records when that sign-in is cancelled', async () => {
    const sale = await sellWithRevokedToken();
    await first.signIn(OTHER_EMAIL);

    await first.account.cancelSignIn();

    expect(first.account.getState()).toMatchObject({
      status: 'expired',
      email: TEST_EMAIL,
    });
    expect(await listSaleIds(first)).toEqual([sale.id]);
  });

  test('is erased when that sign-in is confirmed', async () => {
    await sellWithRevokedToken();
    await first.signIn(OTHER_EMAIL);

    await first.account.eraseAndSignIn(1);

    expect(first.account.getState()).toMatchObject({
      status: 'signedIn',
      email: OTHER_EMAIL,
    });
    expect(await listSaleIds(first)).toEqual([]);
  });

  test('refuses to upload its records to another address', async () => {
    await first.signIn(OTHER_EMAIL);

    expect(await first.account.keepRecordsAndSignIn()).toMatchObject({
      outcome: 'otherOwner',
    });
  });

  test('discards a response to the previous sign-in', async () => {
    await addSale(second.database, product);
    await second.sync.waitUntilIdle();
    interceptResponse(first, '/sync/pull', ({signal}) => once(signal, 'abort'));
    first.sync.syncNow();
    await first.account.verifyCode(OTHER_EMAIL, MEMORY_SERVER_CODE);

    await first.account.eraseAndSignIn();
    await first.sync.waitUntilIdle();

    expect(await listSaleIds(first)).toEqual([]);
  });

  describe('whose account was deleted', () => {
    let sale;

    beforeEach(async () => {
      sale = await addSale(first.database, product);
      const purgedSale = await addSale(second.database, product, {qty: 3});
      await second.database.write(deleteSale, purgedSale.id);
      await second.sync.waitUntilIdle();
      await fixture.server.purge();
      await first.sync.syncNow();
      await second.account.deleteAccount({keepRecords: false});
      await expireSession(first);
    });

    test('asks before it uploads to the new account', async () => {
      expect(await first.signIn()).toMatchObject({outcome: 'accountRecreated'});
      expect(await listSaleIds(await fixture.addSignedInPhone())).toEqual([]);
    });

    test('uploads every record once the vendor agrees', async () => {
      await first.signIn();
      await first.account.keepRecordsAndSignIn();
      await first.sync.waitUntilIdle();

      const newPhone = await fixture.addSignedInPhone();

      expect(
        await expectInvariants([first.database, newPhone.database]),
      ).toMatchObject([{id: sale.id}]);
    });
  });
});
