import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Button from '../components/common/Button';
import Card from '../components/common/Card';
import CardList from '../components/common/CardList';
import EmptyState from '../components/common/EmptyState';
import QueryState from '../components/common/QueryState';
import Screen from '../components/common/Screen';
import ScreenBody from '../components/common/ScreenBody';
import ScreenFooter from '../components/common/ScreenFooter';
import SegmentedControl from '../components/common/SegmentedControl';
import TotalsFigures from '../components/common/TotalsFigures';
import CardFeesRow from '../components/expenses/CardFeesRow';
import ExpenseRow from '../components/expenses/ExpenseRow';
import SaleRow from '../components/sales/SaleRow';
import {useFormatter} from '../context/FormatterContext';
import {useDayExpenses} from '../hooks/useExpenses';
import {useDayTotals} from '../hooks/useReports';
import {useSales} from '../hooks/useSales';
import {ROUTES} from '../navigation/routes';

const EMPTY_ICONS = {sales: 'receipt-text-outline', expenses: 'wallet-outline'};

function DayRecords({totals, sales, expenses, onSalesEndReached}) {
  const {t} = useTranslation('reports');
  const [tab, setTab] = useState(totals.saleCount > 0 ? 'sales' : 'expenses');
  const cardFees = {id: 'cardFees', amountMinor: totals.cardFeeMinor};
  const expenseRows =
    cardFees.amountMinor > 0 ? [...expenses, cardFees] : expenses;
  const showsSales = tab === 'sales';

  function renderRow(item) {
    if (showsSales) {
      return <SaleRow sale={item} />;
    }
    return item.id === cardFees.id ? (
      <CardFeesRow amountMinor={item.amountMinor} />
    ) : (
      <ExpenseRow expense={item} />
    );
  }

  return (
    <CardList
      items={showsSales ? sales : expenseRows}
      renderRow={renderRow}
      onEndReached={showsSales ? onSalesEndReached : undefined}
      ListHeaderComponent={
        <View style={styles.header}>
          <Card>
            <TotalsFigures
              totals={totals}
              extraAmounts={[
                {
                  label: t('common:methods.cash'),
                  amountMinor: totals.cashMinor,
                },
                {
                  label: t('common:methods.card'),
                  amountMinor: totals.cardMinor,
                },
              ]}
            />
          </Card>
          <SegmentedControl
            label={t('day.show')}
            options={[
              {
                value: 'sales',
                label: t('day.sales', {count: totals.saleCount}),
              },
              {
                value: 'expenses',
                label: t('day.expenses', {count: expenseRows.length}),
              },
            ]}
            value={tab}
            onChange={setTab}
          />
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          isInline
          icon={EMPTY_ICONS[tab]}
          title={t(`day.empty.${tab}`)}
        />
      }
    />
  );
}

export default function DayDetailScreen({navigation, route}) {
  const {day} = route.params;
  const {t} = useTranslation('reports');
  const {formatDate} = useFormatter();
  const totalsQuery = useDayTotals(day);
  const salesQuery = useSales({day});
  const expensesQuery = useDayExpenses(day);
  const queries = [totalsQuery, salesQuery, expensesQuery];
  const combinedQuery = {
    isError: queries.some(query => query.isError),
    data: queries.every(query => query.data)
      ? queries.map(query => query.data)
      : undefined,
    refetch: () => queries.forEach(query => query.refetch()),
  };

  return (
    <Screen title={formatDate(day)}>
      <ScreenBody isScrollable={false}>
        <QueryState query={combinedQuery}>
          {([totals, sales, expenses]) => (
            <DayRecords
              totals={totals}
              sales={sales}
              expenses={expenses}
              onSalesEndReached={salesQuery.loadMore}
            />
          )}
        </QueryState>
      </ScreenBody>
      <ScreenFooter>
        <Button
          variant="tonal"
          label={t('day.addExpense')}
          onPress={() => navigation.navigate(ROUTES.expenseEdit, {date: day})}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {gap: 12, paddingBottom: 12},
});
