import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormatter} from '../../context/FormatterContext';
import {formatRange} from '../../domain/dateRange';
import {useExportTotals} from '../../hooks/useExport';
import {getProfitColor} from '../common/Amount';
import Card from '../common/Card';
import FigureRow from '../common/FigureRow';
import Notice from '../common/Notice';
import Text from '../common/Text';

// Keeps the card's height while the totals load.
const NO_BREAK_SPACE = '\u00a0';

/** The range's dates, and the totals that its files will add up to. */
export default function ExportTotalsCard({range}) {
  const {t} = useTranslation('csv');
  const formatter = useFormatter();
  const {formatAmount, formatInteger} = formatter;
  const {data: totals, isError, refetch} = useExportTotals(range);

  return (
    <Card>
      <View style={styles.heading}>
        <Text variant="bodyStrong">{formatRange(range, formatter)}</Text>
        {totals?.saleCount > 0 && (
          <Text variant="caption" color="textSecondary">
            {t('export.saleCount', {
              count: totals.saleCount,
              formattedCount: formatInteger(totals.saleCount),
            })}
          </Text>
        )}
      </View>
      {isError ? (
        <Notice
          tone="negative"
          message={t('common:loadError.title')}
          action={{label: t('common:retry'), onPress: () => refetch()}}
        />
      ) : (
        <FigureRow
          figures={[
            {
              label: t('common:figures.revenue'),
              value: totals
                ? formatAmount(totals.revenueMinor)
                : NO_BREAK_SPACE,
            },
            {
              label: t('common:figures.profit'),
              value: totals ? formatAmount(totals.profitMinor) : NO_BREAK_SPACE,
              color: totals && getProfitColor(totals.profitMinor),
            },
          ]}
        />
      )}
      {totals?.saleCount === 0 && (
        <Text variant="caption" color="textSecondary">
          {t('export.noSales')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 8,
  },
});
