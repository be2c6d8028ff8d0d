import {WriteSource} from '../../src/database/createDatabase';
import {createBrowserDriver} from './createBrowserDriver';

const queryModules = import.meta.glob(
  ['../../src/queries/*.js', '!**/*.test.js'],
  {eager: true},
);
const queries = Object.assign({}, ...Object.values(queryModules));

/** Lets the browser console and the end-to-end tests call `runQuery('createProduct', {…})`. */
export function exposeQueries(database) {
  globalThis.runQuery = (name, ...args) =>
    database.write(queries[name], ...args);
  globalThis.insertPage = async page => {
    const {commit} = await database.startBatch(WriteSource.SYNC, () =>
      queries.buildPageStatements(page),
    );
    await commit;
  };
  globalThis.createBrowserDriver = createBrowserDriver;
  // A write starts a sync, and a read does not.
  globalThis.readQuery = (name, ...args) =>
    database.read(queries[name], ...args);
}
