import {useTranslation} from 'react-i18next';
import {useFormatter} from '../../context/FormatterContext';
import {getBarFraction} from '../../domain/ranking';
import RankingRow from '../common/RankingRow';

/** Row `index` of products that are ordered by `metric`: 'quantity' or 'profit'. */
export default function ProductRankingRow({products, index, metric}) {
  const {t} = useTranslation('reports');
  const {formatAmount, formatInteger} = useFormatter();
  const {name, quantity, profitMinor} = products[index];
  const isLoss = profitMinor < 0;

  const figures =
    metric === 'profit'
      ? {
          value: formatAmount(profitMinor),
          valueColor: isLoss ? 'loss' : 'text',
          fraction: getBarFraction(products, index, row => row.profitMinor),
          barColor: isLoss ? 'loss' : 'primary',
        }
      : {
          value: t('products.sold', {quantity: formatInteger(quantity)}),
          fraction: getBarFraction(products, index, row => row.quantity),
        };
  return (
    <RankingRow
      rank={index + 1}
      title={name ?? t('common:unknownProduct')}
      {...figures}
    />
  );
}
