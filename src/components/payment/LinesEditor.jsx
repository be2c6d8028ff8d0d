import {useFormikContext} from 'formik';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatter} from '../../context/FormatterContext';
import {
  calculateCartTotals,
  findStockShortages,
  setLineQuantity,
  updateLine,
} from '../../domain/cart';
import {describeShortages} from '../cart/describeShortages';
import QuantitySheet from '../cart/QuantitySheet';
import Amount from '../common/Amount';
import Figure from '../common/Figure';
import ListRow from '../common/ListRow';
import Notice from '../common/Notice';
import RowCard from '../common/RowCard';
import DiscountSheet from './DiscountSheet';
import LineRow from './LineRow';
import PriceSheet from './PriceSheet';

/**
 * The total, `lines` and `discount` of a Form whose values are a Cart. `savedLines` are those of
 * the sale being edited, which must keep at least one line.
 */
export default function LinesEditor({productsById, savedLines}) {
  const {t} = useTranslation('selling');
  const {formatAmount, formatPercentInput} = useFormatter();
  const {values, setFieldValue} = useFormikContext();
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);

  const {lines, discount} = values;
  const {discountMinor, totalMinor} = calculateCartTotals(values);
  const shortages = findStockShortages(lines, productsById, savedLines);
  const canRemove = !savedLines || lines.length > 1;
  const discountTitle = discount?.basisPoints
    ? t('discount.percentTitle', {
        percent: formatPercentInput(discount.basisPoints),
      })
    : t('discount.title');

  function setQuantity(line, qty) {
    setFieldValue('lines', setLineQuantity(lines, line, qty));
  }

  function setPrice(line, unitPriceMinor) {
    setFieldValue(
      'lines',
      updateLine(lines, line.key, {unitPriceMinor, isPriceEdited: true}),
    );
  }

  return (
    <>
      <Figure
        label={t('payment.total')}
        value={formatAmount(totalMinor < 0 ? null : totalMinor)}
        variant="hero"
        labelVariant="body"
        align="center"
      />
      <RowCard>
        {lines.map(line => (
          <LineRow
            key={line.key}
            line={line}
            canRemove={canRemove}
            onChangeQuantity={qty => setQuantity(line, qty)}
            onEditQuantity={() => setSheet({type: 'quantity', line})}
            onEditPrice={() => setSheet({type: 'price', line})}
          />
        ))}
        <ListRow
          icon="tag-minus-outline"
          color="link"
          title={discountMinor > 0 ? discountTitle : t('discount.add')}
          right={discountMinor > 0 && <Amount amountMinor={-discountMinor} />}
          onPress={() => setSheet({type: 'discount'})}
        />
      </RowCard>
      {totalMinor < 0 && (
        <Notice
          tone="negative"
          icon="alert-circle-outline"
          message={t('errors:discountRange')}
        />
      )}
      {shortages.length > 0 && (
        <Notice
          icon="alert-outline"
          message={describeShortages(shortages, t)}
        />
      )}

      {sheet?.type === 'quantity' && (
        <QuantitySheet
          line={sheet.line}
          canRemove={canRemove}
          onSubmit={qty => setQuantity(sheet.line, qty)}
          onClose={closeSheet}
        />
      )}
      {sheet?.type === 'price' && (
        <PriceSheet
          line={sheet.line}
          onSubmit={priceMinor => setPrice(sheet.line, priceMinor)}
          onClose={closeSheet}
        />
      )}
      {sheet?.type === 'discount' && (
        <DiscountSheet
          lines={lines}
          discount={discount}
          onSubmit={value => setFieldValue('discount', value)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
