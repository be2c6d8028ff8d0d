import BetterSqlite3 from 'better-sqlite3';

/**
 * A driver over better-sqlite3, with a `close` method.
 *
 * @returns {import('../src/database/connection').Driver & {close: () => void}}
 */
export function createNodeDriver(filename = ':memory:') {
  const sqlite = new BetterSqlite3(filename);
  async function driver(sql, parameters) {
    const statement = sqlite.prepare(sql);
    if (statement.reader) {
      return statement.all(parameters);
    }
    statement.run(parameters);
    return [];
  }
  driver.close = () => sqlite.close();
  return driver;
}
