import {useNavigation} from '@react-navigation/native';
import {useField, useFormikContext} from 'formik';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormatter} from '../../context/FormatterContext';
import {ROUTES} from '../../navigation/routes';
import Button from '../common/Button';
import SectionHeader from '../common/SectionHeader';
import IntegerField from '../forms/IntegerField';
import RestockSheet from '../stock/RestockSheet';

/**
 * The stock section of the product form. Its field follows the stored stock until it is edited.
 * Typing a count turns `trackStock` on. For an untracked `product`, clearing the count turns it off.
 */
export default function StockFields({product}) {
  const {t} = useTranslation('products');
  const navigation = useNavigation();
  const {parseInteger} = useFormatter();
  const {values, setValues} = useFormikContext();
  const [{value: typedText}, {error}, {setValue}] = useField('stock');
  const [isRestocking, setIsRestocking] = useState(false);
  const isStored = Boolean(product.id);
  const canRestock = isStored && product.trackStock && values.trackStock;
  const storedText = isStored && values.trackStock ? String(product.stock) : '';
  const typedCount = error ? undefined : parseInteger(typedText).value;

  function handleChangeCount(text) {
    setValues({
      ...values,
      stock: text === storedText ? null : text,
      trackStock: text !== '' || (product.trackStock && values.trackStock),
    });
  }

  // Saving a count typed before the restock would otherwise undo the restock.
  function handleRestocked(quantity) {
    setValue(typedCount === undefined ? null : String(typedCount + quantity));
  }

  return (
    <>
      <SectionHeader
        title={t('form.stockTitle')}
        action={
          isStored
            ? {
                label: t('form.history'),
                onPress: () =>
                  navigation.navigate(ROUTES.stockHistory, {
                    productId: product.id,
                  }),
              }
            : undefined
        }
      />
      <View style={styles.row}>
        <View style={styles.field}>
          <IntegerField
            name="stock"
            label={t('form.stock')}
            placeholder={
              values.trackStock ? storedText || '0' : t('form.notTracked')
            }
            value={typedText ?? storedText}
            onChangeText={handleChangeCount}
          />
        </View>
        <View style={styles.field}>
          <IntegerField name="lowStockAt" label={t('form.lowStockAt')} isLast />
        </View>
        {canRestock && (
          <Button
            variant="tonal"
            label={t('restock.action')}
            style={styles.button}
            onPress={() => setIsRestocking(true)}
          />
        )}
      </View>
      {isRestocking && (
        <RestockSheet
          product={{...product, stock: typedCount ?? product.stock}}
          onRestocked={handleRestocked}
          onClose={() => setIsRestocking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: 12,
  },
  field: {flexGrow: 1, flexBasis: 104},
  button: {flexGrow: 1, minHeight: 54, marginTop: 8},
});
