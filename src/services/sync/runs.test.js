import {
  buildErrorResponse,
  settleRequest,
} from '../../../test/createMemoryServer';
import {addExpense, addProduct, addSale} from '../../../test/factories';
import {
  interceptResponse,
  setUpPhones,
  waitForState,
} from '../../../test/setUpPhones';
import {getSyncCursor} from '../../queries/syncState';

const MINUTE_MS = 60_000;
const OUTAGE = buildErrorResponse(503, 'database_unavailable');

const fixture = setUpPhones();
let phone;

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await fixture.addSignedInPhone();
  phone.requestUrls.length = 0;
});

afterEach(() => jest.useRealTimers());

async function takeRequestUrls() {
  await phone.sync.waitUntilIdle();
  return phone.requestUrls.splice(0);
}

/** The minutes, counted from now, at which the phone sends a request. */
async function listRequestMinutes(minuteCount) {
  const minutes = [];
  await takeRequestUrls();
  for (let minute = 1; minute <= minuteCount; minute += 1) {
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    if ((await takeRequestUrls()).length > 0) {
      minutes.push(minute);
    }
  }
  return minutes;
}

describe('a run', () => {
  test('pushes and pulls after a local write', async () => {
    await addExpense(phone.database);

    expect(await takeRequestUrls()).toEqual(['/sync/push', '/sync/pull']);
  });

  test.each([
    ['on launch', () => phone.restart()],
    ['on "Sync now"', () => phone.sync.syncNow()],
    [
      'on a return to the foreground',
      () => [false, true].forEach(phone.sync.setForeground),
    ],
    [
      'on a reconnection',
      () => [false, true].forEach(phone.networkMonitor.setOnline),
    ],
  ])('only pulls %s when nothing is dirty', async (_, trigger) => {
    await trigger();

    expect(await takeRequestUrls()).toEqual(['/sync/pull']);
  });

  test('follows a local write when the settings store was unreadable at launch', async () => {
    phone.settingsStore.getItem = () => Promise.reject(new Error('EIO'));
    await phone.restart();
    await takeRequestUrls();

    await addExpense(phone.database);

    expect(await takeRequestUrls()).toEqual(['/sync/push', '/sync/pull']);
  });

  test('is followed by one more, however many triggers arrive during it', async () => {
    await Promise.all([1, 2, 3, 4].map(phone.sync.syncNow));

    expect(await takeRequestUrls()).toEqual(['/sync/pull', '/sync/pull']);
  });

  test('does not start on an idle phone', async () => {
    expect(await listRequestMinutes(60)).toEqual([]);
  });

  test('commits nothing when nothing changed', async () => {
    const listener = jest.fn();
    phone.database.subscribe(listener);

    await phone.sync.syncNow();

    expect(listener).not.toHaveBeenCalled();
  });

  test('leaves its time in the state after a restart without a connection', async () => {
    phone.clock.setTime('2027-06-12T15:00:00.000Z');
    await phone.sync.syncNow();
    await phone.setOnline(false);

    await phone.restart();

    expect(phone.sync.getState().lastSyncAt).toBe('2027-06-12T15:00:00.000Z');
  });
});

describe('after a failure', () => {
  beforeEach(async () => {
    fixture.server.failure = OUTAGE;
    await addExpense(phone.database);
    await phone.sync.waitUntilIdle();
  });

  test('the state counts the waiting changes', () => {
    expect(phone.sync.getState()).toMatchObject({
      status: 'failed',
      pendingCount: 1,
    });
  });

  test('retries wait 1, 5 and 15 minutes, then 15 again', async () => {
    expect(await listRequestMinutes(40)).toEqual([1, 6, 21, 36]);
  });

  test('more failed writes do not postpone the retry', async () => {
    await addExpense(phone.database);

    expect(await listRequestMinutes(6)).toEqual([1, 6]);
  });

  test('the backoff continues after a restart', async () => {
    await phone.restart();

    expect(await listRequestMinutes(20)).toEqual([5, 20]);
  });

  test('a success resets the backoff', async () => {
    fixture.server.failure = null;
    await listRequestMinutes(1);
    fixture.server.failure = OUTAGE;
    await phone.sync.syncNow();

    expect(await listRequestMinutes(6)).toEqual([1, 6]);
  });
});

