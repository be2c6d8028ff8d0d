import {StyleSheet} from 'react-native';
import {TOUCH_TARGET_SIZE} from '../../theme/tokens';
import Icon from './Icon';
import Touchable from './Touchable';

export default function IconButton({
  icon,
  label,
  color,
  size = 24,
  style,
  ...props
}) {
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, props.disabled && styles.disabled, style]}
      {...props}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: {opacity: 0.35},
});
