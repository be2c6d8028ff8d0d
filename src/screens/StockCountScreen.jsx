import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import EmptyState from '../components/common/EmptyState';
import QueryState from '../components/common/QueryState';
import Screen from '../components/common/Screen';
import StockCountForm from '../components/stock/StockCountForm';
import {useFormatter} from '../context/FormatterContext';
import {useSnackbar} from '../context/SnackbarContext';
import {isCountable} from '../domain/stock';
import {useProducts} from '../hooks/useProducts';
import {useSaveStockCount} from '../hooks/useStock';

export default function StockCountScreen({navigation}) {
  const {t} = useTranslation('products', {keyPrefix: 'count'});
  const {formatInteger} = useFormatter();
  const {showSnackbar} = useSnackbar();
  const query = useProducts();
  const saveStockCount = useSaveStockCount();
  const products = useMemo(() => query.data?.filter(isCountable), [query.data]);

  function handleSubmit({quantities, recordsExpense}) {
    return saveStockCount.mutateAsync({
      quantities,
      expenseNote: recordsExpense ? t('expenseNote') : null,
    });
  }

  function handleSaved(count) {
    showSnackbar({
      message: t('saved', {count, productCount: formatInteger(count)}),
    });
    navigation.goBack();
  }

  // The form is outside QueryState, so that a failed reload does not discard the typed counts.
  return (
    <Screen title={t('title')} type="close">
      {products?.length > 0 ? (
        <StockCountForm
          products={products}
          onSubmit={handleSubmit}
          onSaved={handleSaved}
        />
      ) : (
        <QueryState query={query}>
          {() => (
            <EmptyState
              icon="clipboard-check-outline"
              title={t('emptyTitle')}
              message={t('emptyMessage')}
              action={{
                label: t('emptyAction'),
                variant: 'tonal',
                onPress: () => navigation.goBack(),
              }}
            />
          )}
        </QueryState>
      )}
    </Screen>
  );
}
