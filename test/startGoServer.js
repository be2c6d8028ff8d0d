import fs from 'node:fs';
import path from 'node:path';
import axios from 'axios';
import {Client} from 'pg';
import {startBackend} from '../dev/server/index';

/** Includes a first `go build`. */
export const GO_SERVER_START_TIMEOUT_MS = 300_000;

const SQL_DIRECTORY = path.join(__dirname, '../server/internal/recordsync/sql');
const PURGE_TABLES = ['sales', 'expenses', 'products', 'events'];
const PURGE_BATCH_SIZE = 1000;

/** The real API on a new PostgreSQL database, with the interface that createTestPhone needs. */
export async function startGoServer() {
  const backend = await startBackend();

  /** Runs the worker's own purge statements for one account, as if 30 days had passed. */
  async function purge(email) {
    const client = new Client({connectionString: backend.databaseUrl});
    await client.connect();
    try {
      const {rows} = await client.query(
        'SELECT id FROM users WHERE email = $1',
        [email],
      );
      for (const table of PURGE_TABLES) {
        const sql = fs.readFileSync(
          path.join(SQL_DIRECTORY, `purge_${table}.sql`),
          'utf8',
        );
        await client.query(sql, [rows[0].id, 'infinity', PURGE_BATCH_SIZE]);
      }
    } finally {
      await client.end();
    }
  }

  return {
    ...backend,
    baseUrl: backend.apiBaseUrl,
    adapter: axios.getAdapter('http'),
    readCode: async email => backend.mailbox.getLatestMessage(email).code,
    purge,
  };
}
