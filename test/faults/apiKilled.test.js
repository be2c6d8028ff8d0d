import {Client} from 'pg';
import {addProduct} from '../factories';
import {setUpGoServer} from '../setUpGoServer';
import {addSales, interceptResponse, listSaleIds} from '../setUpPhones';

const fixture = setUpGoServer();
let phone;
let saleIds;

beforeEach(async () => {
  phone = await fixture.addPhone();
  await addSales(phone, await addProduct(phone.database), 600);
  saleIds = await listSaleIds(phone);
});

async function waitUntilWriteIsBlocked(client) {
  let rowCount = 0;
  while (rowCount === 0) {
    ({rowCount} = await client.query(
      `SELECT FROM pg_locks WHERE relation = 'sale_stock_moves'::regclass AND NOT granted`,
    ));
  }
}

async function expectRecovery() {
  expect(phone.sync.getState().status).toBe('failed');
  await fixture.server.restartApi();
  expect(await fixture.verifyAccount(phone)).toEqual(saleIds);
}

test('loses nothing when the API is killed between writing sales and writing their moves', async () => {
  const client = new Client({connectionString: fixture.server.databaseUrl});
  await client.connect();
  try {
    await client.query('BEGIN; LOCK sale_stock_moves IN SHARE MODE');
    const signIn = phone.signIn(fixture.email);
    await waitUntilWriteIsBlocked(client);
    await fixture.server.killApi();
    await signIn;
  } finally {
    await client.end();
  }

  await expectRecovery();
});

test('loses nothing when the API is killed between two pages of a push', async () => {
  interceptResponse(phone, '/sync/push', fixture.server.killApi);
  await phone.signIn(fixture.email);

  await expectRecovery();
});
