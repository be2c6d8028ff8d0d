import fc from 'fast-check';
import {createMemoryServer} from '../createMemoryServer';
import {createUniqueEmail} from '../createTestPhone';
import {GO_SERVER_START_TIMEOUT_MS, startGoServer} from '../startGoServer';
import {runScenario} from './runScenario';
import {scenarioArbitrary} from './scenarioArbitrary';

const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 30);
const SEEDS = Array.from(
  {length: SEED_COUNT},
  (_, index) => FIRST_SEED + index,
);
// Only shrinking is cut short, so a slow machine fails no scenario and a failure prints its own.
const SHRINK_TIME_LIMIT_MS = 45_000;
const TEST_TIMEOUT_MS = 300_000;

jest.setTimeout(TEST_TIMEOUT_MS);

let goServer = null;

beforeAll(async () => {
  if (process.env.SYNC_SERVER === 'go') {
    goServer = await startGoServer();
  }
}, GO_SERVER_START_TIMEOUT_MS);

afterAll(() => goServer?.stop());

test.each(SEEDS)('three phones keep the sync invariants with seed %i', seed =>
  fc.assert(
    fc.asyncProperty(scenarioArbitrary, scenario => {
      const server =
        goServer ?? createMemoryServer({pageSize: scenario.pageSize});
      return runScenario(server, createUniqueEmail(), scenario);
    }),
    {
      seed,
      numRuns: 1,
      unbiased: true,
      includeErrorInReport: true,
      skipAllAfterTimeLimit: SHRINK_TIME_LIMIT_MS,
    },
  ),
);
