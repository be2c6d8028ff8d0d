import {useTranslation} from 'react-i18next';
import Button from '../components/common/Button';
import Screen from '../components/common/Screen';
import ScreenBody from '../components/common/ScreenBody';
import ScreenFooter from '../components/common/ScreenFooter';
import PeriodRecords from '../components/reports/PeriodRecords';
import {useFormatter} from '../context/FormatterContext';
import {ROUTES} from '../navigation/routes';

export default function DayDetailScreen({navigation, route}) {
  const {day} = route.params;
  const {t} = useTranslation('events');
  const {formatDate} = useFormatter();

  return (
    <Screen title={formatDate(day)}>
      <ScreenBody isScrollable={false}>
        <PeriodRecords period={{range: {startDate: day, endDate: day}}} />
      </ScreenBody>
      <ScreenFooter>
        <Button
          variant="tonal"
          label={t('addExpense')}
          onPress={() => navigation.navigate(ROUTES.expenseEdit, {date: day})}
        />
      </ScreenFooter>
    </Screen>
  );
}
