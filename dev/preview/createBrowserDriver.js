import {runStatements, runTransaction} from '../../src/database/connection';
import SqliteWorker from './sqlite.worker?worker';

/** A driver over SQLite in a worker, stored in the origin's private file system under `name`. */
export function createBrowserDriver(name) {
  const worker = new SqliteWorker({name});
  const pendingRequests = new Map();
  let nextRequestId = 0;

  worker.onmessage = ({data: {requestId, rows, errorMessage}}) => {
    const {resolve, reject} = pendingRequests.get(requestId);
    pendingRequests.delete(requestId);
    if (rows) {
      resolve(rows);
    } else {
      reject(new Error(errorMessage));
    }
  };

  function execute(sql, parameters = []) {
    return new Promise((resolve, reject) => {
      const requestId = nextRequestId++;
      pendingRequests.set(requestId, {resolve, reject});
      worker.postMessage({requestId, sql, parameters});
    });
  }

  function executeBatch(statements) {
    const connection = {query: execute};
    return runTransaction(connection, () =>
      runStatements(connection, statements),
    );
  }

  return {execute, executeBatch};
}
