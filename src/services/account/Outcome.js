import {ApiError} from '../../api/ApiError';
import {UnsyncedChangesError} from '../../queries/account';
import {CurrencyMismatchError} from '../../queries/syncCurrency';

/** An account action resolves to `{outcome}`, plus the fields named here. */
export const Outcome = {
  DONE: 'done',
  /** No connection, a timeout, a captive portal or a server fault. */
  UNREACHABLE: 'unreachable',
  INVALID_EMAIL: 'invalidEmail',
  MAIL_UNAVAILABLE: 'mailUnavailable',
  INVALID_CODE: 'invalidCode',
  /** The state's `codeLock` holds the end time. */
  CODE_LOCKED: 'codeLocked',
  /** `retryAfterMs` */
  RATE_LIMITED: 'rateLimited',
  /** The phone holds another address's records: `ownerEmail`, `unsyncedCount`. */
  OTHER_OWNER: 'otherOwner',
  /** The account that the phone's records came from was deleted: `unsyncedCount`. */
  ACCOUNT_RECREATED: 'accountRecreated',
  /** `phoneCurrency`, `accountCurrency` */
  CURRENCY_MISMATCH: 'currencyMismatch',
  /** Nothing was erased: `unsyncedCount`. */
  UNSYNCED_CHANGES: 'unsyncedChanges',
  /** The action needs a completed sync, and did nothing. */
  SYNC_FAILED: 'syncFailed',
  /** The action needs a valid token, and did nothing. */
  SESSION_EXPIRED: 'sessionExpired',
};

const OUTCOMES_BY_ERROR_CODE = {
  invalid_email: Outcome.INVALID_EMAIL,
  invalid_code: Outcome.INVALID_CODE,
  mail_unavailable: Outcome.MAIL_UNAVAILABLE,
  unauthorized: Outcome.SESSION_EXPIRED,
};

/** The result for an error that the vendor can act on. Any other error is thrown again. */
export function convertErrorToResult(error) {
  if (error instanceof UnsyncedChangesError) {
    return {
      outcome: Outcome.UNSYNCED_CHANGES,
      unsyncedCount: error.unsyncedCount,
    };
  }
  if (error instanceof CurrencyMismatchError) {
    const {phoneCurrency, accountCurrency} = error;
    return {outcome: Outcome.CURRENCY_MISMATCH, phoneCurrency, accountCurrency};
  }
  if (!(error instanceof ApiError)) {
    throw error;
  }
  if (error.code === 'rate_limited') {
    return {outcome: Outcome.RATE_LIMITED, retryAfterMs: error.retryAfterMs};
  }
  return {outcome: OUTCOMES_BY_ERROR_CODE[error.code] ?? Outcome.UNREACHABLE};
}
