import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useProductSales} from '../../hooks/useProductSales';
import {ROUTES} from '../../navigation/routes';
import QueryState from '../common/QueryState';
import RowCard from '../common/RowCard';
import SectionHeader from '../common/SectionHeader';
import ProductRankingRow from '../reports/ProductRankingRow';

const VISIBLE_PRODUCT_COUNT = 5;

export default function BestProductsSection({eventId}) {
  const {t} = useTranslation('events');
  const navigation = useNavigation();
  const title = t('detail.bestProducts');

  function renderProducts(products) {
    return (
      <>
        <SectionHeader
          title={title}
          action={{
            label: t('common:seeAll'),
            'aria-label': t('common:seeAllOf', {title}),
            onPress: () =>
              navigation.push(ROUTES.ranking, {kind: 'products', eventId}),
          }}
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
