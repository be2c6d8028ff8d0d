import initializeSqlite from '@sqlite.org/sqlite-wasm';

// The unused "opfs" VFS logs a COOP/COEP warning; opfs-sahpool does not require those headers.
globalThis.sqlite3ApiConfig = {warn: console.debug};

const UNLOCK_POLL_INTERVAL_MS = 50;

async function waitUntilUnlocked(handle) {
  if (handle.kind === 'directory') {
    for await (const child of handle.values()) {
      await waitUntilUnlocked(child);
    }
    return;
  }
  try {
    (await handle.createSyncAccessHandle()).close();
  } catch (error) {
    if (error.name !== 'NoModificationAllowedError') {
      throw error;
    }
    await new Promise(resolve => setTimeout(resolve, UNLOCK_POLL_INTERVAL_MS));
    await waitUntilUnlocked(handle);
  }
}

async function openConnection() {
  const directory = `sqlite-${self.name}`;
  const sqlite = await initializeSqlite();
  // After a reload the previous worker can hold its files for a moment, and a pool that fails to
  // install deletes its directory.
  const root = await navigator.storage.getDirectory();
  await waitUntilUnlocked(
    await root.getDirectoryHandle(directory, {create: true}),
  );
  const pool = await sqlite.installOpfsSAHPoolVfs({directory});
  return new pool.OpfsSAHPoolDb('/awning.sqlite');
}

const connectionPromise = openConnection();

self.onmessage = async ({data: {requestId, sql, parameters}}) => {
  try {
    const connection = await connectionPromise;
    const rows = connection.selectObjects(
      sql,
      parameters.length > 0 ? parameters : undefined,
    );
    self.postMessage({requestId, rows});
  } catch (error) {
    self.postMessage({requestId, errorMessage: error.message});
  }
};
