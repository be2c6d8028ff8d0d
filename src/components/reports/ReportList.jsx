import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormatter} from '../../context/FormatterContext';
import {rankEvents} from '../../domain/report';
import {ROUTES} from '../../navigation/routes';
import CardList from '../common/CardList';
import SectionHeader from '../common/SectionHeader';
import ReportSections from './ReportSections';
import TotalsRow from './TotalsRow';

function listDayRows({days}) {
  return days
    .map(totals => ({id: totals.day, day: totals.day, totals}))
    .reverse();
}

function listEventRows({events, range, dailyLogTotals: totals}) {
  const rows = rankEvents(events).map(event => ({...event, event}));
  const hasDailyLog = totals.saleCount > 0 || totals.expensesMinor > 0;
  return hasDailyLog ? [...rows, {id: 'dailyLog', range, totals}] : rows;
}

function ReportRow({row: {day, event, range, totals}}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDate, formatShortDate} = useFormatter();

  if (event) {
    return (
      <TotalsRow
        title={event.name}
        detail={formatShortDate(event.date)}
        totals={totals}
        onPress={() =>
          navigation.navigate(ROUTES.eventDetail, {eventId: event.id})
        }
      />
    );
  }
  return (
    <TotalsRow
      title={day ? formatDate(day) : t('noEvent')}
      detail={
        totals.saleCount > 0
          ? t('saleCount', {count: totals.saleCount})
          : t('reports:rows.noSales')
      }
      totals={totals}
      onPress={() =>
        day
          ? navigation.navigate(ROUTES.dayDetail, {day})
          : navigation.navigate(ROUTES.dailyLog, {range})
      }
    />
  );
}

/** A report's sections under `header`, then a virtualized row for each day or event. */
export default function ReportList({report, isByEvent, header}) {
  const {t} = useTranslation('reports');
  const rows = isByEvent ? listEventRows(report) : listDayRows(report);

  return (
    <CardList
      items={rows}
      renderRow={row => <ReportRow row={row} />}
      ListHeaderComponent={
        <View style={styles.sections}>
          {header}
          <ReportSections report={report} isByEvent={isByEvent} />
          {rows.length > 0 && (
            <SectionHeader
              title={t(isByEvent ? 'rows.events' : 'rows.days')}
              caption={t('rows.caption')}
            />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  sections: {gap: 12, paddingBottom: 12},
});
