import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {RADII} from '../../theme/tokens';
import Text from '../common/Text';

/** The touched point's title and values, in the top corner on `side`: 'left' or 'right'. */
export default function ChartTooltip({title, lines, side}) {
  const {colors} = useTheme();
  return (
    <View
      role="status"
      style={[styles.tooltip, styles[side], {backgroundColor: colors.bar}]}>
      <Text variant="captionMedium" color="onBarSecondary" numberOfLines={2}>
        {title}
      </Text>
      {lines.map(line => (
        <Text key={line} variant="captionStrong" color="onBar">
          {line}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tooltip: {
    position: 'absolute',
    top: 0,
    maxWidth: '75%',
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: RADII.field,
    pointerEvents: 'none',
  },
  left: {left: 0},
  right: {right: 0},
});
