import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormatter} from '../../context/FormatterContext';
import {useExpenses} from '../../hooks/useExpenses';
import {usePeriodTotals} from '../../hooks/useReports';
import {useSales} from '../../hooks/useSales';
import Card from '../common/Card';
import CardList from '../common/CardList';
import EmptyState from '../common/EmptyState';
import QueryState from '../common/QueryState';
import SegmentedControl from '../common/SegmentedControl';
import Text from '../common/Text';
import TotalsFigures from '../common/TotalsFigures';
import {getExpenseListProps} from '../expenses/expenseListProps';
import {getSaleListProps} from '../sales/saleListProps';

const EMPTY_ICONS = {sales: 'cash-register', expenses: 'receipt-text-outline'};

function TotalsCard({totals, caption}) {
  const {t} = useTranslation('common', {keyPrefix: 'methods'});
  return (
    <Card>
      {Boolean(caption) && (
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
      )}
      <TotalsFigures
        totals={totals}
        extraAmounts={[
          {label: t('cash'), amountMinor: totals.cashMinor},
          {label: t('card'), amountMinor: totals.cardMinor},
        ]}
      />
    </Card>
  );
}

function RecordList({period, totals, expenses, caption}) {
  const {t} = useTranslation('reports', {keyPrefix: 'period'});
  const {formatInteger} = useFormatter();
  const salesQuery = useSales(period);
  const hasOnlyExpenses = totals.saleCount === 0 && expenses.length > 0;
  const [tab, setTab] = useState(hasOnlyExpenses ? 'expenses' : 'sales');
  const isOneDay = period.range.startDate === period.range.endDate;

  const listProps = {
    sales: getSaleListProps({salesQuery, showsDays: !isOneDay}),
    expenses: getExpenseListProps({
      expenses,
      cardFeeMinor: totals.cardFeeMinor,
    }),
  };
  const tabOptions = [
    {value: 'sales', rowCount: totals.saleCount},
    {value: 'expenses', rowCount: listProps.expenses.items.length},
  ].map(({value, rowCount}) => ({
    value,
    label: t(value, {total: formatInteger(rowCount)}),
  }));
  const emptyState = (
    <EmptyState
      isInline
      icon={EMPTY_ICONS[tab]}
      title={t(`empty.${tab}.title`)}
      message={t(`empty.${tab}.message`)}
    />
  );

  return (
    <CardList
      {...listProps[tab]}
      ListHeaderComponent={
        <View style={styles.header}>
          <TotalsCard totals={totals} caption={caption} />
          <SegmentedControl
            label={t('show')}
            options={tabOptions}
            value={tab}
            onChange={setTab}
          />
        </View>
      }
      ListEmptyComponent={
        tab === 'sales' ? (
          <QueryState query={salesQuery}>{() => emptyState}</QueryState>
        ) : (
          emptyState
        )
      }
    />
  );
}

/**
 * The totals, sales and expenses of a period.
 *
 * @param {object} props
 * @param {{range: import('../../domain/dateRange').DateRange, isDailyLog?: boolean}} props.period
 *   `isDailyLog` selects the records with no event.
 * @param {string} [props.caption] Above the totals.
 */
export default function PeriodRecords({period, caption}) {
  const totalsQuery = usePeriodTotals(period);
  const expensesQuery = useExpenses(period);

  return (
    <QueryState query={totalsQuery}>
      {totals => (
        <QueryState query={expensesQuery}>
          {expenses => (
            <RecordList
              period={period}
              totals={totals}
              expenses={expenses}
              caption={caption}
            />
          )}
        </QueryState>
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  header: {gap: 12, paddingBottom: 12},
});
