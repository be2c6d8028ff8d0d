import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useFormatter} from '../../context/FormatterContext';
import {useSession} from '../../context/SessionContext';
import {useSyncState} from '../../hooks/useSessionState';
import {useSyncIndicator} from '../../hooks/useSyncIndicator';
import {AccountStatus} from '../../services/account/AccountStatus';
import {SyncStatus} from '../../services/sync/SyncStatus';
import Button from '../common/Button';
import Icon from '../common/Icon';
import Notice from '../common/Notice';
import ProgressBar from '../common/ProgressBar';
import Text from '../common/Text';
import PhotoSyncNotice from '../photos/PhotoSyncNotice';

// Below this width, a button beside the status would wrap it to four or five lines.
const MIN_INLINE_BUTTON_WIDTH = 360;

const IDLE_DETAIL_KEYS = {
  [SyncStatus.SYNCED]: 'upToDate',
  [SyncStatus.SYNCING]: 'checking',
};

function getDetail({status, progress, pendingCount}, kind, t, {formatInteger}) {
  if (progress) {
    return t(`progress.${progress.direction}`, {
      completed: formatInteger(progress.completedCount),
      total: formatInteger(progress.totalCount ?? 0),
    });
  }
  // After a run that synced every record, only photos can be waiting.
  const pendingKey = kind === SyncStatus.SYNCED ? 'pendingPhotos' : 'pending';
  return pendingCount > 0
    ? t(pendingKey, {
        count: pendingCount,
        formattedCount: formatInteger(pendingCount),
      })
    : t(IDLE_DETAIL_KEYS[status] ?? 'noPending');
}

export default function SyncStatusRow({onSignIn}) {
  const {t} = useTranslation('settings');
  const formatter = useFormatter();
  const {sync} = useSession();
  const syncState = useSyncState();
  const {kind, label, icon, color} = useSyncIndicator();
  const {progress, error} = syncState;
  const {width, fontScale} = useWindowDimensions();
  const isButtonInline = width / fontScale >= MIN_INLINE_BUTTON_WIDTH;

  const button =
    kind === AccountStatus.EXPIRED ? (
      <Button label={t('signIn')} isCompact onPress={onSignIn} />
    ) : (
      <Button
        label={t('syncNow')}
        variant="tonal"
        isCompact
        disabled={kind === SyncStatus.SYNCING}
        onPress={() => sync.syncNow()}
      />
    );

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <Icon name={icon} color={color} />
        <View style={styles.text}>
          <Text role="heading" variant="bodyStrong">
            {label}
          </Text>
          <Text variant="caption" color="textSecondary">
            {getDetail(syncState, kind, t, formatter)}
          </Text>
        </View>
        {isButtonInline && button}
      </View>
      {progress?.totalCount > 0 && (
        <ProgressBar fraction={progress.completedCount / progress.totalCount} />
      )}
      {kind === SyncStatus.UPDATE_REQUIRED && (
        <Notice message={t('updateRequired')} />
      )}
      {kind === SyncStatus.CURRENCY_MISMATCH && (
        <Notice
          message={t('currencyMismatch', {
            phoneCurrency: error.phoneCurrency,
            accountCurrency: error.accountCurrency,
          })}
        />
      )}
      <PhotoSyncNotice />
      {!isButtonInline && button}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {paddingHorizontal: 16, paddingVertical: 14, gap: 12},
  row: {flexDirection: 'row', alignItems: 'center', gap: 8},
  text: {flex: 1},
});
