import {useTranslation} from 'react-i18next';
import {useFormatter} from '../../context/FormatterContext';
import {isOnSale} from '../../domain/product';
import ListRow from '../common/ListRow';
import Text from '../common/Text';

/** A product that the import would add. */
export default function CandidateRow({product}) {
  const {t} = useTranslation('csv', {keyPrefix: 'import.candidate'});
  const {formatAmount, formatInteger} = useFormatter();
  const details = [
    !isOnSale(product) && t(product.archived ? 'archived' : 'inactive'),
    product.trackStock
      ? t('stock', {stock: formatInteger(product.stock)})
      : t('untracked'),
    product.unitCostMinor > 0 &&
      t('cost', {cost: formatAmount(product.unitCostMinor)}),
    product.category,
  ];
  return (
    <ListRow
      title={product.name}
      subtitle={details.filter(Boolean).join(' · ')}
      right={
        <Text variant="bodyStrong">{formatAmount(product.priceMinor)}</Text>
      }
    />
  );
}