test('a push without a response times out, and the record stays dirty', async () => {
  fixture.server.delayMs = Infinity;
  await addExpense(phone.database);

  await jest.advanceTimersByTimeAsync(11_000);

  expect(phone.sync.getState()).toMatchObject({
    status: 'failed',
    pendingCount: 1,
  });
});

test('an unsupported schema version asks for an update and is not retried', async () => {
  fixture.server.failure = buildErrorResponse(
    426,
    'unsupported_schema_version',
  );
  await addExpense(phone.database);

  expect(await listRequestMinutes(20)).toEqual([]);
  expect(phone.sync.getState().status).toBe('updateRequired');
});

test('a rejected record stays dirty and is listed, while the others are accepted', async () => {
  await phone.setOnline(false);
  const product = await addProduct(phone.database, {stock: null});
  const sale = await addSale(phone.database, product);
  const data = {
    acceptedIds: [product.id],
    rejectedRecords: [{id: sale.id, reason: 'invalid total'}],
  };
  phone.intercept = (config, send) =>
    config.url === '/sync/push' ? settleRequest(config, {data}) : send();

  await phone.setOnline(true);

  expect(phone.sync.getState()).toMatchObject({
    status: 'synced',
    pendingCount: 1,
    rejectedRecords: [
      {id: sale.id, recordType: 'sale', reason: 'invalid total'},
    ],
  });
});

describe('the live socket', () => {
  function receiveSignal(syncedAt) {
    phone.sockets.at(-1).onmessage({data: JSON.stringify({syncedAt})});
  }

  test('starts a run for a signal that differs from the cursor', async () => {
    receiveSignal('99');

    expect(await takeRequestUrls()).toEqual(['/sync/pull']);
  });

  test('ignores a signal that equals the cursor', async () => {
    receiveSignal(await phone.database.read(getSyncCursor));

    expect(await takeRequestUrls()).toEqual([]);
  });

  test("ignores the signal for the phone's own push", async () => {
    interceptResponse(phone, '/sync/push', () => receiveSignal('2'));
    await addExpense(phone.database);

    expect(await takeRequestUrls()).toEqual(['/sync/push', '/sync/pull']);
  });

  test('queues a run for a change that the pull in flight missed', async () => {
    interceptResponse(phone, '/sync/pull', () => receiveSignal('99'));
    await phone.sync.syncNow();

    expect(await takeRequestUrls()).toEqual(['/sync/pull', '/sync/pull']);
  });

  test('is open only in the foreground', () => {
    phone.sync.setForeground(false);
    phone.sync.setForeground(true);

    expect(phone.sockets.map(socket => socket.isClosed)).toEqual([true, false]);
  });

  test('reconnects after it closes', async () => {
    phone.sockets[0].onclose({code: 1006});
    await jest.advanceTimersByTimeAsync(1000);

    expect(phone.sockets).toHaveLength(2);
  });

  test('reconnects when it has not signaled a push after 10 seconds', async () => {
    receiveSignal(await phone.database.read(getSyncCursor));
    await addExpense(phone.database);
    await phone.sync.waitUntilIdle();

    await jest.advanceTimersByTimeAsync(10_000);

    expect(phone.sockets.map(socket => socket.isClosed)).toEqual([true, false]);
  });

  test('stays open when it signals a push after the run', async () => {
    await addExpense(phone.database);
    await phone.sync.waitUntilIdle();

    receiveSignal(await phone.database.read(getSyncCursor));
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(phone.sockets.map(socket => socket.isClosed)).toEqual([false]);
  });

  test('removes the token when the server refuses it', async () => {
    phone.sockets[0].onclose({code: 4401});
    await waitForState(phone.account, ({status}) => status === 'expired');

    expect(await phone.sessionStore.getToken()).toBeNull();
  });
});
