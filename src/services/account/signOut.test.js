import {buildErrorResponse} from '../../../test/createMemoryServer';
import {
  addActiveEvent,
  addExpense,
  addProduct,
  addSale,
} from '../../../test/factories';
import {
  addPhonePair,
  interceptResponse,
  listSaleIds,
  setUpPhones,
  waitForState,
} from '../../../test/setUpPhones';
import {setDeviceState} from '../../queries/deviceState';
import {listProducts} from '../../queries/products';

const fixture = setUpPhones();
let first;
let second;
let product;

beforeEach(async () => {
  ({first, second, product} = await addPhonePair(fixture));
});

async function listTablesWithRows(connection) {
  const tables = await connection.query(
    `SELECT name FROM sqlite_schema WHERE type = 'table'`,
  );
  const names = [];
  for (const {name} of tables) {
    const rows = await connection.query(`SELECT 1 FROM ${name} LIMIT 1`);
    names.push(...rows.map(() => name));
  }
  return names;
}

async function sellOffline(phone) {
  await phone.setOnline(false);
  const sale = await addSale(phone.database, product);
  await phone.sync.waitUntilIdle();
  return sale;
}

describe('signing out', () => {
  test('first uploads the waiting changes', async () => {
    fixture.server.failure = buildErrorResponse(503, 'database_unavailable');
    const sale = await addSale(first.database, product);
    await first.sync.waitUntilIdle();
    fixture.server.failure = null;

    await first.account.signOut();
    await second.sync.syncNow();

    expect(await listSaleIds(second)).toEqual([sale.id]);
  });

  test('leaves only the default settings on the phone', async () => {
    await addActiveEvent(first.database, {boothFeeMinor: 3000});
    await addSale(first.database, product);
    await first.database.write(setDeviceState, 'cart', [
      {productId: product.id},
    ]);

    await first.account.signOut();

    expect(await first.database.read(listTablesWithRows)).toEqual([
      'user_settings',
    ]);
    expect(first.settingsStore.listKeys()).toEqual([]);
    expect(await first.sessionStore.getToken()).toBeNull();
  });

  test('returns to the welcome screen', async () => {
    await first.account.signOut();

    expect(first.account.getState()).toMatchObject({
      status: 'noAccount',
      hasPassedWelcome: false,
      eraseCount: 1,
    });
  });

  test('revokes the token', async () => {
    const revocation = new Promise(resolve =>
      interceptResponse(first, '/auth/session', resolve),
    );

    await first.account.signOut();
    await revocation;

    expect(fixture.server.countTokens()).toBe(1);
  });

  test('lets nothing of the first account reach the next', async () => {
    await addSale(first.database, product);
    await addExpense(first.database);
    await first.account.signOut();

    await first.signIn('theo@example.com');
    const phone = await fixture.addSignedInPhone({email: 'theo@example.com'});

    expect(await phone.database.read(listTablesWithRows)).toEqual([
      'device_state',
      'user_settings',
    ]);
  });

  test('asks, with their count, before it erases unsynced changes', async () => {
    const sale = await sellOffline(first);

    expect(await first.account.signOut()).toEqual({
      outcome: 'unsyncedChanges',
      unsyncedCount: 1,
    });
    expect(await listSaleIds(first)).toEqual([sale.id]);
  });

  test('goes on syncing when the vendor declines', async () => {
    await sellOffline(first);
    await first.account.signOut();

    await first.setOnline(true);

    expect(first.sync.getState()).toMatchObject({
      status: 'synced',
      pendingCount: 0,
    });
  });

  test('erases the unsynced changes that the vendor confirmed', async () => {
    await sellOffline(first);

    expect(await first.account.signOut({confirmedCount: 1})).toEqual({
      outcome: 'done',
    });
    expect(await listSaleIds(first)).toEqual([]);
  });

  test('asks again when a sale was saved after the confirmation', async () => {
    await sellOffline(first);
    await sellOffline(first);

    expect(await first.account.signOut({confirmedCount: 1})).toEqual({
      outcome: 'unsyncedChanges',
      unsyncedCount: 2,
    });
  });

  test('asks before it erases the last copy of a deleted account', async () => {
    const sale = await addSale(first.database, product);
    await first.sync.waitUntilIdle();
    await second.account.deleteAccount({keepRecords: false});

    expect(await first.account.signOut()).toEqual({outcome: 'sessionExpired'});
    expect(await listSaleIds(first)).toEqual([sale.id]);
  });

  test('erases a phone whose token was refused once the vendor agrees', async () => {
    fixture.server.revokeTokens();

    await first.account.signOut({allowsExpiredSession: true});

    expect(await first.database.read(listProducts)).toEqual([]);
  });

  test('removes the exports even if the settings store fails', async () => {
    first.settingsStore.removeItem = () => Promise.reject(new Error('EIO'));
    const deleteAll = jest.spyOn(first.exportFiles, 'deleteAll');

    await expect(first.account.signOut()).rejects.toThrow('EIO');
    expect(deleteAll).toHaveBeenCalledTimes(1);
  });

  test('keeps a sale that is saved between its sync and its erase', async () => {
    const unsubscribe = first.sync.subscribe(() => {
      if (first.sync.getState().status === 'off') {
        unsubscribe();
        addSale(first.database, product);
      }
    });

    expect(await first.account.signOut()).toMatchObject({
      outcome: 'unsyncedChanges',
    });
    expect(await listSaleIds(first)).toHaveLength(1);
  });
});

describe('deleting the account', () => {
  test('can erase the phone, and leaves nothing for a new sign-in', async () => {
    await first.account.deleteAccount({keepRecords: false});
    await first.signIn();

    expect(await first.database.read(listProducts)).toEqual([]);
  });

  test("can keep the records, the other phone's latest sale included, with no owner", async () => {
    const sale = await addSale(second.database, product);
    await second.sync.waitUntilIdle();

    await first.account.deleteAccount({keepRecords: true});

    expect(await listSaleIds(first)).toEqual([sale.id]);
    expect(first.account.getState()).toMatchObject({
      status: 'noAccount',
      hasPassedWelcome: true,
    });
  });

  test('does not happen when the records to keep cannot be synced', async () => {
    await first.setOnline(false);

    expect(await first.account.deleteAccount({keepRecords: true})).toEqual({
      outcome: 'syncFailed',
    });
    expect(first.requestUrls).not.toContain('/account');
  });

  test('erases nothing when the server is unreachable', async () => {
    const sale = await sellOffline(first);

    expect(await first.account.deleteAccount({keepRecords: false})).toEqual({
      outcome: 'unreachable',
    });
    expect(await listSaleIds(first)).toEqual([sale.id]);
  });

  test('asks for a sign-in when the token was revoked', async () => {
    fixture.server.revokeTokens();

    expect(await first.account.deleteAccount({keepRecords: false})).toEqual({
      outcome: 'sessionExpired',
    });
    await waitForState(first.account, ({status}) => status === 'expired');
  });
});

test('a phone without an account can be erased', async () => {
  const phone = await fixture.addPhone();
  await addSale(phone.database, await addProduct(phone.database));

  await phone.account.eraseData();

  expect(await phone.database.read(listTablesWithRows)).toEqual([
    'user_settings',
  ]);
});
