export const SyncStatus = {
  /** There is no token. */
  OFF: 'off',
  SYNCING: 'syncing',
  SYNCED: 'synced',
  /** A retry is scheduled. */
  FAILED: 'failed',
  /** The server no longer accepts this version of the app. */
  UPDATE_REQUIRED: 'updateRequired',
  /** The phone has a sale in a currency other than the account's. */
  CURRENCY_MISMATCH: 'currencyMismatch',
};
