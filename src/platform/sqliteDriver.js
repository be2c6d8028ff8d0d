import {open} from '@op-engineering/op-sqlite';

const DATABASE_NAME = 'awning.sqlite';

/**
 * Opens the device database, creating the file only if it does not exist.
 *
 * @returns {Promise<import('../database/connection').Driver>}
 */
export async function openSqliteDriver() {
  const connection = open({name: DATABASE_NAME});

  async function execute(sql, parameters) {
    const {rows} = await connection.execute(sql, parameters);
    return rows;
  }

  async function executeBatch(statements) {
    await connection.executeBatch(
      statements.map(({sql, parameters}) => [sql, parameters]),
    );
  }

  return {execute, executeBatch};
}
