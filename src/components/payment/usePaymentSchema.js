import {useTranslation} from 'react-i18next';
import * as Yup from 'yup';
import {useFormatter} from '../../context/FormatterContext';
import {calculateCartTotals} from '../../domain/cart';
import {useFieldSchemas} from '../../hooks/useFieldSchemas';

/** The schema of a Form whose values are a Cart, as on Payment and Sale edit. */
export function usePaymentSchema() {
  const {t} = useTranslation('selling');
  const {formatAmount, parseAmount} = useFormatter();
  const fields = useFieldSchemas();

  function checkCashPart(text, {parent, createError}) {
    const {totalMinor} = calculateCartTotals(parent);
    const {value} = parseAmount(text);
    return (
      !(value >= totalMinor) ||
      createError({
        message: t('payment.cashPartTooLarge', {
          amount: formatAmount(Math.max(totalMinor, 0)),
        }),
      })
    );
  }

  return Yup.object({
    discount: Yup.mixed()
      .nullable()
      .test(
        'withinSubtotal',
        t('errors:discountRange'),
        (_, {parent}) => calculateCartTotals(parent).totalMinor >= 0,
      ),
    cashPart: Yup.string().when('method', {
      is: 'mixed',
      then: () =>
        fields
          .amount({isRequired: true, isPositive: true})
          .test('belowTotal', checkCashPart),
    }),
  });
}
