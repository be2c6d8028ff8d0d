import {StyleSheet, View} from 'react-native';
import FittedText from './FittedText';
import Text from './Text';

/** A label and a formatted value on one line of a RowCard, announced as one item. */
export default function ValueRow({
  label,
  value,
  color,
  variant = 'bodyStrong',
  style,
}) {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label} ${value}`}
      style={[styles.row, style]}>
      <Text color="textSecondary" style={styles.label}>
        {label}
      </Text>
      <FittedText
        variant={variant}
        color={color}
        align="right"
        style={styles.value}>
        {value}
      </FittedText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 46,
    paddingHorizontal: 16,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  label: {maxWidth: '60%'},
  value: {flex: 1},
});
