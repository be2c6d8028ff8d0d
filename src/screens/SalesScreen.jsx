import {useTranslation} from 'react-i18next';
import CardList from '../components/common/CardList';
import EmptyState from '../components/common/EmptyState';
import QueryState from '../components/common/QueryState';
import Screen from '../components/common/Screen';
import ScreenBody from '../components/common/ScreenBody';
import SectionHeader from '../components/common/SectionHeader';
import SaleRow from '../components/sales/SaleRow';
import {useFormatter} from '../context/FormatterContext';
import {useSalesByDay} from '../hooks/useSales';
import {ROUTES} from '../navigation/routes';

function getSaleDay(sale) {
  return sale.day;
}

export default function SalesScreen({navigation}) {
  const {t} = useTranslation('selling');
  const {formatAmount, formatDate} = useFormatter();
  const salesQuery = useSalesByDay();

  function renderDayHeader(day, {dayTotals}) {
    return (
      <SectionHeader
        title={formatDate(day)}
        caption={t('list.daySummary', {
          count: dayTotals.saleCount,
          amount: formatAmount(dayTotals.revenueMinor),
        })}
        action={{
          label: t('list.dayTotals'),
          'aria-label': t('list.dayTotalsOf', {date: formatDate(day)}),
          onPress: () => navigation.navigate(ROUTES.dayDetail, {day}),
        }}
      />
    );
  }

  return (
    <Screen title={t('list.title')}>
      <ScreenBody isScrollable={false} hasBottomInset>
        <QueryState query={salesQuery}>
          {sales =>
            sales.length === 0 ? (
              <EmptyState
                icon="receipt-text-outline"
                title={t('list.emptyTitle')}
                message={t('list.emptyMessage')}
                action={{
                  label: t('list.emptyAction'),
                  variant: 'tonal',
                  onPress: () => navigation.goBack(),
                }}
              />
            ) : (
              <CardList
                items={sales}
                getSection={getSaleDay}
                renderSectionHeader={renderDayHeader}
                renderRow={sale => <SaleRow sale={sale} />}
                onEndReached={salesQuery.loadMore}
              />
            )
          }
        </QueryState>
      </ScreenBody>
    </Screen>
  );
}
