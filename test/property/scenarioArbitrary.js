import fc from 'fast-check';
import {EDITS, SALE_EDITS} from './edits';

const PHONE_COUNT = 3;
const MAX_STEP_COUNT = 80;
const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

const edit = fc.record({
  name: fc.constantFrom(
    ...Object.keys(EDITS),
    ...Object.keys(SALE_EDITS),
    'createSale',
  ),
  choice: fc.nat(11),
  amount: fc.nat(99),
});

const clockSkewMs = fc.constantFrom(
  0,
  1,
  -5 * MINUTE_MS,
  5 * MINUTE_MS,
  -3 * DAY_MS,
  3 * DAY_MS,
);

function buildAction(weight, type, fields) {
  return {weight, arbitrary: fc.record({type: fc.constant(type), ...fields})};
}

const action = fc.oneof(
  buildAction(24, 'edit', {edit}),
  buildAction(6, 'editOnTwoPhones', {edit}),
  buildAction(6, 'setOnline', {isOnline: fc.constantFrom(false, false, true)}),
  buildAction(5, 'sync'),
  buildAction(8, 'syncWithFault', {
    fault: fc.constantFrom(
      'loseRequest',
      'loseResponse',
      'editInFlight',
      'restartInFlight',
    ),
    requestIndex: fc.nat(2),
    edit,
  }),
  buildAction(1, 'restart'),
  buildAction(1, 'signInAgain'),
  buildAction(1, 'setClockSkew', {clockSkewMs}),
  buildAction(2, 'purge'),
);

export const scenarioArbitrary = fc.record({
  pageSize: fc.constantFrom(500, 10, 3),
  clockSkewsMs: fc.array(clockSkewMs, {
    minLength: PHONE_COUNT,
    maxLength: PHONE_COUNT,
  }),
  steps: fc.array(
    fc.record({
      phoneIndex: fc.nat(PHONE_COUNT - 1),
      // A clock that stands still makes two phones choose the same updatedAt.
      elapsedMs: fc.constantFrom(0, 0, 1, MINUTE_MS, DAY_MS),
      action,
    }),
    {maxLength: MAX_STEP_COUNT, size: 'max'},
  ),
});
