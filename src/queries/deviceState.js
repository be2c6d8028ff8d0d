/** Reads a JSON value that belongs to this phone and is never synced. A missing key is null. */
export async function getDeviceState(connection, key) {
  const [row] = await connection.query(
    'SELECT value FROM device_state WHERE key = ?',
    [key],
  );
  return row ? JSON.parse(row.value) : null;
}

/** @returns {import('../database/connection').Statement} */
export function buildDeviceStateStatement(key, value) {
  return {
    sql: 'INSERT OR REPLACE INTO device_state (key, value) VALUES (?, ?)',
    parameters: [key, JSON.stringify(value)],
  };
}

export async function setDeviceState(connection, key, value) {
  const {sql, parameters} = buildDeviceStateStatement(key, value);
  await connection.query(sql, parameters);
}
