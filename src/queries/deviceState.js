/** Reads a JSON value that belongs to this phone and is never synced. A missing key is null. */
export async function getDeviceState(connection, key) {
  const [row] = await connection.query(
    'SELECT value FROM device_state WHERE key = ?',
    [key],
  );
  return row ? JSON.parse(row.value) : null;
}

export async function setDeviceState(connection, key, value) {
  await connection.query(
    'INSERT OR REPLACE INTO device_state (key, value) VALUES (?, ?)',
    [key, JSON.stringify(value)],
  );
}
