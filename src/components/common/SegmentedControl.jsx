import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {RADII, TOUCH_TARGET_SIZE} from '../../theme/tokens';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** @param {{label: string, options: Array<{value: string, label: string, icon?: string}>, value: string, onChange: (value: string) => void}} props */
export default function SegmentedControl({label, options, value, onChange}) {
  const {colors} = useTheme();

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, {backgroundColor: colors.surfaceVariant}]}>
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'text' : 'textSecondary';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isSelected && [
                styles.selected,
                {backgroundColor: colors.selectedSegment},
              ],
            ]}>
            {option.icon && <Icon name={option.icon} size={20} color={color} />}
            <Text
              variant={isSelected ? 'bodyStrong' : 'bodyMedium'}
              color={color}
              align="center"
              style={styles.label}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {flexDirection: 'row', padding: 2, borderRadius: RADII.button},
  segment: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: 4,
    borderRadius: RADII.field,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  selected: {boxShadow: '0 1px 3px rgba(20, 21, 30, 0.18)'},
  label: {flexShrink: 1, fontSize: 14},
});
