import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {useFormatter} from '../../context/FormatterContext';
import {calculateProfit} from '../../domain/profit';
import Notice from '../common/Notice';

/** The profit on one unit, once the product form has a valid price and unit cost. */
export default function UnitProfitNotice() {
  const {t} = useTranslation('products', {keyPrefix: 'form'});
  const {formatAmount, formatMargin, parseAmount} = useFormatter();
  const {values, errors} = useFormikContext();
  const price = parseAmount(values.price);
  const unitCost = parseAmount(values.unitCost);
  if (price.error || unitCost.error || errors.price || errors.unitCost) {
    return null;
  }

  const {profitMinor, marginTenths} = calculateProfit({
    revenueMinor: price.value,
    costMinor: unitCost.value,
  });
  const isLoss = profitMinor < 0;
  return (
    <Notice
      tone={isLoss ? 'negative' : 'positive'}
      message={t(isLoss ? 'lose' : 'keep', {
        amount: formatAmount(Math.abs(profitMinor)),
        margin: formatMargin(marginTenths),
      })}
    />
  );
}
