import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormatter} from '../../context/FormatterContext';
import {formatCalendarDate} from '../../domain/dates';
import {useCurrentDate} from '../../hooks/useCurrentDate';
import {useAccountState, useSyncState} from '../../hooks/useSessionState';
import {ROUTES} from '../../navigation/routes';
import Button from '../common/Button';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import RowCard from '../common/RowCard';
import Text from '../common/Text';
import SyncStatusRow from './SyncStatusRow';

function useLastSyncText() {
  const {t} = useTranslation('settings');
  const formatter = useFormatter();
  const today = useCurrentDate();
  const lastSyncAt = useSyncState(state => state.lastSyncAt);
  if (!lastSyncAt) {
    return t('neverSynced');
  }
  const date = formatCalendarDate(Date.parse(lastSyncAt));
  return t(date === today ? 'lastSyncedToday' : 'lastSynced', {
    date: formatter.formatShortDate(date),
    time: formatter.formatTime(lastSyncAt),
  });
}

export default function AccountCard() {
  const {t} = useTranslation('settings');
  const navigation = useNavigation();
  const email = useAccountState(state => state.email);
  const lastSyncText = useLastSyncText();
  const handleSignIn = () => navigation.navigate(ROUTES.signIn);

  return (
    <RowCard>
      <ListRow
        left={
          <IconTile icon={email ? 'account-outline' : 'cloud-off-outline'} />
        }
        title={email ?? t('noAccount')}
        subtitle={email ? lastSyncText : t('noAccountHint')}
        style={styles.accountRow}
      />
      {email ? (
        <SyncStatusRow onSignIn={handleSignIn} />
      ) : (
        <View style={styles.signInPrompt}>
          <Text color="textSecondary">{t('account:signInHint')}</Text>
          <Button label={t('signIn')} isCompact onPress={handleSignIn} />
        </View>
      )}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  accountRow: {paddingVertical: 15},
  signInPrompt: {padding: 16, paddingTop: 12, gap: 12},
});
