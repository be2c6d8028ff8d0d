import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import * as Yup from 'yup';
import {useFormatter} from '../../context/FormatterContext';
import {calculateCartTotals} from '../../domain/cart';
import {createDiscount, DISCOUNT_KINDS} from '../../domain/discount';
import {calculateSubtotal} from '../../domain/sale';
import {useFieldSchemas} from '../../hooks/useFieldSchemas';
import Button from '../common/Button';
import Columns from '../common/Columns';
import SegmentedControl from '../common/SegmentedControl';
import Sheet from '../common/Sheet';
import ValueRow from '../common/ValueRow';
import AmountField from '../forms/AmountField';
import Form from '../forms/Form';
import PercentField from '../forms/PercentField';
import SubmitButton from '../forms/SubmitButton';

function ValueField({kind}) {
  const {t} = useTranslation('selling', {keyPrefix: 'discount'});
  const Field = kind === 'percent' ? PercentField : AmountField;
  return <Field name="value" label={t(`fields.${kind}`)} autoFocus isLast />;
}

function getInitialValues(discount, formatter) {
  return discount?.basisPoints
    ? {
        kind: 'percent',
        value: formatter.formatPercentInput(discount.basisPoints),
      }
    : {
        kind: 'amount',
        value: formatter.formatAmountInput(discount?.amountMinor ?? null),
      };
}

/** Takes a discount as an amount, a percentage or the new total. `onSubmit(null)` removes it. */
export default function DiscountSheet({lines, discount, onSubmit, onClose}) {
  const {t} = useTranslation('selling', {keyPrefix: 'discount'});
  const formatter = useFormatter();
  const fields = useFieldSchemas();
  const subtotalMinor = calculateSubtotal(lines);
  const subtotal = formatter.formatAmount(subtotalMinor);

  const schema = Yup.object({
    value: Yup.string().when('kind', {
      is: 'percent',
      then: () => fields.percent({isRequired: true}),
      otherwise: () =>
        fields
          .amount({isRequired: true})
          .test(
            'withinSubtotal',
            t('tooLarge', {amount: subtotal}),
            text => !(formatter.parseAmount(text).value > subtotalMinor),
          ),
    }),
  });

  function readDiscount({kind, value}) {
    const parse =
      kind === 'percent' ? formatter.parsePercent : formatter.parseAmount;
    return createDiscount(kind, parse(value).value, subtotalMinor);
  }

  function describeResult(values) {
    const isTotalTyped = values.kind === 'total';
    const label = t(isTotalTyped ? 'title' : 'kinds.total');
    if (!schema.isValidSync(values)) {
      return {label, value: formatter.formatAmount(null)};
    }
    const {discountMinor, totalMinor} = calculateCartTotals({
      lines,
      discount: readDiscount(values),
    });
    return {
      label,
      value: formatter.formatAmount(isTotalTyped ? discountMinor : totalMinor),
    };
  }

  function handleRemove() {
    onSubmit(null);
    onClose();
  }

  return (
    <Sheet
      title={t('title')}
      subtitle={t('subtotal', {amount: subtotal})}
      onClose={onClose}>
      <Form
        initialValues={getInitialValues(discount, formatter)}
        validationSchema={schema}
        onSubmit={values => onSubmit(readDiscount(values))}
        onSaved={onClose}>
        {({values, resetForm}) => (
          <>
            <SegmentedControl
              label={t('kindLabel')}
              options={DISCOUNT_KINDS.map(kind => ({
                value: kind,
                label: t(`kinds.${kind}`),
              }))}
              value={values.kind}
              onChange={kind => resetForm({values: {kind, value: ''}})}
            />
            <ValueField key={values.kind} kind={values.kind} />
            <ValueRow {...describeResult(values)} style={styles.result} />
            <Columns>
              {discount && (
                <Button
                  variant="tonal"
                  label={t('remove')}
                  onPress={handleRemove}
                />
              )}
              <SubmitButton label={t('submit')} />
            </Columns>
          </>
        )}
      </Form>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  result: {minHeight: 24, paddingHorizontal: 0},
});
