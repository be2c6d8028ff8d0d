import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {rankProducts} from '../../domain/ranking';
import {rankEvents, rankMarkets} from '../../domain/report';
import {ROUTES} from '../../navigation/routes';
import RowCard from '../common/RowCard';
import EventRankingRow from './EventRankingRow';
import MarketRankingRow from './MarketRankingRow';
import ProductMetricControl from './ProductMetricControl';
import ProductRankingRow from './ProductRankingRow';
import SeeAllHeader from './SeeAllHeader';

const EVENT_ROW_COUNT = 3;
const PRODUCT_ROW_COUNT = 5;

export function BestEventsSection({report}) {
  const {t} = useTranslation('reports');
  const events = rankEvents(report.events).slice(0, EVENT_ROW_COUNT);
  return (
    <>
      <SeeAllHeader
        title={t('events.title')}
        caption={t('events.caption')}
        route={ROUTES.ranking}
        params={{kind: 'events', range: report.range}}
      />
      <RowCard>
        {events.map(({id}, index) => (
          <EventRankingRow key={id} events={events} index={index} />
        ))}
      </RowCard>
    </>
  );
}

export function BestMarketsSection({report}) {
  const {t} = useTranslation('reports');
  const markets = rankMarkets(report.events).slice(0, EVENT_ROW_COUNT);
  return (
    <>
      <SeeAllHeader
        title={t('markets.title')}
        caption={t('markets.caption')}
        route={ROUTES.ranking}
        params={{kind: 'markets', range: report.range}}
      />
      <RowCard>
        {markets.map(({id}, index) => (
          <MarketRankingRow key={id} markets={markets} index={index} />
        ))}
      </RowCard>
    </>
  );
}

export function BestProductsSection({report}) {
  const {t} = useTranslation('reports');
  const [metric, setMetric] = useState('quantity');
  const products = rankProducts(report.products, metric).slice(
    0,
    PRODUCT_ROW_COUNT,
  );
  return (
    <>
      <SeeAllHeader
        title={t('products.title')}
        caption={t(`products.captions.${metric}`)}
        route={ROUTES.ranking}
        params={{kind: 'products', range: report.range, metric}}
      />
      <ProductMetricControl metric={metric} onChange={setMetric} />
      <RowCard>
        {products.map(({productId}, index) => (
          <ProductRankingRow
            key={productId}
            products={products}
            index={index}
            metric={metric}
          />
        ))}
      </RowCard>
    </>
  );
}
