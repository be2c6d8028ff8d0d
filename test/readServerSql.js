import fs from 'node:fs';
import path from 'node:path';

const SQL_DIRECTORY = path.join(__dirname, '../server/internal/recordsync/sql');

/** One of the server's statements, without its comments. */
export function readServerSql(name) {
  const sql = fs.readFileSync(path.join(SQL_DIRECTORY, `${name}.sql`), 'utf8');
  return sql.replace(/^--.*\n/gm, '');
}
