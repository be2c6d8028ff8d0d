import {useTranslation} from 'react-i18next';
import * as Yup from 'yup';
import {useFormatter} from '../../context/FormatterContext';
import {MAX_LINE_QUANTITY} from '../../domain/limits';
import {useFieldSchemas} from '../../hooks/useFieldSchemas';
import Sheet from '../common/Sheet';
import Form from '../forms/Form';
import IntegerField from '../forms/IntegerField';
import SubmitButton from '../forms/SubmitButton';
import LinePicture from '../sales/LinePicture';
import {getLineName} from '../sales/saleLabels';

/** Sets a line's quantity. With `canRemove`, 0 is allowed. */
export default function QuantitySheet({
  line,
  canRemove = true,
  onSubmit,
  onClose,
}) {
  const {t} = useTranslation('selling');
  const {parseInteger} = useFormatter();
  const fields = useFieldSchemas();
  const schema = Yup.object({
    quantity: fields.integer({
      minimum: canRemove ? 0 : 1,
      maximum: MAX_LINE_QUANTITY,
      isRequired: true,
    }),
  });

  return (
    <Sheet
      title={getLineName(line, t)}
      left={<LinePicture line={line} />}
      onClose={onClose}>
      <Form
        initialValues={{quantity: String(line.qty)}}
        validationSchema={schema}
        onSubmit={({quantity}) => onSubmit(parseInteger(quantity).value)}
        onSaved={onClose}>
        <IntegerField
          name="quantity"
          label={t('quantity.label')}
          hint={canRemove ? t('quantity.hint') : undefined}
          autoFocus
          isLarge
          isLast
        />
        <SubmitButton label={t('quantity.submit')} />
      </Form>
    </Sheet>
  );
}
