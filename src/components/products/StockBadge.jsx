import {useTranslation} from 'react-i18next';
import {useFormatter} from '../../context/FormatterContext';
import {getStockLevel} from '../../domain/product';
import Badge from '../common/Badge';

/** "24 in stock", or "24" with `isShort`. Null for a product whose stock is not tracked. */
export function useStockLabel(product, {isShort = false} = {}) {
  const {t} = useTranslation('common', {keyPrefix: 'stock'});
  const {formatInteger} = useFormatter();
  const level = getStockLevel(product);
  if (level === 'untracked') {
    return null;
  }
  const key = product.stock < 0 ? 'oversold' : level;
  return t(isShort ? `${key}Short` : key, {
    stock: formatInteger(product.stock),
  });
}

export default function StockBadge({product, isShort = false, style}) {
  const label = useStockLabel(product, {isShort});
  const tone = getStockLevel(product) === 'ok' ? 'neutral' : 'negative';
  return label && <Badge label={label} tone={tone} style={style} />;
}
