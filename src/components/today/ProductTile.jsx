import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {useFormatter} from '../../context/FormatterContext';
import {getLineQuantity} from '../../domain/cart';
import {useCartState} from '../../hooks/useCartState';
import {RADII} from '../../theme/tokens';
import FittedText from '../common/FittedText';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import ProductPicture from '../products/ProductPicture';
import StockBadge, {useStockLabel} from '../products/StockBadge';
import QuantityBadge from './QuantityBadge';

export const TILE_MARGIN = 4;

const CHARACTER_WIDTH = 7.5;
const PRICE_ROW_PADDING = 22;

/** `textWidth` is the tile's width divided by the font scale. */
function ProductTile({
  product,
  pictureHeight,
  textWidth,
  onAdd,
  onEditQuantity,
}) {
  const {t} = useTranslation('selling', {keyPrefix: 'today'});
  const {colors} = useTheme();
  const quantity = useCartState(cart =>
    getLineQuantity(cart.lines, product.id),
  );
  const price = useFormatter().formatAmount(product.priceMinor);
  const stockLabel = useStockLabel(product);
  const shortStockLabel = useStockLabel(product, {isShort: true}) ?? '';
  // The space in a price such as "11,00 €" is too narrow to count.
  const characterCount =
    price.replace(/\s/g, '').length + shortStockLabel.length;
  const isBadgeBesidePrice =
    characterCount * CHARACTER_WIDTH + PRICE_ROW_PADDING <= textWidth;
  const label = [
    product.name,
    price,
    stockLabel,
    quantity > 0 && t('inCart', {count: quantity}),
  ];

  return (
    <Touchable
      aria-label={label.filter(Boolean).join(', ')}
      accessibilityActions={[{name: 'longpress', label: t('setQuantity')}]}
      onAccessibilityAction={() => onEditQuantity(product)}
      onPress={() => onAdd(product)}
      onLongPress={() => onEditQuantity(product)}
      style={[styles.tile, {backgroundColor: colors.surface}]}>
      <ProductPicture
        product={product}
        size={pictureHeight}
        style={styles.picture}
      />
      <View style={styles.text}>
        <Text variant="captionMedium" numberOfLines={3}>
          {product.name}
        </Text>
        <View style={styles.priceRow}>
          <FittedText variant="bodyStrong" style={styles.price}>
            {price}
          </FittedText>
          {isBadgeBesidePrice && (
            <StockBadge product={product} isShort style={styles.badge} />
          )}
        </View>
      </View>
      {!isBadgeBesidePrice && (
        <StockBadge
          product={product}
          isShort
          style={[
            styles.badge,
            styles.cornerBadge,
            {backgroundColor: colors.surface},
          ]}
        />
      )}
      <View
        style={[
          styles.outline,
          quantity > 0 && styles.selectedOutline,
          {borderColor: quantity > 0 ? colors.accent : colors.divider},
        ]}
      />
      {quantity > 0 && <QuantityBadge quantity={quantity} />}
    </Touchable>
  );
}

export default memo(ProductTile);

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    margin: TILE_MARGIN,
    borderRadius: RADII.card,
    overflow: 'hidden',
  },
  picture: {width: '100%', borderRadius: 0},
  text: {
    flexGrow: 1,
    paddingLeft: 10,
    paddingRight: 6,
    paddingTop: 6,
    paddingBottom: 8,
    justifyContent: 'space-between',
    gap: 2,
  },
  priceRow: {minHeight: 20, flexDirection: 'row', alignItems: 'center'},
  price: {flex: 1},
  badge: {paddingHorizontal: 6, paddingVertical: 2},
  cornerBadge: {position: 'absolute', top: 6, left: 6},
  outline: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1,
    borderRadius: RADII.card,
  },
  selectedOutline: {borderWidth: 2},
});
