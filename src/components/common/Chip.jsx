import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {RADII, TOUCH_TARGET_SIZE} from '../../theme/tokens';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** One choice of a set when `isSelected` is given, and otherwise an action. `children` follow the label. */
export default function Chip({label, icon, isSelected, children, ...props}) {
  const {colors} = useTheme();
  const contentColor = isSelected ? 'background' : 'text';

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      style={styles.target}
      {...props}>
      <View
        style={[
          styles.pill,
          {
            backgroundColor: isSelected ? colors.text : colors.surface,
            borderColor: isSelected ? colors.text : colors.divider,
          },
        ]}>
        {icon && <Icon name={icon} size={18} color={contentColor} />}
        {label && (
          <Text
            variant="bodyMedium"
            color={contentColor}
            numberOfLines={1}
            style={styles.label}>
            {label}
          </Text>
        )}
        {children}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_TARGET_SIZE,
    maxWidth: 260,
    justifyContent: 'center',
  },
  pill: {
    minHeight: 36,
    minWidth: TOUCH_TARGET_SIZE,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderRadius: RADII.pill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  label: {flexShrink: 1, fontSize: 14},
});
