import {useField} from 'formik';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatter} from '../../context/FormatterContext';
import {addLine, createProductLine} from '../../domain/cart';
import {useShowError} from '../../hooks/useErrorMessage';
import CustomAmountSheet from '../cart/CustomAmountSheet';
import Button from '../common/Button';
import Columns from '../common/Columns';
import SelectSheet from '../common/SelectSheet';
import ProductPicture from '../products/ProductPicture';
import {CUSTOM_LINE_ICON} from './saleLabels';

/** Adds a product or a custom amount to the `lines` of a Form. */
export default function AddLineButtons({productsById}) {
  const {t} = useTranslation('selling');
  const {formatAmount} = useFormatter();
  const showError = useShowError();
  const [{value: lines}, , {setValue}] = useField('lines');
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const products = [...productsById.values()].filter(
    product => !product.archived,
  );

  function handleSelectProduct(productId) {
    try {
      setValue(addLine(lines, createProductLine(productsById.get(productId))));
    } catch (error) {
      showError(error);
    }
  }

  return (
    <>
      <Columns>
        <Button
          variant="outline"
          isCompact
          icon="plus"
          label={t('edit.product')}
          aria-label={t('edit.addProduct')}
          disabled={products.length === 0}
          onPress={() => setOpenSheet('product')}
        />
        <Button
          variant="outline"
          isCompact
          icon={CUSTOM_LINE_ICON}
          label={t('today.amount')}
          onPress={() => setOpenSheet('amount')}
        />
      </Columns>
      {openSheet === 'product' && (
        <SelectSheet
          title={t('edit.addProduct')}
          options={products.map(product => ({
            value: product.id,
            label: product.name,
            subtitle: formatAmount(product.priceMinor),
            left: <ProductPicture product={product} />,
          }))}
          onSelect={handleSelectProduct}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'amount' && (
        <CustomAmountSheet
          onAdd={line => setValue(addLine(lines, line))}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
