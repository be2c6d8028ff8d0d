import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import Icon from './Icon';
import {TONES} from './tones';

/** An icon on a rounded, tinted square. */
export default function IconTile({icon, size = 44, tone = 'highlight'}) {
  const {colors} = useTheme();
  const {fill, content} = TONES[tone];
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.28,
          backgroundColor: colors[fill],
        },
      ]}>
      <Icon name={icon} size={size / 2} color={content} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
});
