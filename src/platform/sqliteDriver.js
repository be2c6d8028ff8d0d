import {open} from '@op-engineering/op-sqlite';

const DATABASE_NAME = 'awning.sqlite';

/**
 * Opens the device database, creating the file only if it does not exist.
 *
 * @returns {Promise<(sql: string, parameters?: unknown[]) => Promise<object[]>>}
 */
export async function openSqliteDriver() {
  const connection = open({name: DATABASE_NAME});

  // Android gives SQLite no writable temporary directory, so a large sort or
  // statement journal would fail if it spilled to a file.
  await connection.execute('PRAGMA temp_store = MEMORY');

  return async function executeStatement(sql, parameters) {
    const {rows} = await connection.execute(sql, parameters);
    return rows;
  };
}
