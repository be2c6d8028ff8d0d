import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormatter} from '../../context/FormatterContext';
import Amount from '../common/Amount';
import ListRow from '../common/ListRow';
import Text from '../common/Text';

/**
 * A day's or an event's revenue, profit and margin. `detail` comes before the revenue. Without
 * sales, the expenses replace the revenue.
 */
export default function TotalsRow({title, detail, totals, onPress}) {
  const {t} = useTranslation('reports');
  const {formatAmount, formatMargin} = useFormatter();
  const figures = {
    title,
    detail,
    revenue: formatAmount(totals.revenueMinor),
    expenses: formatAmount(totals.expensesMinor),
    profit: formatAmount(totals.profitMinor),
    margin: formatMargin(totals.marginTenths),
  };

  return (
    <ListRow
      aria-label={t('rows.label', figures)}
      title={title}
      subtitle={t(
        totals.saleCount > 0 ? 'rows.subtitle' : 'rows.expensesSubtitle',
        figures,
      )}
      right={
        <View style={styles.profit}>
          <Amount amountMinor={totals.profitMinor} isProfit />
          <Text variant="caption" color="textSecondary">
            {figures.margin}
          </Text>
        </View>
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  profit: {alignItems: 'flex-end'},
});
