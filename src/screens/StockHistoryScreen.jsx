import {useTranslation} from 'react-i18next';
import CardList from '../components/common/CardList';
import EmptyState from '../components/common/EmptyState';
import ListRow from '../components/common/ListRow';
import QueryState from '../components/common/QueryState';
import RowCard from '../components/common/RowCard';
import Screen from '../components/common/Screen';
import ScreenBody from '../components/common/ScreenBody';
import SectionHeader from '../components/common/SectionHeader';
import ProductPicture from '../components/products/ProductPicture';
import StockBadge from '../components/products/StockBadge';
import StockMoveRow from '../components/stock/StockMoveRow';
import {useFormatter} from '../context/FormatterContext';
import {formatCalendarDate} from '../domain/dates';
import {useProduct} from '../hooks/useProducts';
import {useStockMoves} from '../hooks/useStock';
import {ROUTES} from '../navigation/routes';

function getMoveDate(move) {
  return formatCalendarDate(Date.parse(move.createdAt));
}

export default function StockHistoryScreen({route, navigation}) {
  const {t} = useTranslation('products', {keyPrefix: 'history'});
  const {formatDate} = useFormatter();
  const {productId} = route.params;
  const {data: product} = useProduct(productId);
  const query = useStockMoves(productId);

  function handleOpenSale(saleId) {
    navigation.navigate(ROUTES.saleDetail, {saleId});
  }

  function renderMoves(moves) {
    return moves.length === 0 ? (
      <EmptyState
        icon="history"
        title={t('emptyTitle')}
        message={t('emptyMessage')}
      />
    ) : (
      <CardList
        items={moves}
        getSection={getMoveDate}
        renderSectionHeader={date => <SectionHeader title={formatDate(date)} />}
        renderRow={move => (
          <StockMoveRow move={move} onOpenSale={handleOpenSale} />
        )}
        ListHeaderComponent={
          product && (
            <RowCard>
              <ListRow
                left={<ProductPicture product={product} />}
                title={product.name}
                right={<StockBadge product={product} />}
              />
            </RowCard>
          )
        }
        onEndReached={query.loadMore}
      />
    );
  }

  return (
    <Screen title={t('title')}>
      <ScreenBody isScrollable={false} hasBottomInset>
        <QueryState query={query}>{renderMoves}</QueryState>
      </ScreenBody>
    </Screen>
  );
}
