import {useTranslation} from 'react-i18next';
import {v7 as createUuidV7} from 'uuid';
import * as Yup from 'yup';
import {useFormatter} from '../../context/FormatterContext';
import {MAX_DESCRIPTION_LENGTH, MAX_PRICE} from '../../domain/limits';
import {cleanText} from '../../domain/text';
import {useFieldSchemas} from '../../hooks/useFieldSchemas';
import Columns from '../common/Columns';
import Sheet from '../common/Sheet';
import AmountField from '../forms/AmountField';
import Form from '../forms/Form';
import SubmitButton from '../forms/SubmitButton';
import TextField from '../forms/TextField';

const INITIAL_VALUES = {amount: '', cost: '', description: ''};

/** Builds a line that has no product, and passes it to `onAdd`. */
export default function CustomAmountSheet({onAdd, onClose}) {
  const {t} = useTranslation('selling');
  const {parseAmount} = useFormatter();
  const fields = useFieldSchemas();
  const schema = Yup.object({
    amount: fields.amount({
      maximum: MAX_PRICE,
      isRequired: true,
      isPositive: true,
    }),
    cost: fields.amount({maximum: MAX_PRICE}),
    description: fields.text({maxLength: MAX_DESCRIPTION_LENGTH}),
  });

  function handleSubmit({amount, cost, description}) {
    onAdd({
      key: createUuidV7(),
      productId: null,
      description: cleanText(description),
      qty: 1,
      unitPriceMinor: parseAmount(amount).value,
      unitCostMinor: parseAmount(cost).value ?? 0,
    });
  }

  return (
    <Sheet title={t('customAmount')} onClose={onClose}>
      <Form
        initialValues={INITIAL_VALUES}
        validationSchema={schema}
        onSubmit={handleSubmit}
        onSaved={onClose}>
        <Columns>
          <AmountField name="amount" label={t('custom.amount')} autoFocus />
          <AmountField name="cost" label={t('custom.cost')} />
        </Columns>
        <TextField name="description" label={t('custom.description')} isLast />
        <SubmitButton label={t('custom.submit')} />
      </Form>
    </Sheet>
  );
}
