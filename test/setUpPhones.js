import {createSaleTime} from '../src/domain/dates';
import {selectRecords} from '../src/queries/records';
import {createSale} from '../src/queries/sales';
import {SALES} from '../src/queries/tables';
import {createMemoryServer} from './createMemoryServer';
import {createTestPhone} from './createTestPhone';
import {addProduct, buildLine} from './factories';

const HOUR_MS = 3_600_000;

/**
 * Gives each test of a file a new in-memory server, and stops its phones afterwards.
 * `fixture.server` may be replaced before the first phone is added.
 */
export function setUpPhones() {
  const phones = [];
  const fixture = {
    server: null,
    async addPhone(options) {
      const phone = await createTestPhone(fixture.server, options);
      phones.push(phone);
      return phone;
    },
    async addSignedInPhone({email, ...options} = {}) {
      const phone = await fixture.addPhone(options);
      await phone.signIn(email);
      return phone;
    },
  };
  beforeEach(() => {
    fixture.server = createMemoryServer();
  });
  afterEach(() => Promise.all(phones.splice(0).map(phone => phone.stop())));
  return fixture;
}

/** Brings the phones online and syncs each twice, so that all have every change. */
export async function syncPhones(...phones) {
  for (const phone of [...phones, ...phones]) {
    await phone.setOnline(true);
    await phone.sync.syncNow();
  }
}

/** Runs `task` once, after the server has answered the phone's next request to `url`. */
export function interceptResponse(phone, url, task) {
  phone.intercept = async (config, send) => {
    if (config.url !== url) {
      return send();
    }
    phone.intercept = null;
    const response = await send();
    await task(config);
    return response;
  };
}

/** Two signed-in phones that both hold one product with a stock of 10. */
export async function addPhonePair(fixture, email) {
  const first = await fixture.addSignedInPhone({email});
  const second = await fixture.addSignedInPhone({email});
  const product = await addProduct(first.database);
  await syncPhones(first, second);
  return {first, second, product};
}

/** Saves `count` sales, an hour apart, in one transaction. */
export function addSales(
  {database},
  product,
  count,
  lines = [buildLine(product)],
) {
  return database.write(async connection => {
    for (let index = 0; index < count; index += 1) {
      const saleTime = createSaleTime(connection.getTime() - index * HOUR_MS);
      await createSale(connection, {lines, method: 'cash', saleTime});
    }
  });
}

/** The ids of the phone's non-deleted sales, sorted. */
export async function listSaleIds({database}) {
  const sales = await database.read(
    selectRecords,
    SALES,
    'WHERE deleted_at IS NULL ORDER BY id',
  );
  return sales.map(({id}) => id);
}

/** Resolves once the state of `account` or `sync` satisfies `predicate`. */
export function waitForState({getState, subscribe}, predicate) {
  return new Promise(resolve => {
    const unsubscribe = subscribe(checkState);
    function checkState() {
      if (predicate(getState())) {
        unsubscribe();
        resolve();
      }
    }
    checkState();
  });
}
