import {once} from 'node:events';
import {v7 as createUuidV7} from 'uuid';
import {RuleError} from '../../src/domain/RuleError';
import {createNetworkError, createTestPhone} from '../createTestPhone';
import {createTestClock} from '../factories';
import {syncPhones} from '../setUpPhones';
import {expectInvariants} from '../syncInvariants';
import {EDITS, SALE_EDITS} from './edits';

async function applyEdit({saleVersions}, phone, {name, ...parameters}) {
  try {
    const result = await phone.database.write(EDITS[name], parameters);
    if (result && name in SALE_EDITS) {
      saleVersions.push(result);
    }
  } catch (error) {
    if (!(error instanceof RuleError)) {
      throw error;
    }
  }
}

async function editOffline(simulation, phone, edit) {
  await phone.setOnline(false);
  await applyEdit(simulation, phone, edit);
  await phone.sync.waitUntilIdle();
}

function varyAmount(edit) {
  return {...edit, amount: edit.amount + 1};
}

async function editOnTwoPhones(simulation, phone, {edit}) {
  const otherPhone = simulation.phones.find(candidate => candidate !== phone);
  await syncPhones(phone, otherPhone);
  await editOffline(simulation, phone, edit);
  await editOffline(simulation, otherPhone, varyAmount(edit));
}

/** Runs `task` online, then returns the phone to its previous state. */
async function runOnline(phone, task) {
  const {networkMonitor} = phone;
  const wasOnline = networkMonitor.isOnline();
  networkMonitor.setOnline(true);
  await task();
  await phone.sync.waitUntilIdle();
  networkMonitor.setOnline(wasOnline);
}

async function syncWithFault(simulation, phone, {fault, requestIndex, edit}) {
  // The same record is edited before the run, so that the fault has a push to act on.
  await editOffline(simulation, phone, edit);
  let requestCount = 0;
  let restart = null;
  phone.intercept = async ({signal}, send) => {
    requestCount += 1;
    if (requestCount !== requestIndex + 1) {
      return send();
    }
    if (fault === 'loseRequest') {
      throw createNetworkError();
    }
    const response = await send();
    if (fault === 'editInFlight') {
      await applyEdit(simulation, phone, varyAmount(edit));
      return response;
    }
    if (fault === 'restartInFlight') {
      restart = phone.restart();
      await once(signal, 'abort');
    }
    throw createNetworkError();
  };
  await runOnline(phone, async () => {
    await phone.sync.syncNow();
    await restart;
  });
  phone.intercept = null;
}

const ACTIONS = {
  edit: (simulation, phone, {edit}) => applyEdit(simulation, phone, edit),
  setOnline: (simulation, phone, {isOnline}) => phone.setOnline(isOnline),
  sync: (simulation, phone) => runOnline(phone, phone.sync.syncNow),
  editOnTwoPhones,
  syncWithFault,
  restart: (simulation, phone) => phone.restart(),
  signInAgain: ({email}, phone) => runOnline(phone, () => phone.signIn(email)),
  setClockSkew(simulation, phone, {clockSkewMs}) {
    phone.clock.skewMs = clockSkewMs;
  },
  purge: ({server, email}) => server.purge(email),
};

async function addPhone({server, email, trueClock, phones}, skewMs) {
  const clock = {skewMs, getTime: () => trueClock.getTime() + clock.skewMs};
  // Ids break ties between moves, so they are reproducible too.
  const random = new Uint8Array(16).fill(phones.length);
  let seq = 0;
  const createId = () =>
    createUuidV7({msecs: clock.getTime(), seq: (seq += 1), random});
  const phone = await createTestPhone(server, {clock, createId});
  phones.push(phone);
  await phone.signIn(email);
}

function getSaleKey({id, updatedAt, totalMinor, deletedAt}) {
  return deletedAt ? `${id} deleted` : `${id} ${updatedAt} ${totalMinor}`;
}

/** Each sale must end as one of its newest saved versions, and no other sale may exist. */
function expectSavedSales(sales, saleVersions) {
  const ids = new Set([...sales, ...saleVersions].map(({id}) => id));
  for (const id of ids) {
    const versions = saleVersions.filter(version => version.id === id);
    const newestVersions = versions.filter(version =>
      versions.every(other => version.updatedAt >= other.updatedAt),
    );
    const sale = sales.find(candidate => candidate.id === id) ?? {
      id,
      deletedAt: true,
    };
    expect(newestVersions.map(getSaleKey)).toContain(getSaleKey(sale));
  }
}

/** Plays a scenario on one account, lets the phones sync, and checks the six invariants. */
export async function runScenario(server, email, {clockSkewsMs, steps}) {
  const phones = [];
  const simulation = {
    server,
    email,
    phones,
    trueClock: createTestClock(),
    saleVersions: [],
  };
  try {
    for (const skewMs of clockSkewsMs) {
      await addPhone(simulation, skewMs);
    }
    for (const name of ['createProduct', 'createEvent', 'createSale']) {
      await applyEdit(simulation, phones[0], {name, amount: 3});
    }
    await syncPhones(...phones);
    for (const {phoneIndex, elapsedMs, action} of steps) {
      simulation.trueClock.advanceTime(elapsedMs);
      await ACTIONS[action.type](simulation, phones[phoneIndex], action);
      await phones[phoneIndex].sync.waitUntilIdle();
    }
    // The second round spreads the edits that the first one's reconciliation made.
    await syncPhones(...phones);
    await syncPhones(...phones);
    await addPhone(simulation, 0);

    for (const {sync} of phones) {
      expect(sync.getState()).toMatchObject({
        error: null,
        pendingCount: 0,
        rejectedRecords: [],
      });
    }
    const sales = await expectInvariants(phones.map(({database}) => database));
    expectSavedSales(sales, simulation.saleVersions);
  } finally {
    await Promise.all(phones.map(phone => phone.stop()));
  }
}
