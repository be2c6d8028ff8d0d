const {randomUUID} = require('node:crypto');
const os = require('node:os');
const {Client, escapeIdentifier} = require('pg');

const DEFAULT_DATABASE_URL = 'postgres://localhost:5432/awning_dev';

/** Returns databaseUrl with the OS user filled in, as libpq and pgx do. */
function resolveDatabaseUrl(databaseUrl) {
  const url = new URL(databaseUrl);
  url.username ||= process.env.PGUSER ?? os.userInfo().username;
  return url.href;
}

/** Returns the URL of a new database name on the tests' PostgreSQL server. */
function generateTestDatabaseUrl() {
  const url = new URL(process.env.TEST_DATABASE_URL ?? DEFAULT_DATABASE_URL);
  url.pathname = `/awning_test_${randomUUID().replaceAll('-', '')}`;
  return url.href;
}

async function withMaintenanceClient(databaseUrl, runQueries) {
  const url = new URL(resolveDatabaseUrl(databaseUrl));
  const databaseName = decodeURIComponent(url.pathname.slice(1));
  url.pathname = '/postgres';
  const client = new Client({
    connectionString: url.href,
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
  } catch (error) {
    throw new Error(
      `Cannot connect to PostgreSQL at ${url.host} (${error.message || error.code}): ` +
        'install and start it, or set DATABASE_URL (TEST_DATABASE_URL for tests).',
    );
  }
  try {
    await runQueries(client, databaseName);
  } finally {
    await client.end();
  }
}

function createDatabaseIfMissing(databaseUrl) {
  return withMaintenanceClient(databaseUrl, async (client, databaseName) => {
    const {rowCount} = await client.query(
      'SELECT FROM pg_database WHERE datname = $1',
      [databaseName],
    );
    if (rowCount === 0) {
      await client.query(`CREATE DATABASE ${escapeIdentifier(databaseName)}`);
    }
  });
}

function dropDatabase(databaseUrl) {
  return withMaintenanceClient(databaseUrl, async (client, databaseName) => {
    // WITH (FORCE) needs a superuser while an autovacuum worker is connected.
    await client.query(
      `SELECT pg_terminate_backend(pid, 60000) FROM pg_stat_activity
       WHERE datname = $1 AND backend_type = 'client backend'`,
      [databaseName],
    );
    await client.query(
      `DROP DATABASE IF EXISTS ${escapeIdentifier(databaseName)}`,
    );
  });
}

module.exports = {
  DEFAULT_DATABASE_URL,
  createDatabaseIfMissing,
  dropDatabase,
  generateTestDatabaseUrl,
  resolveDatabaseUrl,
};
