import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {useFormatter} from '../../context/FormatterContext';
import {RADII} from '../../theme/tokens';
import ListRow from '../common/ListRow';
import Text from '../common/Text';
import TextInput from '../common/TextInput';
import ProductPicture from '../products/ProductPicture';

function getSummaryKey(difference) {
  if (difference === 0) {
    return 'expected';
  }
  return difference < 0 ? 'missing' : 'extra';
}

/** A product with an input for its count. Other props go to the input. */
export default function StockCountRow({product, value, error, ...props}) {
  const {t} = useTranslation('products', {keyPrefix: 'count'});
  const {colors} = useTheme();
  const {formatInteger, parseInteger} = useFormatter();
  const countedQuantity = error ? undefined : parseInteger(value).value;
  const difference = (countedQuantity ?? product.stock) - product.stock;

  return (
    <>
      <ListRow
        left={<ProductPicture product={product} />}
        title={product.name}
        subtitle={t(getSummaryKey(difference), {
          stock: formatInteger(product.stock),
          difference: formatInteger(Math.abs(difference)),
        })}
        right={
          <View
            style={[
              styles.frame,
              {borderColor: error ? colors.loss : colors.outline},
            ]}>
            <TextInput
              // A recycled row must not pass its focus on to another product.
              key={product.id}
              aria-label={t('field', {name: product.name})}
              aria-invalid={Boolean(error)}
              inputMode="numeric"
              returnKeyType="next"
              selectTextOnFocus
              submitBehavior="submit"
              value={value}
              style={styles.input}
              {...props}
            />
          </View>
        }
      />
      {Boolean(error) && (
        <Text
          role="alert"
          variant="captionStrong"
          color="loss"
          align="right"
          style={styles.error}>
          {error}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: 76,
    borderWidth: 1,
    borderRadius: RADII.field,
    flexDirection: 'row',
  },
  input: {textAlign: 'center'},
  error: {paddingHorizontal: 16, paddingBottom: 8},
});
