import {open} from '@op-engineering/op-sqlite';

const DATABASE_NAME = 'awning.sqlite';

/**
 * Opens the device database, creating the file only if it does not exist.
 *
 * @returns {Promise<(sql: string, parameters?: unknown[]) => Promise<object[]>>}
 */
export async function openSqliteDriver() {
  const connection = open({name: DATABASE_NAME});

  return async function executeStatement(sql, parameters) {
    const {rows} = await connection.execute(sql, parameters);
    return rows;
  };
}
