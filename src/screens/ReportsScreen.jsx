import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Button from '../components/common/Button';
import EmptyState from '../components/common/EmptyState';
import QueryState from '../components/common/QueryState';
import Screen from '../components/common/Screen';
import ScreenBody from '../components/common/ScreenBody';
import SegmentedControl from '../components/common/SegmentedControl';
import RangeChips from '../components/reports/RangeChips';
import ReportList from '../components/reports/ReportList';
import {getPresetRange} from '../domain/dateRange';
import {useCurrentDate} from '../hooks/useCurrentDate';
import {useReport} from '../hooks/useReports';
import {ROUTES} from '../navigation/routes';
import {SCREEN_MARGIN} from '../theme/tokens';

const GROUPINGS = ['day', 'event'];
const LONGEST_PRESET = 'last12Months';

export default function ReportsScreen({navigation}) {
  const {t} = useTranslation('reports');
  const today = useCurrentDate();
  const [{preset, customRange}, setRangeChoice] = useState({
    preset: 'last30Days',
  });
  const [grouping, setGrouping] = useState('day');
  const range = customRange ?? getPresetRange(preset, today);
  const query = useReport(range);
  const isByEvent = grouping === 'event';

  const expensesAction = {
    label: t('seeExpenses'),
    onPress: () => navigation.navigate(ROUTES.expenses),
  };
  const groupingControl = (
    <SegmentedControl
      label={t('groupBy')}
      options={GROUPINGS.map(value => ({
        value,
        label: t(`groupings.${value}`),
      }))}
      value={grouping}
      onChange={setGrouping}
    />
  );

  function renderReport(report) {
    if (report.days.length > 0 || (isByEvent && report.events.length > 0)) {
      return (
        <ReportList
          report={report}
          isByEvent={isByEvent}
          header={groupingControl}
        />
      );
    }
    const isLongestPreset = preset === LONGEST_PRESET;
    return (
      <>
        <View style={styles.margins}>{groupingControl}</View>
        <EmptyState
          icon="chart-line"
          title={t('empty.title')}
          message={t(isLongestPreset ? 'empty.logSale' : 'empty.tryLonger')}
          action={
            !isLongestPreset && {
              label: t('empty.showYear'),
              variant: 'tonal',
              onPress: () => setRangeChoice({preset: LONGEST_PRESET}),
            }
          }
          secondaryAction={expensesAction}
        />
      </>
    );
  }

  return (
    <Screen
      type="tab"
      title={t('title')}
      actions={[
        {
          icon: 'export-variant',
          label: t('export'),
          onPress: () => navigation.navigate(ROUTES.export, {range}),
        },
      ]}>
      <ScreenBody isScrollable={false}>
        <View style={[styles.margins, styles.ranges]}>
          <RangeChips preset={preset} range={range} onChange={setRangeChoice} />
        </View>
        <QueryState query={query}>{renderReport}</QueryState>
        {query.isError && <Button variant="text" {...expensesAction} />}
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  margins: {paddingHorizontal: SCREEN_MARGIN},
  ranges: {paddingBottom: 8},
});
