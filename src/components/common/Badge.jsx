import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {RADII} from '../../theme/tokens';
import Icon from './Icon';
import Text from './Text';
import {TONES} from './tones';

export default function Badge({label, icon, tone = 'neutral', style}) {
  const {colors} = useTheme();
  const {fill, content} = TONES[tone];
  return (
    <View style={[styles.badge, {backgroundColor: colors[fill]}, style]}>
      {icon && <Icon name={icon} size={14} color={content} />}
      <Text
        variant="badge"
        color={content}
        numberOfLines={1}
        style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: RADII.pill,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  label: {flexShrink: 1},
});
