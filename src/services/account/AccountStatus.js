export const AccountStatus = {
  /** `start` has not finished. */
  LOADING: 'loading',
  NO_ACCOUNT: 'noAccount',
  SIGNED_IN: 'signedIn',
  /** The records have an owner, but the token was refused or is missing. */
  EXPIRED: 'expired',
};
