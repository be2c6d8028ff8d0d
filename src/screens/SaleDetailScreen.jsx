import {useTranslation} from 'react-i18next';
import Button from '../components/common/Button';
import QueryState from '../components/common/QueryState';
import Screen from '../components/common/Screen';
import ScreenBody from '../components/common/ScreenBody';
import ScreenFooter from '../components/common/ScreenFooter';
import MissingSaleState from '../components/sales/MissingSaleState';
import SaleDetails from '../components/sales/SaleDetails';
import {useConfirm} from '../context/ConfirmContext';
import {useFormatter} from '../context/FormatterContext';
import {useSnackbar} from '../context/SnackbarContext';
import {useShowError} from '../hooks/useErrorMessage';
import {useDeleteSale, useSale} from '../hooks/useSales';
import {ROUTES} from '../navigation/routes';

export default function SaleDetailScreen({navigation, route}) {
  const {saleId} = route.params;
  const {t} = useTranslation('selling');
  const {formatAmount} = useFormatter();
  const confirm = useConfirm();
  const {showSnackbar} = useSnackbar();
  const showError = useShowError();
  const saleQuery = useSale(saleId);
  const deleteMutation = useDeleteSale();
  const isLeaving = deleteMutation.isPending || deleteMutation.isSuccess;

  async function handleDelete() {
    const isConfirmed = await confirm({
      title: t('delete.title'),
      message: t('delete.message', {
        amount: formatAmount(saleQuery.data.totalMinor),
      }),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteMutation.mutate(saleId, {
        onSuccess: () => {
          showSnackbar({message: t('delete.done')});
          navigation.goBack();
        },
        onError: showError,
      });
    }
  }

  function renderSale(sale) {
    if (!sale) {
      return !isLeaving && <MissingSaleState />;
    }
    return (
      <>
        <ScreenBody>
          <SaleDetails sale={sale} />
        </ScreenBody>
        <ScreenFooter>
          <Button
            variant="tonal"
            icon="pencil-outline"
            label={t('edit.title')}
            onPress={() => navigation.navigate(ROUTES.saleEdit, {saleId})}
          />
        </ScreenFooter>
      </>
    );
  }

  return (
    <Screen
      title={t('detail.title')}
      actions={[
        saleQuery.data && {
          icon: 'trash-can-outline',
          label: t('delete.action'),
          disabled: isLeaving,
          onPress: handleDelete,
        },
      ]}>
      <QueryState query={saleQuery}>{renderSale}</QueryState>
    </Screen>
  );
}
