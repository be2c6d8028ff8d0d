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

describe('writeBatch', () => {
  const statement = buildDeviceStateStatement('key', 1);

  test('commits the statements that the query returns', async () => {
    const database = await createTestDatabase();

    await database.writeBatch(WriteSource.SYNC, () => [statement]);

    expect(await database.read(getDeviceState, 'key')).toBe(1);
  });

  test('rolls back every statement if one fails', async () => {
    const database = await createTestDatabase();
    const failingStatement = buildDeviceStateStatement(null, 2);

    await expect(
      database.writeBatch(WriteSource.SYNC, () => [
        statement,
        failingStatement,
      ]),
    ).rejects.toMatchObject({code: 'SQLITE_CONSTRAINT_NOTNULL'});

    expect(await database.read(getDeviceState, 'key')).toBeNull();
  });

  test('notifies subscribers only if the query returns a statement', async () => {
    const database = await createTestDatabase();
    const listener = jest.fn();
    database.subscribe(listener);

    await database.writeBatch(WriteSource.DEVICE, () => []);
    await database.writeBatch(WriteSource.SYNC, () => [statement]);

    expect(listener.mock.calls).toEqual([['sync']]);
  });
});
