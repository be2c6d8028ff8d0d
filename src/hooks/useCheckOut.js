import {useTranslation} from 'react-i18next';
import {useCart} from '../context/CartContext';
import {useFormatter} from '../context/FormatterContext';
import {useServices} from '../context/ServicesContext';
import {useSnackbar} from '../context/SnackbarContext';
import {useShowError} from './useErrorMessage';

/** Returns a function that saves the cart as a sale and offers Undo. It rejects if the save fails. */
export function useCheckOut() {
  const {t} = useTranslation('selling');
  const {haptics} = useServices();
  const {formatAmount} = useFormatter();
  const {showSnackbar} = useSnackbar();
  const showError = useShowError();
  const {getState, checkOut, undoCheckOut} = useCart();

  return async function checkOutWithUndo(draft) {
    const result = await checkOut(draft);
    if (!result) {
      return;
    }
    haptics.playSuccess();
    // A tile tapped during the write has started the next sale. The snackbar would push its cart
    // bar up, and put Undo where Charge was.
    if (getState().lines.length > 0) {
      return;
    }
    showSnackbar({
      message: t(`saved.${result.sale.method}`, {
        amount: formatAmount(result.sale.totalMinor),
      }),
      action: {
        label: t('common:undo'),
        onPress: () => undoCheckOut(result).catch(showError),
      },
    });
  };
}
