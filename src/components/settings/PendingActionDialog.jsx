import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ActivityIndicator, useTheme} from 'react-native-paper';
import {useSyncState} from '../../hooks/useSessionState';
import Dialog from '../common/Dialog';

/**
 * Cannot be dismissed, so that no sale is made on a phone that is about to be erased.
 *
 * @param {{action: 'signOut'|'deleteAccount'|'eraseData'}} props
 */
export default function PendingActionDialog({action}) {
  const {t} = useTranslation('account', {keyPrefix: 'pending'});
  const {colors} = useTheme();
  const count = useSyncState(state => state.pendingCount);
  const isUploading = action === 'signOut' && count > 0;

  return (
    <Dialog
      title={t(action)}
      message={isUploading && t('uploading', {count})}
      actions={[]}>
      <ActivityIndicator
        aria-hidden
        size={32}
        color={colors.accent}
        style={styles.spinner}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  spinner: {marginTop: 12},
});
