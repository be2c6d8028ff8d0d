import {useTranslation} from 'react-i18next';
import Screen from '../components/common/Screen';
import ScreenBody from '../components/common/ScreenBody';
import PeriodRecords from '../components/reports/PeriodRecords';
import {useFormatter} from '../context/FormatterContext';
import {formatRange} from '../domain/dateRange';

/** The sales and expenses of a range that have no event. */
export default function DailyLogScreen({route}) {
  const {range} = route.params;
  const {t} = useTranslation();
  const formatter = useFormatter();

  return (
    <Screen title={t('noEvent')}>
      <ScreenBody isScrollable={false} hasBottomInset>
        <PeriodRecords
          period={{range, isDailyLog: true}}
          caption={formatRange(range, formatter)}
        />
      </ScreenBody>
    </Screen>
  );
}
