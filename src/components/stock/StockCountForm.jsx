import {useFormikContext} from 'formik';
import {useDeferredValue, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import * as Yup from 'yup';
import {useFormatter} from '../../context/FormatterContext';
import {MAX_STOCK_COUNT} from '../../domain/limits';
import {searchProducts} from '../../domain/product';
import {calculateShortage} from '../../domain/stock';
import {useFieldSchemas} from '../../hooks/useFieldSchemas';
import {SCREEN_MARGIN} from '../../theme/tokens';
import NoMatchState from '../common/NoMatchState';
import Notice from '../common/Notice';
import ScreenBody from '../common/ScreenBody';
import ScreenFooter from '../common/ScreenFooter';
import SearchField from '../common/SearchField';
import Form from '../forms/Form';
import SubmitButton from '../forms/SubmitButton';
import ShortageSheet from './ShortageSheet';
import StockCountList from './StockCountList';

const INITIAL_VALUES = {counts: {}, recordsExpense: false};

/** Validates the typed counts of listed products. A product may leave the list during a count. */
function createCountsSchema(products, countSchema) {
  return Yup.lazy(counts =>
    Yup.object(
      Object.fromEntries(
        products
          .filter(({id}) => id in counts)
          .map(({id}) => [id, countSchema]),
      ),
    ),
  );
}

/** The products with a typed number, each with its `countedQuantity`. */
function listCountedProducts(products, counts, {parseInteger}) {
  return products
    .filter(({id}) => id in counts)
    .map(product => ({
      ...product,
      countedQuantity: parseInteger(counts[product.id]).value,
    }))
    .filter(({countedQuantity}) => countedQuantity !== undefined);
}

function SaveFooter({products, onShowProduct}) {
  const {t} = useTranslation('products', {keyPrefix: 'count'});
  const formatter = useFormatter();
  const {values, errors, submitCount, setFieldValue, submitForm} =
    useFormikContext();
  const [isOfferingExpense, setIsOfferingExpense] = useState(false);
  const counted = listCountedProducts(products, values.counts, formatter);
  const shortage = calculateShortage(counted);
  const invalidProduct = products.find(({id}) => errors.counts?.[id]);
  const offersExpense = shortage.costMinor > 0 && !invalidProduct;

  return (
    <ScreenFooter>
      {invalidProduct && submitCount > 0 && (
        <Notice
          tone="negative"
          message={t('invalid', {name: invalidProduct.name})}
          action={{
            label: t('show'),
            onPress: () => onShowProduct(invalidProduct),
          }}
        />
      )}
      <SubmitButton
        label={t(counted.length > 0 ? 'saveCount' : 'save', {
          count: counted.length,
          productCount: formatter.formatInteger(counted.length),
        })}
        disabled={counted.length === 0 && !invalidProduct}
        onPress={offersExpense ? () => setIsOfferingExpense(true) : submitForm}
      />
      {isOfferingExpense && (
        <ShortageSheet
          shortage={shortage}
          recordsExpense={values.recordsExpense}
          onChangeRecordsExpense={value =>
            setFieldValue('recordsExpense', value)
          }
          onSave={submitForm}
          onClose={() => setIsOfferingExpense(false)}
        />
      )}
    </ScreenFooter>
  );
}

/** `onSubmit({quantities, recordsExpense})` gets a Map of the counted quantities by product id. */
export default function StockCountForm({products, onSubmit, onSaved}) {
  const {t} = useTranslation('products');
  const formatter = useFormatter();
  const countSchema = useFieldSchemas().integer({maximum: MAX_STOCK_COUNT});
  const [searchText, setSearchText] = useState('');
  const deferredSearchText = useDeferredValue(searchText);
  const matches = useMemo(
    () => searchProducts(products, deferredSearchText),
    [products, deferredSearchText],
  );

  function handleSubmit({counts, recordsExpense}) {
    const quantities = new Map(
      listCountedProducts(products, counts, formatter).map(product => [
        product.id,
        product.countedQuantity,
      ]),
    );
    return onSubmit({quantities, recordsExpense});
  }

  return (
    <Form
      initialValues={INITIAL_VALUES}
      validationSchema={Yup.object({
        counts: createCountsSchema(products, countSchema),
      })}
      confirmsDiscard
      onSubmit={handleSubmit}
      onSaved={onSaved}>
      <ScreenBody isScrollable={false}>
        <View style={styles.search}>
          <SearchField
            label={t('search')}
            value={searchText}
            onChangeText={setSearchText}
          />
        </View>
        {matches.length === 0 ? (
          <NoMatchState searchText={deferredSearchText} />
        ) : (
          <StockCountList key={deferredSearchText} products={matches} />
        )}
      </ScreenBody>
      <SaveFooter
        products={products}
        onShowProduct={({name}) => setSearchText(name)}
      />
    </Form>
  );
}

const styles = StyleSheet.create({
  search: {paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8},
});
