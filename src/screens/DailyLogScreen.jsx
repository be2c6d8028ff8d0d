import {useTranslation} from 'react-i18next';
import Button from '../components/common/Button';
import Screen from '../components/common/Screen';
import ScreenBody from '../components/common/ScreenBody';
import ScreenFooter from '../components/common/ScreenFooter';
import PeriodRecords from '../components/reports/PeriodRecords';
import {useFormatter} from '../context/FormatterContext';
import {formatRange} from '../domain/dateRange';
import {useCurrentDate} from '../hooks/useCurrentDate';
import {ROUTES} from '../navigation/routes';

/** The sales and expenses of a range that have no event. */
export default function DailyLogScreen({navigation, route}) {
  const {range} = route.params;
  const {t} = useTranslation();
  const formatter = useFormatter();
  const today = useCurrentDate();

  function handleAddExpense() {
    const isTodayInRange = range.startDate <= today && today <= range.endDate;
    navigation.navigate(ROUTES.expenseEdit, {
      date: isTodayInRange ? today : range.endDate,
    });
  }

  return (
    <Screen title={t('noEvent')}>
      <ScreenBody isScrollable={false}>
        <PeriodRecords
          period={{range, isDailyLog: true}}
          caption={formatRange(range, formatter)}
        />
      </ScreenBody>
      <ScreenFooter>
        <Button
          variant="tonal"
          label={t('events:addExpense')}
          onPress={handleAddExpense}
        />
      </ScreenFooter>
    </Screen>
  );
}
