import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import * as Yup from 'yup';
import {useFormatter} from '../../context/FormatterContext';
import {useSnackbar} from '../../context/SnackbarContext';
import {MAX_RESTOCK_QUANTITY} from '../../domain/limits';
import {useFieldSchemas} from '../../hooks/useFieldSchemas';
import {useRestockProduct} from '../../hooks/useStock';
import Chip from '../common/Chip';
import ChipRow from '../common/ChipRow';
import Sheet from '../common/Sheet';
import ValueRow from '../common/ValueRow';
import Form from '../forms/Form';
import IntegerField from '../forms/IntegerField';
import SubmitButton from '../forms/SubmitButton';
import ProductPicture from '../products/ProductPicture';

const INCREMENTS = [1, 5, 10, 25];

/** Adds a quantity to a product's stock, calls `onRestocked(quantity)` and closes. */
export default function RestockSheet({product, onRestocked, onClose}) {
  const {t} = useTranslation('products', {keyPrefix: 'restock'});
  const {formatInteger, parseInteger} = useFormatter();
  const {showSnackbar} = useSnackbar();
  const restock = useRestockProduct();
  const quantitySchema = useFieldSchemas().integer({
    minimum: 1,
    maximum: MAX_RESTOCK_QUANTITY,
    isRequired: true,
  });

  async function handleSubmit(values) {
    const quantity = parseInteger(values.quantity).value;
    await restock.mutateAsync({productId: product.id, quantity});
    return quantity;
  }

  function handleSaved(quantity) {
    showSnackbar({
      message: t('done', {
        name: product.name,
        quantity: formatInteger(quantity),
      }),
    });
    onRestocked?.(quantity);
    onClose();
  }

  function renderFields({values, setFieldValue}) {
    const quantity = quantitySchema.isValidSync(values.quantity)
      ? parseInteger(values.quantity).value
      : 0;
    return (
      <>
        <IntegerField name="quantity" label={t('quantity')} isLast />
        <ChipRow>
          {INCREMENTS.map(increment => (
            <Chip
              key={increment}
              label={t('increment', {quantity: increment})}
              onPress={() =>
                setFieldValue(
                  'quantity',
                  String(Math.min(quantity + increment, MAX_RESTOCK_QUANTITY)),
                )
              }
            />
          ))}
        </ChipRow>
        <ValueRow
          label={t('newStock')}
          value={formatInteger(product.stock + quantity)}
          style={styles.newStock}
        />
        <SubmitButton
          label={t(quantity > 0 ? 'addQuantity' : 'add', {
            quantity: formatInteger(quantity),
          })}
        />
      </>
    );
  }

  return (
    <Sheet
      title={t('title', {name: product.name})}
      subtitle={t('current', {stock: formatInteger(product.stock)})}
      left={<ProductPicture product={product} />}
      onClose={onClose}>
      <Form
        initialValues={{quantity: ''}}
        validationSchema={Yup.object({quantity: quantitySchema})}
        onSubmit={handleSubmit}
        onSaved={handleSaved}>
        {renderFields}
      </Form>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  newStock: {minHeight: 0, paddingHorizontal: 0},
});
