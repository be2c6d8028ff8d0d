import {useTranslation} from 'react-i18next';
import {useSyncState} from '../../hooks/useSessionState';
import {SyncStatus} from '../../services/sync/SyncStatus';
import Notice from '../common/Notice';

function getMessageKey({status, photoUploadError, photoDownloadError}) {
  if (photoUploadError?.code === 'photo_quota_exceeded') {
    return 'quotaExceeded';
  }
  // When records fail too, the status line already says so.
  const hasFailed = photoUploadError ?? photoDownloadError;
  return hasFailed && status !== SyncStatus.FAILED ? 'failed' : null;
}

/** Says why photos are not syncing, if they are not. */
export default function PhotoSyncNotice() {
  const {t} = useTranslation('photos', {keyPrefix: 'sync'});
  const messageKey = useSyncState(getMessageKey);
  return messageKey && <Notice icon="image-outline" message={t(messageKey)} />;
}
