import {useTranslation} from 'react-i18next';
import QueryState from '../components/common/QueryState';
import Screen from '../components/common/Screen';
import MissingSaleState from '../components/sales/MissingSaleState';
import SaleForm from '../components/sales/SaleForm';
import {useSnackbar} from '../context/SnackbarContext';
import {useProducts} from '../hooks/useProducts';
import {useSale, useUpdateSale} from '../hooks/useSales';

export default function SaleEditScreen({navigation, route}) {
  const {t} = useTranslation('selling');
  const {showSnackbar} = useSnackbar();
  const saleQuery = useSale(route.params.saleId);
  const productsQuery = useProducts();
  const {mutateAsync: updateSale} = useUpdateSale();

  function handleSaved() {
    showSnackbar({message: t('edit.saved')});
    navigation.goBack();
  }

  return (
    <Screen title={t('edit.title')} type="close">
      <QueryState hasForm query={saleQuery}>
        {sale =>
          sale ? (
            <QueryState hasForm query={productsQuery}>
              {products => (
                <SaleForm
                  sale={sale}
                  products={products}
                  onSubmit={updateSale}
                  onSaved={handleSaved}
                />
              )}
            </QueryState>
          ) : (
            <MissingSaleState />
          )
        }
      </QueryState>
    </Screen>
  );
}
