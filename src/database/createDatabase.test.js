import {setTimeout as sleep} from 'node:timers/promises';
import {createNodeDriver} from '../../test/createNodeDriver';
import {createTestDatabase} from '../../test/factories';
import {
  buildDeviceStateStatement,
  getDeviceState,
  setDeviceState,
} from '../queries/deviceState';
import {createDatabase, WriteSource} from './createDatabase';

async function writeThenFail(connection) {
  await setDeviceState(connection, 'key', 'uncommitted');
  throw new Error('write failed');
}

test('rolls back a write that throws', async () => {
  const database = await createTestDatabase();

  await expect(database.write(writeThenFail)).rejects.toThrow('write failed');

  expect(await database.read(getDeviceState, 'key')).toBeNull();
});

test('does not let a read see a transaction in progress', async () => {
  const database = await createTestDatabase();

  const [, read] = await Promise.allSettled([
    database.write(writeThenFail),
    database.read(getDeviceState, 'key'),
  ]);

  expect(read.value).toBeNull();
});

test('runs concurrent writes one after another', async () => {
  const database = await createTestDatabase();
  async function incrementCount(connection) {
    await setDeviceState(
      connection,
      'count',
      (await getDeviceState(connection, 'count')) + 1,
    );
  }

  await Promise.all([1, 2, 3].map(() => database.write(incrementCount)));

  expect(await database.read(getDeviceState, 'count')).toBe(3);
});

test('notifies subscribers of commits only', async () => {
  const database = await createTestDatabase();
  const listener = jest.fn();
  database.subscribe(listener);

  await Promise.allSettled([
    database.write(writeThenFail),
    database.write(setDeviceState, 'key', 1),
  ]);

  expect(listener.mock.calls).toEqual([['user']]);
});

test('opens on the next attempt after a failure', async () => {
  const openDriver = jest
    .fn()
    .mockRejectedValueOnce(new Error('unable to open'))
    .mockResolvedValue(createNodeDriver());
  const database = createDatabase(openDriver);
  await expect(database.read(getDeviceState, 'key')).rejects.toThrow(
    'unable to open',
  );

  expect(await database.read(getDeviceState, 'key')).toBeNull();
});

describe('startBatch', () => {
  const statement = buildDeviceStateStatement('key', 1);

  test('commits the statements that the query returns', async () => {
    const database = await createTestDatabase();

    const batch = await database.startBatch(WriteSource.SYNC, () => [
      statement,
    ]);
    await batch.commit;

    expect(await database.read(getDeviceState, 'key')).toBe(1);
  });

  test('rolls back every statement if one fails', async () => {
    const database = await createTestDatabase();
    const failingStatement = buildDeviceStateStatement(null, 2);

    const batch = await database.startBatch(WriteSource.SYNC, () => [
      statement,
      failingStatement,
    ]);

    await expect(batch.commit).rejects.toMatchObject({
      code: 'SQLITE_CONSTRAINT_NOTNULL',
    });
    expect(await database.read(getDeviceState, 'key')).toBeNull();
  });

  test('resolves while the driver is still running the statements', async () => {
    const executeBatch = () => new Promise(() => {});
    const database = await createTestDatabase({
      driver: {...createNodeDriver(), executeBatch},
    });

    const batch = await database.startBatch(WriteSource.SYNC, () => [
      statement,
    ]);

    expect(batch.commit).toBeInstanceOf(Promise);
  });

  test('runs a later query only after the commit', async () => {
    const driver = createNodeDriver();
    async function executeBatch(statements) {
      await sleep(0);
      await driver.executeBatch(statements);
    }
    const database = await createTestDatabase({
      driver: {...driver, executeBatch},
    });

    await database.startBatch(WriteSource.SYNC, () => [statement]);

    expect(await database.read(getDeviceState, 'key')).toBe(1);
  });

  test('notifies subscribers only if the query returns a statement', async () => {
    const database = await createTestDatabase();
    const listener = jest.fn();
    database.subscribe(listener);

    await database.startBatch(WriteSource.DEVICE, () => []);
    const batch = await database.startBatch(WriteSource.SYNC, () => [
      statement,
    ]);
    await batch.commit;

    expect(listener.mock.calls).toEqual([['sync']]);
  });
});
