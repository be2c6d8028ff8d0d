/**
 * What the app expects of every SQLite driver. A case runs its `statements` in order on an empty
 * temporary table, and `expectedRows` is the result of the last one.
 */
const CREATE_TABLE =
  'CREATE TEMP TABLE contract (amount INTEGER, label TEXT) STRICT';

export const DRIVER_CONTRACT = [
  {
    name: 'stores an amount above 2^31 as an exact integer',
    statements: [
      ['INSERT INTO contract (amount) VALUES (?)', [100_000_000_001]],
      ['SELECT amount, typeof(amount) AS type FROM contract'],
    ],
    expectedRows: [{amount: 100_000_000_001, type: 'integer'}],
  },
  {
    name: 'keeps text with quotes and emoji unchanged',
    statements: [
      ['INSERT INTO contract (label) VALUES (?)', [`Crème 🍯 "raw"'; --`]],
      ['SELECT label FROM contract'],
    ],
    expectedRows: [{label: `Crème 🍯 "raw"'; --`}],
  },
  {
    name: 'binds and returns null',
    statements: [['SELECT ? AS amount', [null]]],
    expectedRows: [{amount: null}],
  },
  {
    name: 'returns no rows for a write',
    statements: [['INSERT INTO contract (amount) VALUES (1)']],
    expectedRows: [],
  },
  {
    name: 'returns the rows of a WITH query over json_each',
    statements: [
      [
        'WITH ids AS (SELECT value FROM json_each(?)) SELECT * FROM ids',
        ['["a","b"]'],
      ],
    ],
    expectedRows: [{value: 'a'}, {value: 'b'}],
  },
  {
    name: 'inserts the rows of a JSON parameter through jsonb_each',
    statements: [
      [
        `INSERT INTO contract SELECT value ->> '$[0]', value ->> '$[1]' FROM jsonb_each(?)`,
        [
          JSON.stringify([
            [100_000_000_001, 'Crème 🍯 "raw"\n'],
            [true, null],
          ]),
        ],
      ],
      ['SELECT * FROM contract'],
    ],
    expectedRows: [
      {amount: 100_000_000_001, label: 'Crème 🍯 "raw"\n'},
      {amount: 1, label: null},
    ],
  },
  {
    name: 'returns the rows of a PRAGMA',
    statements: [['PRAGMA temp.user_version']],
    expectedRows: [{user_version: 0}],
  },
  {
    name: 'discards a write on ROLLBACK',
    statements: [
      ['BEGIN IMMEDIATE'],
      ['INSERT INTO contract (amount) VALUES (1)'],
      ['ROLLBACK'],
      ['SELECT count(*) AS row_count FROM contract'],
    ],
    expectedRows: [{row_count: 0}],
  },
].map(testCase => ({
  ...testCase,
  statements: [[CREATE_TABLE], ...testCase.statements],
}));
