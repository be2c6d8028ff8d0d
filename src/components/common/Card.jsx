import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {RADII} from '../../theme/tokens';

/** An outlined, padded surface. For rows with dividers, use RowCard. */
export default function Card({style, ...props}) {
  const {colors} = useTheme();
  return (
    <View
      style={[
        styles.card,
        {backgroundColor: colors.surface, borderColor: colors.divider},
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: {padding: 16, gap: 8, borderWidth: 1, borderRadius: RADII.card},
});
