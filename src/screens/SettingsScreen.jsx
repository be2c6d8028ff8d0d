import {useTranslation} from 'react-i18next';
import ListRow from '../components/common/ListRow';
import RowCard from '../components/common/RowCard';
import Screen from '../components/common/Screen';
import ScreenBody from '../components/common/ScreenBody';
import SectionHeader from '../components/common/SectionHeader';
import AccountActions from '../components/settings/AccountActions';
import AccountCard from '../components/settings/AccountCard';
import RejectedRecords from '../components/settings/RejectedRecords';
import SellingSettings from '../components/settings/SellingSettings';
import {ROUTES} from '../navigation/routes';

export default function SettingsScreen({navigation}) {
  const {t} = useTranslation('settings');
  return (
    <Screen type="tab" title={t('title')}>
      <ScreenBody>
        <AccountCard />
        <RejectedRecords />
        <SellingSettings />
        <SectionHeader title={t('records')} />
        <RowCard>
          <ListRow
            icon="export-variant"
            title={t('export')}
            hasChevron
            onPress={() => navigation.navigate(ROUTES.export)}
          />
          <ListRow
            icon="file-import-outline"
            title={t('import')}
            hasChevron
            onPress={() => navigation.navigate(ROUTES.productImport)}
          />
        </RowCard>
        <AccountActions />
      </ScreenBody>
    </Screen>
  );
}
