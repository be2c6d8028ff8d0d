import {useTranslation} from 'react-i18next';
import {useFormatter} from '../../context/FormatterContext';
import {formatCompactAmount} from '../../domain/chartAxis';
import {rankBy} from '../../domain/ranking';
import ColumnChart from '../charts/ColumnChart';
import Card from '../common/Card';
import Text from '../common/Text';

/** Revenue by hour. `hourlySales` comes from `getEventTiming`, and is not empty. */
export default function HourlySalesCard({hourlySales}) {
  const {t} = useTranslation('events');
  const formatter = useFormatter();
  const {formatAmount, formatHour, formatShortHour} = formatter;
  const columns = hourlySales.map(({hour, saleCount, revenueMinor}) => ({
    key: hour,
    label: formatShortHour(hour),
    title: formatHour(hour),
    value: revenueMinor,
    valueText: `${t('common:saleCount', {count: saleCount})} · ${formatAmount(revenueMinor)}`,
    valueLabel: formatCompactAmount(revenueMinor, formatter),
  }));
  const [busiest] = rankBy(columns, column => column.value);

  return (
    <Card>
      <Text role="heading" variant="bodyStrong">
        {busiest.value > 0
          ? t('hours.busiest', {hour: busiest.title})
          : t('hours.title')}
      </Text>
      <ColumnChart
        columns={columns}
        summary={t('hours.summary', {
          hours: columns
            .map(({title, valueText}) => `${title}: ${valueText}`)
            .join('; '),
        })}
      />
    </Card>
  );
}
