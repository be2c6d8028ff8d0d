import BetterSqlite3 from 'better-sqlite3';

/**
 * A driver over better-sqlite3, with a `close` method.
 *
 * @returns {import('../src/database/connection').Driver & {close: () => void}}
 */
export function createNodeDriver(filename = ':memory:') {
  const sqlite = new BetterSqlite3(filename);

  async function execute(sql, parameters) {
    const statement = sqlite.prepare(sql);
    if (statement.reader) {
      return statement.all(parameters);
    }
    statement.run(parameters);
    return [];
  }

  async function executeBatch(statements) {
    sqlite.transaction(() => {
      for (const {sql, parameters} of statements) {
        sqlite.prepare(sql).run(parameters);
      }
    })();
  }

  return {execute, executeBatch, close: () => sqlite.close()};
}
