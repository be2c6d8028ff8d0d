import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {RADII} from '../../theme/tokens';
import Button from './Button';
import Icon from './Icon';
import Text from './Text';
import {TONES} from './tones';

/** A tinted message within a screen. `action` is `{label, onPress}`. */
export default function Notice({message, icon, tone = 'highlight', action}) {
  const {colors} = useTheme();
  const {fill, content} = TONES[tone];
  return (
    <View
      role={tone === 'negative' ? 'alert' : undefined}
      style={[styles.notice, {backgroundColor: colors[fill]}]}>
      {icon && <Icon name={icon} size={18} color={content} />}
      <Text variant="captionStrong" color={content} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Button variant="text" isCompact style={styles.action} {...action} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: 14,
    borderRadius: RADII.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  message: {flex: 1, paddingVertical: 10},
  action: {paddingHorizontal: 0},
});
