import {useFormikContext} from 'formik';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet} from 'react-native';
import {useFocusedInputScroll} from '../../hooks/useFocusedInputScroll';
import CardList from '../common/CardList';
import Text from '../common/Text';
import StockCountRow from './StockCountRow';

/** The inputs of the stock count form, whose `counts` holds the typed text by product id. */
export default function StockCountList({products}) {
  const {t} = useTranslation('products', {keyPrefix: 'count'});
  const {values, errors, setFieldValue} = useFormikContext();
  const [inputsById] = useState(() => new Map());
  const scrollProps = useFocusedInputScroll(list => list.getNativeScrollRef());

  function registerInput(id, input) {
    inputsById.set(id, input);
    return () => inputsById.delete(id);
  }

  function focusInput(index) {
    const input = inputsById.get(products[index]?.id);
    if (input) {
      input.focus();
    } else {
      Keyboard.dismiss();
    }
  }

  function renderRow(product, index) {
    const {id} = product;
    return (
      <StockCountRow
        ref={input => registerInput(id, input)}
        product={product}
        value={values.counts[id] ?? ''}
        error={errors.counts?.[id]}
        // Formik removes the key of an undefined value, so `counts` holds only typed rows.
        onChangeText={text => setFieldValue(`counts.${id}`, text || undefined)}
        onSubmitEditing={() => focusInput(index + 1)}
      />
    );
  }

  return (
    <CardList
      {...scrollProps}
      items={products}
      renderRow={renderRow}
      ListHeaderComponent={
        <Text variant="caption" color="textSecondary" style={styles.header}>
          {t('instructions')}
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: {paddingBottom: 12},
});
