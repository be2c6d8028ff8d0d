/**
 * @typedef {{sql: string, parameters: Array<string|number>}} Statement A write that returns no rows.
 *
 * @typedef {object} Driver
 * @property {(sql: string, parameters: Array<string|number|null>) => Promise<object[]>} execute
 * @property {(statements: Statement[]) => Promise<void>} executeBatch Runs one or more statements
 *   as a transaction of their own.
 *
 * @typedef {object} Connection The first argument of every function in `queries/`.
 * @property {(sql: string, parameters?: unknown[]) => Promise<object[]>} query Runs one statement.
 *   Column names are returned in camelCase.
 * @property {() => number} getTime Milliseconds since the Unix epoch.
 * @property {() => string} createId
 */

function encodeParameter(value) {
  return typeof value === 'boolean' ? Number(value) : (value ?? null);
}

function convertToCamelCase(column) {
  return column.replace(/_([a-z])/g, (_, letter) => letter.toUpperCase());
}

function renameColumns(rows) {
  const columns = Object.keys(rows[0] ?? {});
  const fields = columns.map(convertToCamelCase);
  return rows.map(row => {
    const renamedRow = {};
    columns.forEach((column, index) => {
      renamedRow[fields[index]] = row[column];
    });
    return renamedRow;
  });
}

/**
 * @param {Driver} driver
 * @returns {Connection}
 */
export function createConnection(driver, {getTime, createId}) {
  async function query(sql, parameters = []) {
    return renameColumns(
      await driver.execute(sql, parameters.map(encodeParameter)),
    );
  }
  return {query, getTime, createId};
}

/** Runs `work` in a transaction, and returns its result after the commit. */
export async function runTransaction(connection, work) {
  await connection.query('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await connection.query('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL or an I/O error SQLite has already rolled back, and ROLLBACK fails.
    await connection.query('ROLLBACK').catch(() => {});
    throw error;
  }
}

/**
 * Runs the statements in order, inside the caller's transaction.
 *
 * @param {Statement[]} statements
 */
export async function runStatements(connection, statements) {
  for (const {sql, parameters} of statements) {
    await connection.query(sql, parameters);
  }
}
