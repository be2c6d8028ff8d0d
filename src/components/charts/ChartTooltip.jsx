import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {RADII} from '../../theme/tokens';
import Text from '../common/Text';

/**
 * The touched point's title and values. It floats above the chart, clear of the data and the finger.
 * `position` runs from 0 at the chart's left edge to 1 at its right edge.
 */
export default function ChartTooltip({title, lines, position}) {
  const {colors} = useTheme();
  return (
    <View style={styles.track}>
      <View style={{flexGrow: position}} />
      <View
        role="status"
        style={[styles.tooltip, {backgroundColor: colors.bar}]}>
        <Text variant="captionMedium" color="onBarSecondary" numberOfLines={2}>
          {title}
        </Text>
        {lines.map(line => (
          <Text key={line} variant="captionStrong" color="onBar">
            {line}
          </Text>
        ))}
      </View>
      <View style={{flexGrow: 1 - position}} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    position: 'absolute',
    bottom: '100%',
    left: 0,
    right: 0,
    flexDirection: 'row',
    pointerEvents: 'none',
  },
  tooltip: {
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: RADII.field,
  },
});
