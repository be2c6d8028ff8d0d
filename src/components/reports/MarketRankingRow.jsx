import {useTranslation} from 'react-i18next';
import {useFormatter} from '../../context/FormatterContext';
import {getBarFraction} from '../../domain/ranking';
import RankingRow from '../common/RankingRow';

/** Row `index` of markets that are ordered by average profit. */
export default function MarketRankingRow({markets, index}) {
  const {t} = useTranslation('reports');
  const {formatAmount} = useFormatter();
  const {name, eventCount, totalProfitMinor, averageProfitMinor} =
    markets[index];
  const isLoss = averageProfitMinor < 0;

  return (
    <RankingRow
      rank={index + 1}
      title={name}
      caption={t('markets.visits', {
        count: eventCount,
        total: formatAmount(totalProfitMinor),
      })}
      value={formatAmount(averageProfitMinor)}
      valueColor={isLoss ? 'loss' : 'text'}
      fraction={getBarFraction(markets, index, row => row.averageProfitMinor)}
      barColor={isLoss ? 'loss' : 'profit'}
    />
  );
}
