import {useTranslation} from 'react-i18next';
import {useProductSales} from '../../hooks/useProductSales';
import {ROUTES} from '../../navigation/routes';
import QueryState from '../common/QueryState';
import RowCard from '../common/RowCard';
import ProductRankingRow from '../reports/ProductRankingRow';
import SeeAllHeader from '../reports/SeeAllHeader';

const VISIBLE_PRODUCT_COUNT = 5;

export default function BestProductsSection({eventId}) {
  const {t} = useTranslation('events');

  function renderProducts(products) {
    return (
      <>
        <SeeAllHeader
          title={t('detail.bestProducts')}
          route={ROUTES.ranking}
          params={{kind: 'products', eventId}}
        />
        <RowCard>
          {products.slice(0, VISIBLE_PRODUCT_COUNT).map((product, index) => (
            <ProductRankingRow
              key={product.productId}
              products={products}
              index={index}
              metric="quantity"
            />
          ))}
        </RowCard>
      </>
    );
  }

  return (
    <QueryState query={useProductSales({eventId})}>
      {products => products.length > 0 && renderProducts(products)}
    </QueryState>
  );
}
