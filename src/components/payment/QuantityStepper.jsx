import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {MAX_LINE_QUANTITY} from '../../domain/limits';
import {RADII, TOUCH_TARGET_SIZE} from '../../theme/tokens';
import IconButton from '../common/IconButton';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

export default function QuantityStepper({
  name,
  quantity,
  canRemove,
  onChange,
  onEdit,
}) {
  const {t} = useTranslation('selling', {keyPrefix: 'quantity'});
  const {colors} = useTheme();
  const isLastUnit = quantity === 1;

  return (
    <View style={[styles.stepper, {backgroundColor: colors.surfaceVariant}]}>
      <IconButton
        icon={isLastUnit ? 'trash-can-outline' : 'minus'}
        size={20}
        label={t(isLastUnit ? 'remove' : 'decrease', {name})}
        disabled={isLastUnit && !canRemove}
        onPress={() => onChange(quantity - 1)}
      />
      <Touchable
        aria-label={t('edit', {name, quantity})}
        style={styles.quantity}
        onPress={onEdit}>
        <Text variant="label" align="center">
          {quantity}
        </Text>
      </Touchable>
      <IconButton
        icon="plus"
        size={20}
        label={t('increase', {name})}
        disabled={quantity >= MAX_LINE_QUANTITY}
        onPress={() => onChange(quantity + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {flexDirection: 'row', borderRadius: RADII.field},
  quantity: {minWidth: TOUCH_TARGET_SIZE, justifyContent: 'center'},
});
