import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {useFormatter} from '../../context/FormatterContext';
import {calculateCartTotals} from '../../domain/cart';
import {useIsKeyboardVisible} from '../../hooks/useIsKeyboardVisible';
import {useIsShortWindow} from '../../hooks/useIsShortWindow';
import ScreenFooter from '../common/ScreenFooter';
import SubmitButton from '../forms/SubmitButton';
import CardPartRow from './CardPartRow';
import ChangeRow from './ChangeRow';

/** The save button. Where the body may be scrolled out of view, it repeats the card part or the change. */
export default function PaymentFooter() {
  const {t} = useTranslation('selling');
  const {formatAmount} = useFormatter();
  const {values, errors} = useFormikContext();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isShortWindow = useIsShortWindow();
  const repeatsResult = isKeyboardVisible || isShortWindow;
  const {totalMinor} = calculateCartTotals(values);
  // With no cash part yet the button stays enabled, so that pressing it shows what is missing.
  const hasVisibleError =
    totalMinor < 0 || (Boolean(errors.cashPart) && values.cashPart !== '');

  return (
    <ScreenFooter>
      {repeatsResult && values.method === 'mixed' && (
        <CardPartRow variant="title" />
      )}
      {repeatsResult &&
        values.method === 'cash' &&
        Boolean(values.cashReceived) && <ChangeRow variant="title" />}
      <SubmitButton
        label={t('payment.save', {
          amount: formatAmount(Math.max(totalMinor, 0)),
        })}
        disabled={hasVisibleError}
      />
    </ScreenFooter>
  );
}
