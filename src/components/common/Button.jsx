import {StyleSheet} from 'react-native';
import {ActivityIndicator, useTheme} from 'react-native-paper';
import {RADII, TOUCH_TARGET_SIZE} from '../../theme/tokens';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const VARIANTS = {
  primary: {fill: 'primary', content: 'onPrimary'},
  tonal: {fill: 'primaryContainer', content: 'text'},
  outline: {border: 'outline', content: 'text'},
  text: {content: 'link'},
  danger: {fill: 'lossContainer', content: 'loss'},
  surface: {fill: 'surface', content: 'text'},
  onHeader: {fill: 'onHeader', content: 'background'},
  onBar: {fill: 'barButton', content: 'onBar'},
};

function getAppearance(variant, disabled) {
  const appearance = VARIANTS[variant];
  return disabled
    ? {
        fill: appearance.fill && 'surfaceVariant',
        border: appearance.border && 'divider',
        content: 'textSecondary',
      }
    : appearance;
}

/** `variant` is a key of VARIANTS. A compact button is 44 high, and a normal one 52. */
export default function Button({
  label,
  icon,
  variant = 'primary',
  isCompact = false,
  isLoading = false,
  disabled = false,
  style,
  ...props
}) {
  const {colors} = useTheme();
  const {fill, border, content} = getAppearance(variant, disabled);

  return (
    <Touchable
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        isCompact && styles.compact,
        fill && {backgroundColor: colors[fill]},
        border && [styles.outlined, {borderColor: colors[border]}],
        style,
      ]}
      {...props}>
      {isLoading ? (
        <ActivityIndicator aria-hidden size={18} color={colors[content]} />
      ) : (
        icon && <Icon name={icon} size={20} color={content} />
      )}
      <Text
        variant={isCompact ? 'bodyStrong' : 'label'}
        color={content}
        align="center"
        style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderRadius: RADII.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  compact: {minHeight: TOUCH_TARGET_SIZE, borderRadius: RADII.field},
  outlined: {borderWidth: 1},
  label: {flexShrink: 1},
});
