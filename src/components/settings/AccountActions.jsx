import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ActivityIndicator, useTheme} from 'react-native-paper';
import {useAccountActions} from '../../hooks/useAccountActions';
import {useAccountState} from '../../hooks/useSessionState';
import Dialog from '../common/Dialog';
import ListRow from '../common/ListRow';
import RowCard from '../common/RowCard';
import SectionHeader from '../common/SectionHeader';

export default function AccountActions() {
  const {t} = useTranslation('settings');
  const {colors} = useTheme();
  const hasAccount = useAccountState(state => state.email !== null);
  const {pendingAction, signOut, deleteAccount, eraseData} =
    useAccountActions();

  return (
    <>
      <SectionHeader title={t(hasAccount ? 'account' : 'thisPhone')} />
      <RowCard>
        {hasAccount && (
          <ListRow
            icon="logout"
            title={t('signOut')}
            hasChevron
            onPress={signOut}
          />
        )}
        <ListRow
          icon="trash-can-outline"
          color="loss"
          title={t(hasAccount ? 'deleteAccount' : 'eraseData')}
          hasChevron
          onPress={hasAccount ? deleteAccount : eraseData}
        />
      </RowCard>
      {/* It cannot be dismissed, so that no sale is made on a phone that is about to be erased. */}
      {pendingAction && (
        <Dialog title={t(`account:pending.${pendingAction}`)} actions={[]}>
          <ActivityIndicator
            aria-hidden
            size={32}
            color={colors.accent}
            style={styles.spinner}
          />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  spinner: {marginTop: 12},
});
