import {useTranslation} from 'react-i18next';
import {useAccountActions} from '../../hooks/useAccountActions';
import {useAccountState} from '../../hooks/useSessionState';
import ListRow from '../common/ListRow';
import RowCard from '../common/RowCard';
import SectionHeader from '../common/SectionHeader';
import PendingActionDialog from './PendingActionDialog';

export default function AccountActions() {
  const {t} = useTranslation('settings');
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
      {pendingAction && <PendingActionDialog action={pendingAction} />}
    </>
  );
}
