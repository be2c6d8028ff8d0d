import initializeSqlite from '@sqlite.org/sqlite-wasm';

// The unused "opfs" VFS logs a COOP/COEP warning; opfs-sahpool does not require those headers.
globalThis.sqlite3ApiConfig = {warn: console.debug};

const connectionPromise = initializeSqlite()
  .then(sqlite => sqlite.installOpfsSAHPoolVfs({name: self.name}))
  .then(pool => new pool.OpfsSAHPoolDb('/awning.sqlite'));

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
