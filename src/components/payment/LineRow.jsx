import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useFormatter} from '../../context/FormatterContext';
import {TOUCH_TARGET_SIZE} from '../../theme/tokens';
import Icon from '../common/Icon';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import LinePicture from '../sales/LinePicture';
import {getLineName} from '../sales/saleLabels';
import QuantityStepper from './QuantityStepper';

const MIN_WIDTH_FOR_PICTURE = 360;

export default function LineRow({
  line,
  canRemove,
  onChangeQuantity,
  onEditQuantity,
  onEditPrice,
}) {
  const {t} = useTranslation('selling');
  const {formatAmount} = useFormatter();
  const {width, fontScale} = useWindowDimensions();
  const name = getLineName(line, t);
  const price = t('price.each', {amount: formatAmount(line.unitPriceMinor)});

  return (
    <View style={styles.row}>
      {width / fontScale >= MIN_WIDTH_FOR_PICTURE && (
        <LinePicture line={line} />
      )}
      <Touchable
        aria-label={t('price.edit', {name, price})}
        style={styles.text}
        onPress={onEditPrice}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {name}
        </Text>
        <View style={styles.price}>
          <Text variant="captionStrong" color="link" style={styles.priceText}>
            {price}
          </Text>
          <Icon name="pencil-outline" size={14} color="link" />
        </View>
      </Touchable>
      <QuantityStepper
        name={name}
        quantity={line.qty}
        canRemove={canRemove}
        onChange={onChangeQuantity}
        onEdit={onEditQuantity}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: 16,
    paddingVertical: 9,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  text: {flex: 1, minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center'},
  price: {flexDirection: 'row', alignItems: 'center', gap: 3},
  priceText: {flexShrink: 1},
});
