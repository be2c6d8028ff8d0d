import {runTransaction} from './connection';

/** Applies each pending migration in its own transaction. */
export async function applyMigrations(connection, migrations) {
  const [{userVersion}] = await connection.query('PRAGMA user_version');
  if (userVersion > migrations.length) {
    throw new Error(
      `Database user_version ${userVersion} is newer than the supported version ${migrations.length}`,
    );
  }
  for (let index = userVersion; index < migrations.length; index += 1) {
    await runTransaction(connection, async () => {
      for (const statement of migrations[index]) {
        await connection.query(statement);
      }
      await connection.query(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
