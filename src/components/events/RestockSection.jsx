import {useTranslation} from 'react-i18next';
import {useFormatter} from '../../context/FormatterContext';
import {useEventRestockList} from '../../hooks/useEvents';
import ListRow from '../common/ListRow';
import QueryState from '../common/QueryState';
import RowCard from '../common/RowCard';
import SectionHeader from '../common/SectionHeader';
import Text from '../common/Text';
import ProductPicture from '../products/ProductPicture';
import StockBadge from '../products/StockBadge';

const VISIBLE_PRODUCT_COUNT = 20;

export default function RestockSection({eventId}) {
  const {t} = useTranslation('events', {keyPrefix: 'end'});
  const {formatInteger} = useFormatter();

  function renderRow({product, soldCount}) {
    return (
      <ListRow
        key={product.id}
        left={<ProductPicture product={product} />}
        title={product.name}
        subtitle={t(soldCount > 0 ? 'soldHere' : 'soldNone', {
          quantity: formatInteger(soldCount),
        })}
        right={<StockBadge product={product} />}
      />
    );
  }

  return (
    <QueryState query={useEventRestockList(eventId)}>
      {items => (
        <>
          <SectionHeader
            title={t('restock')}
            caption={items.length === 0 && t('restockNone')}
          />
          <RowCard>
            {items.slice(0, VISIBLE_PRODUCT_COUNT).map(renderRow)}
          </RowCard>
          {items.length > VISIBLE_PRODUCT_COUNT && (
            <Text variant="caption" color="textSecondary" align="center">
              {t('restockMore', {count: items.length - VISIBLE_PRODUCT_COUNT})}
            </Text>
          )}
        </>
      )}
    </QueryState>
  );
}
