import {runStatements} from '../database/connection';
import {formatTimestamp, getNextTimestamp} from '../domain/dates';
import {RuleError} from '../domain/RuleError';

/** SQL for a list passed as one parameter: `WHERE id IN ${JSON_LIST}`, bound to `encodeList(ids)`. */
export const JSON_LIST = '(SELECT value FROM json_each(?))';

/** @param {Iterable<string>} values Duplicates are removed. */
export function encodeList(values) {
  return JSON.stringify([...new Set(values)]);
}

export function getColumnName(field) {
  return field.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);
}

/** Converts the 0 and 1 of the table's boolean columns, in place. */
export function decodeRows(table, rows) {
  for (const row of rows) {
    for (const field of table.booleanFields) {
      row[field] = Boolean(row[field]);
    }
  }
  return rows;
}

/** @param {string} clauses Constant SQL that follows the table name. Values go in `parameters`. */
export async function selectRecords(connection, table, clauses, parameters) {
  const sql = `SELECT * FROM ${table.name} ${clauses}`;
  return decodeRows(table, await connection.query(sql, parameters));
}

/** The record with this id, deleted or not, or null. */
export async function findRecord(connection, table, id) {
  const [record] = await selectRecords(connection, table, 'WHERE id = ?', [id]);
  return record ?? null;
}

/** Throws a RuleError if the record is gone, as after a delete on another phone. */
export async function requireRecord(connection, table, id) {
  const record = await findRecord(connection, table, id);
  if (!record || record.deletedAt) {
    throw new RuleError(
      'recordDeleted',
      `${table.name} row ${id} is missing or deleted`,
    );
  }
  return record;
}

/**
 * The statements that insert the records as given, replacing rows that have the same primary key.
 * They are bound as one JSON parameter, because SQLite compiles thousands of parameters slowly.
 *
 * @returns {import('../database/connection').Statement[]}
 */
export function buildInsertStatements({name, fields}, records) {
  if (records.length === 0) {
    return [];
  }
  const rows = records.map(record => fields.map(field => record[field]));
  return [
    {
      sql: `INSERT OR REPLACE INTO ${name} (${fields.map(getColumnName)})
        SELECT ${fields.map((_, index) => `value ->> '$[${index}]'`)} FROM jsonb_each(?)`,
      parameters: [JSON.stringify(rows)],
    },
  ];
}

export function storeRecords(connection, table, records) {
  return runStatements(connection, buildInsertStatements(table, records));
}

export function getTimestamp(connection) {
  return formatTimestamp(connection.getTime());
}

/** A new, dirty record. It is not stored. */
export function buildRecord(connection, fields) {
  const timestamp = getTimestamp(connection);
  return {
    id: connection.createId(),
    createdAt: timestamp,
    updatedAt: timestamp,
    deletedAt: null,
    dirty: true,
    ...fields,
  };
}

/** The next, dirty version of a record. It is not stored. */
export function reviseRecord(connection, record, changes) {
  return {
    ...record,
    ...changes,
    updatedAt: getNextTimestamp(connection.getTime(), record.updatedAt),
    dirty: true,
  };
}

/** Stores and returns the next version of a record. Changes that alter nothing are not a version. */
export async function updateRecord(connection, table, record, changes) {
  if (Object.keys(changes).every(field => changes[field] === record[field])) {
    return record;
  }
  const revision = reviseRecord(connection, record, changes);
  await storeRecords(connection, table, [revision]);
  return revision;
}

export function softDeleteRecord(connection, table, record) {
  return updateRecord(connection, table, record, {
    deletedAt: getTimestamp(connection),
  });
}
