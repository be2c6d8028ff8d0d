import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useFormatter} from '../../context/FormatterContext';
import Badge from '../common/Badge';
import ListRow from '../common/ListRow';
import Text from '../common/Text';
import ProductPicture from '../products/ProductPicture';

function getSoldKey({minimumSold, maximumSold}) {
  if (maximumSold === 0) {
    return 'soldNone';
  }
  return minimumSold === maximumSold ? 'soldExactly' : 'soldRange';
}

/** An item of `buildPackList`. Pressing one that is short calls `onRestock(productId)`. */
export default function PackListRow({item, onRestock}) {
  const {t} = useTranslation('events', {keyPrefix: 'plan'});
  const {formatInteger} = useFormatter();
  const {product, shortCount} = item;
  const maximum = formatInteger(item.maximumSold);
  const soldText = t(getSoldKey(item), {
    minimum: formatInteger(item.minimumSold),
    maximum,
  });
  const shortText =
    shortCount > 0 && t('short', {quantity: formatInteger(shortCount)});
  const description = [
    product.name,
    t('bring', {quantity: maximum}),
    soldText,
    shortText,
  ];

  return (
    <ListRow
      accessible
      role={shortText ? 'button' : 'group'}
      aria-label={description.filter(Boolean).join(', ')}
      left={<ProductPicture product={product} />}
      title={product.name}
      subtitle={soldText}
      right={
        <>
          {shortText && <Badge tone="negative" label={shortText} />}
          <Text variant="title" align="right" style={styles.quantity}>
            {maximum}
          </Text>
        </>
      }
      onPress={shortText ? () => onRestock(product.id) : undefined}
    />
  );
}

const styles = StyleSheet.create({
  quantity: {minWidth: 24, fontVariant: ['tabular-nums']},
});
