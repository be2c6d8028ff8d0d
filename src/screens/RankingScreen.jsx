import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import QueryState from '../components/common/QueryState';
import Screen from '../components/common/Screen';
import ScreenBody from '../components/common/ScreenBody';
import EventRankingRow from '../components/reports/EventRankingRow';
import MarketRankingRow from '../components/reports/MarketRankingRow';
import ProductMetricControl from '../components/reports/ProductMetricControl';
import ProductRankingRow from '../components/reports/ProductRankingRow';
import RankingList from '../components/reports/RankingList';
import {useFormatter} from '../context/FormatterContext';
import {formatRange} from '../domain/dateRange';
import {rankProducts} from '../domain/ranking';
import {rankEvents, rankMarkets} from '../domain/report';
import {useProductSales} from '../hooks/useProductSales';
import {useRangeEvents} from '../hooks/useReports';

function ProductRanking({range, eventId, initialMetric, scopeText}) {
  const {t} = useTranslation('reports');
  const [metric, setMetric] = useState(initialMetric);
  const query = useProductSales({range, eventId});

  function renderRanking(productSales) {
    const products = rankProducts(productSales, metric);
    return (
      <RankingList
        items={products}
        caption={`${scopeText} · ${t(`products.captions.${metric}`)}`}
        control={<ProductMetricControl metric={metric} onChange={setMetric} />}
        getKey={product => product.productId}
        renderRow={(_, index) => (
          <ProductRankingRow
            products={products}
            index={index}
            metric={metric}
          />
        )}
      />
    );
  }
  return <QueryState query={query}>{renderRanking}</QueryState>;
}

function EventRanking({kind, range, scopeText}) {
  const {t} = useTranslation('reports');
  const query = useRangeEvents(range);
  const isByMarket = kind === 'markets';

  function renderRanking(events) {
    const items = isByMarket ? rankMarkets(events) : rankEvents(events);
    return (
      <RankingList
        items={items}
        caption={`${scopeText} · ${t(`${kind}.caption`)}`}
        renderRow={(_, index) =>
          isByMarket ? (
            <MarketRankingRow markets={items} index={index} />
          ) : (
            <EventRankingRow events={items} index={index} />
          )
        }
      />
    );
  }
  return <QueryState query={query}>{renderRanking}</QueryState>;
}

/** `kind` is 'products', 'events' or 'markets'. Products may have an `eventId` in place of a `range`. */
export default function RankingScreen({route}) {
  const {kind, range, eventId, metric = 'quantity'} = route.params;
  const {t} = useTranslation('reports');
  const formatter = useFormatter();
  const scopeText = eventId
    ? t('ranking.thisEvent')
    : formatRange(range, formatter);

  return (
    <Screen title={t(`${kind}.title`)}>
      <ScreenBody isScrollable={false} hasBottomInset>
        {kind === 'products' ? (
          <ProductRanking
            range={range}
            eventId={eventId}
            initialMetric={metric}
            scopeText={scopeText}
          />
        ) : (
          <EventRanking kind={kind} range={range} scopeText={scopeText} />
        )}
      </ScreenBody>
    </Screen>
  );
}
