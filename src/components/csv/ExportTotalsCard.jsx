import {useTranslation} from 'react-i18next';
import {useFormatter} from '../../context/FormatterContext';
import {formatRange} from '../../domain/dateRange';
import {useExportTotals} from '../../hooks/useExport';
import Card from '../common/Card';
import FigureRow from '../common/FigureRow';
import Notice from '../common/Notice';
import Text from '../common/Text';

/** The range's dates, and the totals that its files will add up to. */
export default function ExportTotalsCard({range}) {
  const {t} = useTranslation('csv');
  const formatter = useFormatter();
  const {data: totals, isError, refetch} = useExportTotals(range);
  // A space keeps the card's height while the totals load.
  const buildFigure = (label, format, field) => ({
    label,
    value: totals ? format(totals[field]) : '\u00a0',
  });

  return (
    <Card>
      <Text variant="bodyStrong">{formatRange(range, formatter)}</Text>
      {isError ? (
        <Notice
          tone="negative"
          message={t('common:loadError.title')}
          action={{label: t('common:retry'), onPress: () => refetch()}}
        />
      ) : (
        <FigureRow
          figures={[
            buildFigure(
              t('export.saleCount'),
              formatter.formatInteger,
              'saleCount',
            ),
            buildFigure(
              t('common:figures.revenue'),
              formatter.formatAmount,
              'revenueMinor',
            ),
            buildFigure(
              t('common:figures.profit'),
              formatter.formatAmount,
              'profitMinor',
            ),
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
