import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useFormatter} from '../../context/FormatterContext';
import Badge from '../common/Badge';
import Button from '../common/Button';
import ListRow from '../common/ListRow';
import ProductPicture from './ProductPicture';
import StockBadge, {useStockLabel} from './StockBadge';

const MIN_WIDTH_FOR_FULL_BADGE = 360;

function StatusBadges({product}) {
  const {t} = useTranslation('products');
  const {width, fontScale} = useWindowDimensions();
  return (
    <View style={styles.badges}>
      <StockBadge
        product={product}
        isShort={width / fontScale < MIN_WIDTH_FOR_FULL_BADGE}
      />
      {!product.active && (
        <Badge icon="eye-off-outline" label={t('inactive')} />
      )}
    </View>
  );
}

/**
 * A product of the list. `action` holds the props of a Button that replaces the badges, and
 * `showsStock` puts the stock in the subtitle instead of the price. Other props go to ListRow.
 */
export default function ProductRow({product, action, showsStock, ...props}) {
  const {t} = useTranslation('products');
  const {formatAmount, formatInteger} = useFormatter();
  const stockLabel = useStockLabel(product);
  const subtitle = showsStock
    ? t('restock.rowSummary', {
        stockLabel,
        lowStockAt: formatInteger(product.lowStockAt),
      })
    : t('priceAndCost', {
        price: formatAmount(product.priceMinor),
        cost: formatAmount(product.unitCostMinor),
      });

  return (
    <View style={styles.container}>
      <ListRow
        left={<ProductPicture product={product} />}
        title={product.name}
        subtitle={subtitle}
        right={!action && <StatusBadges product={product} />}
        style={[styles.row, action && styles.rowBeforeAction]}
        {...props}
      />
      {action && (
        <Button variant="tonal" isCompact style={styles.action} {...action} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flexDirection: 'row', alignItems: 'center'},
  row: {flex: 1},
  rowBeforeAction: {paddingRight: 8},
  badges: {alignItems: 'flex-end', gap: 4},
  action: {marginRight: 12},
});
