import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormatter} from '../../context/FormatterContext';
import {isOnSale} from '../../domain/product';
import Amount from '../common/Amount';
import Text from '../common/Text';

/** A product that the import would add. The name is never truncated, as it ends in the variant. */
export default function CandidateRow({product}) {
  const {t} = useTranslation('csv', {keyPrefix: 'import.candidate'});
  const {formatAmount, formatInteger} = useFormatter();
  const details = [
    !isOnSale(product) && t(product.archived ? 'archived' : 'inactive'),
    product.trackStock
      ? t('stock', {stock: formatInteger(product.stock)})
      : t('untracked'),
    product.unitCostMinor > 0 &&
      t('cost', {cost: formatAmount(product.unitCostMinor)}),
    product.category,
  ];
  return (
    <View accessible style={styles.row}>
      <View style={styles.heading}>
        <Text variant="bodyStrong" style={styles.name}>
          {product.name}
        </Text>
        <Amount amountMinor={product.priceMinor} />
      </View>
      <Text variant="caption" color="textSecondary">
        {details.filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {paddingHorizontal: 16, paddingVertical: 10},
  heading: {flexDirection: 'row', gap: 12},
  name: {flex: 1},
});
