import axios from 'axios';
import {Client} from 'pg';
import {startBackend} from '../dev/server/index';
import {readServerSql} from './readServerSql';

/** Includes a first `go build`. */
export const GO_SERVER_START_TIMEOUT_MS = 300_000;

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
        const sql = readServerSql(`purge_${table}`);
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
