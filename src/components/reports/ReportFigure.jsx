import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import FittedText from '../common/FittedText';
import Text from '../common/Text';
import ChangeLabel from './ChangeLabel';

/**
 * A Figure with the colour of its line in the chart, and its change from the previous period.
 * `change` holds ChangeLabel props, or is null.
 */
export default function ReportFigure({
  label,
  value,
  variant = 'title',
  color,
  legendColor,
  change,
}) {
  const {colors} = useTheme();
  return (
    <View style={styles.figure}>
      <View style={styles.heading}>
        <View aria-hidden style={styles.label}>
          {legendColor && (
            <View
              style={[styles.legend, {backgroundColor: colors[legendColor]}]}
            />
          )}
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
        </View>
        {change && <ChangeLabel figureLabel={label} {...change} />}
      </View>
      <View accessible role="group" aria-label={`${label} ${value}`}>
        <FittedText variant={variant} color={color}>
          {value}
        </FittedText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: {flexGrow: 1, justifyContent: 'space-between'},
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
  label: {flexDirection: 'row', alignItems: 'center', gap: 5},
  legend: {width: 9, height: 9, borderRadius: 5},
});
