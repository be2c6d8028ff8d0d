import {useTranslation} from 'react-i18next';
import {AccountStatus} from '../services/account/AccountStatus';
import {SyncStatus} from '../services/sync/SyncStatus';
import {useAccountState, useSyncState} from './useSessionState';

const PROBLEM = {icon: 'cloud-alert', color: 'loss'};
const SYNCING = {icon: 'cloud-sync-outline', color: 'textSecondary'};

const APPEARANCES = {
  [AccountStatus.NO_ACCOUNT]: {icon: 'cloud-off-outline', color: 'text'},
  [AccountStatus.EXPIRED]: PROBLEM,
  [SyncStatus.SYNCING]: SYNCING,
  [SyncStatus.SYNCED]: {icon: 'cloud-check-outline', color: 'profit'},
  [SyncStatus.FAILED]: PROBLEM,
  [SyncStatus.UPDATE_REQUIRED]: PROBLEM,
  [SyncStatus.CURRENCY_MISMATCH]: PROBLEM,
  rejected: PROBLEM,
};

function getSyncKind({status, rejectedRecords}) {
  if (status === SyncStatus.SYNCED && rejectedRecords.length > 0) {
    return 'rejected';
  }
  // With a token, sync is off only for the length of an account action.
  return status === SyncStatus.OFF ? SyncStatus.SYNCING : status;
}

/**
 * The account and sync statuses as one state to show. `kind` is a key of APPEARANCES.
 *
 * @returns {{kind: string, label: string, icon: string, color: string}}
 */
export function useSyncIndicator() {
  const {t} = useTranslation('settings', {keyPrefix: 'syncStatus'});
  const accountStatus = useAccountState(state => state.status);
  const syncKind = useSyncState(getSyncKind);
  const kind =
    accountStatus === AccountStatus.SIGNED_IN ? syncKind : accountStatus;
  return {kind, label: t(kind), ...APPEARANCES[kind]};
}
