import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormatter} from '../../context/FormatterContext';
import {useEventTiming} from '../../hooks/useEvents';
import {useSales} from '../../hooks/useSales';
import {ROUTES} from '../../navigation/routes';
import CardList from '../common/CardList';
import EmptyState from '../common/EmptyState';
import QueryState from '../common/QueryState';
import SegmentedControl from '../common/SegmentedControl';
import {getExpenseListProps} from '../expenses/expenseListProps';
import {getSaleListProps} from '../sales/saleListProps';
import BestProductsSection from './BestProductsSection';
import CashCountSection from './CashCountSection';
import EventFigures from './EventFigures';
import EventNotes from './EventNotes';
import EventSummaryCard from './EventSummaryCard';
import HourlySalesCard from './HourlySalesCard';

function NoSalesState({status}) {
  const {t} = useTranslation('events', {keyPrefix: 'detail'});
  const navigation = useNavigation();
  const isActive = status === 'active';
  return (
    <EmptyState
      isInline
      icon="cash-register"
      title={t('noSalesTitle')}
      message={t(isActive ? 'noSalesActive' : 'noSalesEnded')}
      secondaryAction={
        isActive && {
          label: t('goToToday'),
          onPress: () => navigation.popTo(ROUTES.tabs, {screen: ROUTES.today}),
        }
      }
    />
  );
}

function Overview({event, hourlySales}) {
  return (
    <View style={styles.sections}>
      {hourlySales.length > 0 ? (
        <HourlySalesCard hourlySales={hourlySales} />
      ) : (
        <NoSalesState status={event.status} />
      )}
      <BestProductsSection eventId={event.id} />
      {event.status === 'ended' && <CashCountSection event={event} />}
      <EventNotes notes={event.notes} />
    </View>
  );
}

/** The body of Event detail for an event that has started or has sales. */
export default function EventResults({event, expenses}) {
  const {t} = useTranslation('events', {keyPrefix: 'detail'});
  const {formatInteger} = useFormatter();
  const [tab, setTab] = useState('overview');
  const timingQuery = useEventTiming(event.id);
  const salesQuery = useSales({eventId: event.id});
  const {totals} = event;
  const expenseListProps = getExpenseListProps({
    expenses,
    cardFeeMinor: totals.cardFeeMinor,
    showsEvent: false,
  });

  // One list serves all tabs, so that its header stays mounted when the tab changes.
  const getListProps = {
    overview: timing => ({
      items: [],
      ListEmptyComponent: (
        <Overview event={event} hourlySales={timing.hourlySales} />
      ),
    }),
    sales: timing => ({
      ...getSaleListProps({salesQuery, showsDays: timing.dayCount > 1}),
      ListEmptyComponent: (
        <QueryState query={salesQuery}>
          {() => <NoSalesState status={event.status} />}
        </QueryState>
      ),
    }),
    expenses: () => ({
      ...expenseListProps,
      ListEmptyComponent: (
        <EmptyState
          isInline
          icon="receipt-text-outline"
          title={t('noExpensesTitle')}
          message={t('noExpensesMessage')}
        />
      ),
    }),
  }[tab];

  const tabOptions = [
    {value: 'overview', label: t('overview')},
    {
      value: 'sales',
      label: t('sales', {total: formatInteger(totals.saleCount)}),
    },
    {
      value: 'expenses',
      label: t('expenses', {
        total: formatInteger(expenseListProps.items.length),
      }),
    },
  ];

  return (
    <QueryState query={timingQuery}>
      {timing => (
        <CardList
          {...getListProps(timing)}
          ListHeaderComponent={
            <View style={[styles.sections, styles.header]}>
              <EventSummaryCard event={event}>
                <EventFigures
                  totals={totals}
                  sellingDurationMs={timing.sellingDurationMs}
                />
              </EventSummaryCard>
              <SegmentedControl
                label={t('tabs')}
                options={tabOptions}
                value={tab}
                onChange={setTab}
              />
            </View>
          }
        />
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  sections: {gap: 12},
  header: {paddingBottom: 12},
});
