import {createMemoryServer} from '../../../test/createMemoryServer';
import {createNodeDriver} from '../../../test/createNodeDriver';
import {createNetworkError} from '../../../test/createTestPhone';
import {
  addEvent,
  addProduct,
  addSale,
  buildLine,
} from '../../../test/factories';
import {addSales, listSaleIds, setUpPhones} from '../../../test/setUpPhones';
import {listProducts} from '../../queries/products';
import {deleteSale} from '../../queries/sales';
import {SyncStatus} from './SyncStatus';

const fixture = setUpPhones();

async function addPhoneWithSales(saleCount, lineCount = 1) {
  const phone = await fixture.addPhone();
  const product = await addProduct(phone.database);
  await addSales(
    phone,
    product,
    saleCount,
    Array(lineCount).fill(buildLine(product)),
  );
  return {phone, product};
}

function recordPushes(phone) {
  const pushes = [];
  phone.intercept = (config, send) => {
    if (config.url === '/sync/push') {
      pushes.push({...JSON.parse(config.data), timeout: config.timeout});
    }
    return send();
  };
  return pushes;
}

function recordProgress({sync}) {
  const reports = new Set();
  sync.subscribe(() => reports.add(sync.getState().progress));
  return () => [...reports].filter(Boolean);
}

describe('push', () => {
  test('sends 500 root records a request, products and events first', async () => {
    const {phone} = await addPhoneWithSales(600);
    await addEvent(phone.database);
    const pushes = recordPushes(phone);

    await phone.signIn();

    expect(
      pushes.map(({products, events, sales}) => [
        products.length,
        events.length,
        sales.length,
      ]),
    ).toEqual([
      [1, 1, 498],
      [0, 0, 102],
    ]);
  });

  test('sends fewer sales a request when they have many lines', async () => {
    const {phone} = await addPhoneWithSales(60, 99);
    const pushes = recordPushes(phone);

    await phone.signIn();

    expect(
      pushes.map(({sales, saleLines}) => [sales.length, saleLines.length]),
    ).toEqual([
      [50, 4950],
      [10, 990],
    ]);
  });

  test('allows a full page the time that it needs at 64 kbit/s', async () => {
    const {phone} = await addPhoneWithSales(499);
    const pushes = recordPushes(phone);

    await phone.signIn();

    expect(pushes[0].timeout).toBeGreaterThan(
      JSON.stringify(pushes[0]).length / 8,
    );
  });

  test('starts with small pages after a failure', async () => {
    const {phone, product} = await addPhoneWithSales(0);
    await phone.signIn();
    await phone.setOnline(false);
    await addSales(phone, product, 100);
    const pushes = recordPushes(phone);

    await phone.setOnline(true);

    expect(pushes.map(({sales}) => sales.length)).toEqual([25, 50, 25]);
  });

  test('sends a failed page again although the page after it was accepted', async () => {
    const {phone} = await addPhoneWithSales(600);
    phone.intercept = (config, send) =>
      config.url === '/sync/push' && JSON.parse(config.data).products.length > 0
        ? Promise.reject(createNetworkError())
        : send();
    await phone.signIn();
    phone.intercept = null;

    await phone.sync.syncNow();

    const secondPhone = await fixture.addSignedInPhone();
    expect(await listSaleIds(secondPhone)).toHaveLength(600);
  });

  test('reports progress', async () => {
    const {phone} = await addPhoneWithSales(600);
    const getReports = recordProgress(phone);

    await phone.signIn();

    expect(getReports().slice(0, 2)).toEqual([
      {direction: 'upload', completedCount: 0, totalCount: 603},
      {direction: 'upload', completedCount: 500, totalCount: 603},
    ]);
  });
});

describe('pull', () => {
  let firstPhone;

  beforeEach(async () => {
    fixture.server = createMemoryServer({pageSize: 10});
    firstPhone = (await addPhoneWithSales(43)).phone;
    await firstPhone.signIn();
  });

  function interceptPulls(phone, handleCursor) {
    phone.intercept = async (config, send) => {
      if (config.url === '/sync/pull') {
        await handleCursor(config.params.since);
      }
      return send();
    };
  }

  test('reports progress', async () => {
    const phone = await fixture.addPhone();
    const getReports = recordProgress(phone);

    await phone.signIn();

    expect(getReports()[0]).toEqual({
      direction: 'download',
      completedCount: 10,
      totalCount: null,
    });
  });

  test('resumes after the last stored page when the app restarts', async () => {
    const phone = await fixture.addPhone();
    interceptPulls(
      phone,
      cursor => cursor === '31' && Promise.reject(createNetworkError()),
    );
    await phone.signIn();
    const cursors = [];
    interceptPulls(phone, cursor => cursors.push(cursor));

    await phone.restart();
    await phone.sync.waitUntilIdle();

    expect(cursors).toEqual(['31', '41']);
    expect(await listSaleIds(phone)).toHaveLength(43);
  });

  test.each([
    ['before the push', 1],
    ['after the push', 3],
  ])(
    'fails if a page %s cannot be committed, and pulls it again',
    async (_, failingBatchNumber) => {
      const driver = createNodeDriver();
      let batchCount = 0;
      async function executeBatch(statements) {
        batchCount += 1;
        if (batchCount === failingBatchNumber) {
          throw new Error('database or disk is full');
        }
        await driver.executeBatch(statements);
      }
      const phone = await fixture.addSignedInPhone({
        driver: {...driver, executeBatch},
      });
      const firstStatus = phone.sync.getState().status;

      await phone.sync.syncNow();

      expect(firstStatus).toBe(SyncStatus.FAILED);
      expect(await listSaleIds(phone)).toHaveLength(43);
    },
  );

  test('replaces a sale that a later page brings again', async () => {
    const phone = await fixture.addPhone();
    const [saleId] = await listSaleIds(firstPhone);
    interceptPulls(phone, async cursor => {
      if (cursor === '21') {
        await firstPhone.database.write(deleteSale, saleId);
        await firstPhone.sync.waitUntilIdle();
      }
    });

    await phone.signIn();

    expect(await phone.database.read(listProducts)).toMatchObject([
      {stock: -32},
    ]);
  });

  test('lets a sale be saved between two pages', async () => {
    const phone = await fixture.addPhone();
    let saleCountAtSave;
    interceptPulls(phone, async cursor => {
      if (cursor === '21') {
        await addSale(phone.database, {
          id: null,
          priceMinor: 500,
          unitCostMinor: 0,
        });
        saleCountAtSave = (await listSaleIds(phone)).length;
      }
    });

    await phone.signIn();

    expect(saleCountAtSave).toBeLessThanOrEqual(20);
    expect(await listSaleIds(phone)).toHaveLength(44);
  });
});

describe('while timers are paused, as on Android in the background', () => {
  beforeEach(() =>
    jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate']}),
  );
  afterEach(() => jest.useRealTimers());

  test('a push of several pages finishes', async () => {
    const {phone} = await addPhoneWithSales(600);

    await phone.signIn();

    expect(phone.sync.getState().pendingCount).toBe(0);
  });

  test('a pull of several pages finishes', async () => {
    fixture.server = createMemoryServer({pageSize: 10});
    const {phone: firstPhone} = await addPhoneWithSales(43);
    await firstPhone.signIn();

    const phone = await fixture.addSignedInPhone();

    expect(await listSaleIds(phone)).toHaveLength(43);
  });
});
