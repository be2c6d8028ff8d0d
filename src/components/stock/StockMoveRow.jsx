import {useTranslation} from 'react-i18next';
import {useFormatter} from '../../context/FormatterContext';
import {getMoveType} from '../../domain/stock';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import Text from '../common/Text';

const TILES_BY_TYPE = {
  sale: {icon: 'storefront-outline', tone: 'neutral'},
  sale_edit: {icon: 'pencil-outline', tone: 'neutral'},
  sale_delete: {icon: 'undo-variant', tone: 'neutral'},
  restock: {icon: 'package-variant-plus', tone: 'positive'},
  adjust: {icon: 'clipboard-check-outline', tone: 'highlight'},
};

/** A row of the stock history. A move of a non-deleted sale calls `onOpenSale(saleId)`. */
export default function StockMoveRow({move, onOpenSale}) {
  const {t} = useTranslation('products', {keyPrefix: 'history'});
  const {formatInteger, formatTime} = useFormatter();
  const type = getMoveType(move);
  const hasSale = move.refId !== null && move.saleDeletedAt === null;
  const deltaText = formatInteger(move.delta);

  return (
    <ListRow
      left={<IconTile size={36} {...TILES_BY_TYPE[type]} />}
      title={t(type, {quantity: formatInteger(move.countedQuantity ?? 0)})}
      subtitle={formatTime(move.createdAt)}
      right={
        <Text variant="bodyStrong" color={move.delta > 0 ? 'profit' : 'text'}>
          {move.delta > 0 ? t('increase', {quantity: deltaText}) : deltaText}
        </Text>
      }
      onPress={hasSale ? () => onOpenSale(move.refId) : undefined}
    />
  );
}
