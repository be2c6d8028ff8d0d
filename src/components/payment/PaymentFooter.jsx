import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {useFormatter} from '../../context/FormatterContext';
import {calculateCartTotals} from '../../domain/cart';
import ScreenFooter from '../common/ScreenFooter';
import SubmitButton from '../forms/SubmitButton';
import CardPartRow from './CardPartRow';
import ChangeRow from './ChangeRow';
import {useIsResultInFooter} from './useIsResultInFooter';

/** The save button. Where there is little room, the card part or the change is above it. */
export default function PaymentFooter() {
  const {t} = useTranslation('selling');
  const {formatAmount} = useFormatter();
  const {values, errors} = useFormikContext();
  const isResultInFooter = useIsResultInFooter();
  const {totalMinor} = calculateCartTotals(values);
  // With no cash part yet the button stays enabled, so that pressing it shows what is missing.
  const hasVisibleError =
    totalMinor < 0 || (Boolean(errors.cashPart) && values.cashPart !== '');

  return (
    <ScreenFooter>
      {isResultInFooter && values.method === 'mixed' && (
        <CardPartRow variant="title" />
      )}
      {isResultInFooter &&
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
