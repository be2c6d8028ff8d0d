import {createNodeDriver} from '../../test/createNodeDriver';
import {createTestDatabase} from '../../test/factories';
import {getDeviceState, setDeviceState} from '../queries/deviceState';
import {createDatabase} from './createDatabase';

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
