import {StyleSheet, View} from 'react-native';
import FittedText from './FittedText';
import Text from './Text';

/** A caption over a formatted value, announced as one item: "Revenue $16.00". */
export default function Figure({
  label,
  value,
  variant = 'label',
  color,
  labelColor = 'textSecondary',
  labelVariant = 'caption',
  align,
  style,
}) {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label} ${value}`}
      style={[styles.figure, style]}>
      <Text variant={labelVariant} color={labelColor} align={align}>
        {label}
      </Text>
      <FittedText variant={variant} color={color} align={align}>
        {value}
      </FittedText>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: {justifyContent: 'space-between'},
});
