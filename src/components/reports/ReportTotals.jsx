import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormatter} from '../../context/FormatterContext';
import {countRangeDays, isTwelveMonthRange} from '../../domain/dateRange';
import {formatDecimal} from '../../domain/money';
import {
  calculateMarginChange,
  calculatePercentChange,
} from '../../domain/report';
import Columns from '../common/Columns';
import Text from '../common/Text';
import ReportFigure from './ReportFigure';

const MAX_SHOWN_PERCENT = 999;

/** The headline figures of a report, each with its change from the previous period. */
export default function ReportTotals({report}) {
  const {t} = useTranslation('reports');
  const {formatAmount, formatMargin, decimalSeparator} = useFormatter();
  const {range, totals, previousTotals} = report;

  function getAmountFigure(name, changeProps) {
    const field = `${name}Minor`;
    const percent = calculatePercentChange(
      totals[field],
      previousTotals[field],
    );
    const size = Math.abs(percent);
    return {
      label: t(`common:figures.${name}`),
      value: formatAmount(totals[field]),
      change: percent !== null && {
        sign: Math.sign(percent),
        text: size > MAX_SHOWN_PERCENT ? `>${MAX_SHOWN_PERCENT}%` : `${size}%`,
        ...changeProps,
      },
    };
  }

  function getMarginFigure() {
    const tenths = calculateMarginChange(
      totals.marginTenths,
      previousTotals.marginTenths,
    );
    return {
      label: t('common:figures.margin'),
      value: formatMargin(totals.marginTenths),
      change: tenths !== null && {
        sign: Math.sign(tenths),
        text: t('change.points', {
          points: formatDecimal(Math.abs(tenths), 1, decimalSeparator),
        }),
      },
    };
  }

  const profit = getAmountFigure('profit', {isBadge: true});
  const revenue = getAmountFigure('revenue');
  const cost = getAmountFigure('cost', {isCost: true});
  const expenses = getAmountFigure('expenses', {isCost: true});
  const hasChange = [profit, revenue, cost, expenses].some(
    figure => figure.change,
  );

  return (
    <View style={styles.totals}>
      <ReportFigure
        {...profit}
        variant="display"
        color={totals.profitMinor < 0 ? 'loss' : 'text'}
        legendColor="profit"
      />
      <Columns>
        <ReportFigure {...revenue} legendColor="revenue" />
        <ReportFigure {...cost} />
      </Columns>
      <Columns>
        <ReportFigure {...expenses} />
        <ReportFigure {...getMarginFigure()} />
      </Columns>
      {hasChange && (
        <Text variant="caption" color="textSecondary">
          {isTwelveMonthRange(range)
            ? t('change.versusYear')
            : t('change.versusDays', {count: countRangeDays(range)})}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  totals: {gap: 8},
});
