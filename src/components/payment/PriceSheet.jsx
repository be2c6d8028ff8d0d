import {useTranslation} from 'react-i18next';
import * as Yup from 'yup';
import {useFormatter} from '../../context/FormatterContext';
import {MAX_PRICE} from '../../domain/limits';
import {useFieldSchemas} from '../../hooks/useFieldSchemas';
import Sheet from '../common/Sheet';
import AmountField from '../forms/AmountField';
import Form from '../forms/Form';
import SubmitButton from '../forms/SubmitButton';
import LinePicture from '../sales/LinePicture';
import {getLineName} from '../sales/saleLabels';

export default function PriceSheet({line, onSubmit, onClose}) {
  const {t} = useTranslation('selling');
  const {formatAmountInput, parseAmount} = useFormatter();
  const schema = Yup.object({
    price: useFieldSchemas().amount({maximum: MAX_PRICE, isRequired: true}),
  });

  return (
    <Sheet
      title={getLineName(line, t)}
      subtitle={t('price.hint')}
      left={<LinePicture line={line} />}
      onClose={onClose}>
      <Form
        initialValues={{price: formatAmountInput(line.unitPriceMinor)}}
        validationSchema={schema}
        onSubmit={({price}) => onSubmit(parseAmount(price).value)}
        onSaved={onClose}>
        <AmountField
          name="price"
          label={t('price.label')}
          autoFocus
          isLarge
          isLast
        />
        <SubmitButton label={t('price.submit')} />
      </Form>
    </Sheet>
  );
}
