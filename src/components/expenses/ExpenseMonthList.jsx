import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useFormatter} from '../../context/FormatterContext';
import Amount from '../common/Amount';
import CardList from '../common/CardList';
import Text from '../common/Text';
import CardFeesRow from './CardFeesRow';
import ExpenseRow from './ExpenseRow';

function buildRows({expenses, ...summary}) {
  const rows = expenses.map(expense => ({id: expense.id, summary, expense}));
  return summary.cardFeeMinor > 0
    ? [...rows, {id: summary.month, summary}]
    : rows;
}

function getMonth(row) {
  return row.summary.month;
}

function renderRow({summary, expense}) {
  return expense ? (
    <ExpenseRow expense={expense} />
  ) : (
    <CardFeesRow amountMinor={summary.cardFeeMinor} />
  );
}

/** `months` come from `listExpenseMonths`. */
export default function ExpenseMonthList({months, onEndReached}) {
  const {formatMonth} = useFormatter();
  const rows = useMemo(() => months.flatMap(buildRows), [months]);

  return (
    <CardList
      items={rows}
      renderRow={renderRow}
      getSection={getMonth}
      renderSectionHeader={(month, {summary}) => (
        <View style={styles.header}>
          <Text role="heading" variant="title" style={styles.month}>
            {formatMonth(month)}
          </Text>
          <Amount amountMinor={summary.totalMinor} color="textSecondary" />
        </View>
      )}
      onEndReached={onEndReached}
    />
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'baseline', gap: 12},
  month: {flex: 1},
});
