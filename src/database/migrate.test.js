import {createNodeDriver} from '../../test/createNodeDriver';
import {createConnection} from './connection';
import {applyMigrations} from './migrate';

const CREATE_NOTES = [
  'CREATE TABLE notes (text TEXT)',
  "INSERT INTO notes VALUES ('kept')",
];
const ADD_AUTHOR = ['ALTER TABLE notes ADD COLUMN author TEXT'];

let connection;

beforeEach(async () => {
  connection = createConnection(createNodeDriver(), {});
  await applyMigrations(connection, [CREATE_NOTES]);
});

test('applies only the pending migrations', async () => {
  await applyMigrations(connection, [CREATE_NOTES, ADD_AUTHOR]);

  expect(await connection.query('SELECT * FROM notes')).toEqual([
    {text: 'kept', author: null},
  ]);
});

test('leaves the data unchanged when a migration fails halfway', async () => {
  const failingMigration = ['DELETE FROM notes', 'INVALID SQL'];

  await expect(
    applyMigrations(connection, [CREATE_NOTES, failingMigration]),
  ).rejects.toMatchObject({message: expect.stringContaining('syntax error')});

  expect(await connection.query('SELECT * FROM notes')).toEqual([
    {text: 'kept'},
  ]);
});

test('refuses a database from a newer release', async () => {
  await expect(applyMigrations(connection, [])).rejects.toThrow(
    'user_version 1 is newer than the supported version 0',
  );
});
