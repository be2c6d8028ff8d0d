import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {RADII} from '../../theme/tokens';
import ListRow from './ListRow';

/** A row that toggles when any part of it is pressed. */
export default function SwitchRow({title, subtitle, value, onChange}) {
  const {colors} = useTheme();
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      title={title}
      subtitle={subtitle}
      onPress={() => onChange(!value)}
      right={
        <View
          style={[
            styles.track,
            value && styles.trackOn,
            {backgroundColor: value ? colors.primary : colors.divider},
          ]}>
          <View
            style={[
              styles.thumb,
              {backgroundColor: value ? colors.onPrimary : colors.outline},
            ]}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: {width: 50, padding: 3, borderRadius: RADII.pill},
  trackOn: {alignItems: 'flex-end'},
  thumb: {width: 24, height: 24, borderRadius: RADII.pill},
});
