import {fork} from 'node:child_process';
import {once} from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import readline from 'node:readline';
import fc from 'fast-check';
import {createNodeDriver} from '../createNodeDriver';
import {createTestPhone} from '../createTestPhone';
import {addProduct, addSale, getStock} from '../factories';
import {setUpGoServer} from '../setUpGoServer';

const KILL_COUNT = Number(process.env.FAULT_KILL_COUNT ?? 8);
// The child does not pause after a sale, so the signal lands somewhere in its later work.
const SALE_COUNTS_BEFORE_KILL = fc.sample(fc.integer({min: 1, max: 60}), {
  seed: 1,
  numRuns: KILL_COUNT,
  unbiased: true,
});
const TIMEOUT_PER_KILL_MS = 30_000;
const OPENING_STOCK = 100_000;

const fixture = setUpGoServer();
let directory;

beforeEach(() => {
  directory = fs.mkdtempSync(path.join(os.tmpdir(), 'awning-'));
});

afterEach(() => fs.rmSync(directory, {recursive: true}));

/** Leaves a closed file with an owner and a product, so that the child is its only user. */
async function prepareDatabaseFile(databasePath) {
  const driver = createNodeDriver(databasePath);
  const phone = await createTestPhone(fixture.server, {driver});
  const product = await addProduct(phone.database, {stock: OPENING_STOCK});
  await phone.signIn(fixture.email);
  await phone.stop();
  driver.close();
  return {product, sessionStore: phone.sessionStore};
}

/** @returns {Promise<string[]>} The ids of the sales that the child confirmed. */
async function runChildUntilKilled(options, saleCount) {
  const child = fork(path.join(__dirname, 'sellUntilKilled.js'), {
    execArgv: ['--require', '@babel/register'],
    stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
  });
  const exit = once(child, 'exit');
  child.send(options);
  const confirmedIds = [];
  for await (const id of readline.createInterface(child.stdout)) {
    if (confirmedIds.push(id) === saleCount) {
      child.kill('SIGKILL');
    }
  }
  expect(await exit).toEqual([null, 'SIGKILL']);
  return confirmedIds;
}

test(
  'keeps every confirmed sale when the app is killed while it sells and syncs',
  async () => {
    const {email, server} = fixture;
    const databasePath = path.join(directory, 'awning.sqlite');
    const {product, sessionStore} = await prepareDatabaseFile(databasePath);
    const token = await sessionStore.getToken();
    const otherPhone = await fixture.addSignedInPhone({email});

    const confirmedIds = [];
    for (const saleCount of SALE_COUNTS_BEFORE_KILL) {
      confirmedIds.push((await addSale(otherPhone.database, product)).id);
      const options = {baseUrl: server.baseUrl, databasePath, product, token};
      confirmedIds.push(...(await runChildUntilKilled(options, saleCount)));
    }

    const phone = await fixture.addPhone({
      driver: createNodeDriver(databasePath),
      sessionStore,
    });
    const saleIds = await fixture.verifyAccount(phone, otherPhone);
    expect(saleIds).toEqual(expect.arrayContaining(confirmedIds));
    // A kill can fall between a commit and its confirmation.
    expect(saleIds.length - confirmedIds.length).toBeLessThanOrEqual(
      KILL_COUNT,
    );
    expect(await getStock(phone.database, product)).toBe(
      OPENING_STOCK - saleIds.length,
    );
  },
  KILL_COUNT * TIMEOUT_PER_KILL_MS,
);
