import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {useFormatter} from '../../context/FormatterContext';
import {getChangedFields} from '../../domain/changedFields';
import {useFieldSchemas} from '../../hooks/useFieldSchemas';
import Columns from '../common/Columns';
import RowCard from '../common/RowCard';
import ScreenBody from '../common/ScreenBody';
import ScreenFooter from '../common/ScreenFooter';
import AmountField from '../forms/AmountField';
import Form from '../forms/Form';
import SubmitButton from '../forms/SubmitButton';
import SwitchField from '../forms/SwitchField';
import TextField from '../forms/TextField';
import CategoryField from './CategoryField';
import PictureFields from './PictureFields';
import {
  createProductSchema,
  formatProductValues,
  parseProductValues,
} from './productFormValues';
import StockFields from './StockFields';
import UnitProfitNotice from './UnitProfitNotice';

function TrackStockField() {
  const {t} = useTranslation('products', {keyPrefix: 'form'});
  const {values} = useFormikContext();
  return (
    <SwitchField
      name="trackStock"
      title={t('trackStock')}
      subtitle={t(values.trackStock ? 'trackStockHint' : 'trackStockOffHint')}
    />
  );
}

/**
 * The fields of a product. A stored `product` has an `id` and its current `stock`; a new one has
 * neither. `onSubmit(fields, changedFields)` saves, and `notice` is an element above the fields.
 */
export default function ProductForm({product, notice, onSubmit, ...props}) {
  const {t} = useTranslation('products', {keyPrefix: 'form'});
  const formatter = useFormatter();
  const schema = createProductSchema(useFieldSchemas(), t('nameRequired'));

  function handleSubmit(values, {initialValues}) {
    const fields = parseProductValues(values, formatter);
    const initialFields = parseProductValues(initialValues, formatter);
    return onSubmit(fields, getChangedFields(initialFields, fields));
  }

  return (
    <Form
      initialValues={formatProductValues(product, formatter)}
      validationSchema={schema}
      onSubmit={handleSubmit}
      {...props}>
      <ScreenBody>
        {notice}
        <PictureFields productId={product.id} />
        <TextField
          name="name"
          label={t('name')}
          autoCapitalize="sentences"
          autoFocus={product.name === ''}
        />
        <Columns>
          <AmountField name="price" label={t('price')} />
          <AmountField name="unitCost" label={t('unitCost')} />
        </Columns>
        <UnitProfitNotice />
        <CategoryField />
        <StockFields product={product} />
        <RowCard>
          <TrackStockField />
          <SwitchField
            name="active"
            title={t('active')}
            subtitle={t('activeHint')}
          />
        </RowCard>
      </ScreenBody>
      <ScreenFooter>
        <SubmitButton label={t('save')} />
      </ScreenFooter>
    </Form>
  );
}
