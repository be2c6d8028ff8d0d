import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {RADII} from '../../theme/tokens';

/** One row's slice of a card, so that the rows of a virtualized list look like one RowCard. */
export default function CardSegment({isFirst, isLast, children}) {
  const {colors} = useTheme();
  return (
    <View
      style={[
        styles.segment,
        {backgroundColor: colors.surface, borderColor: colors.divider},
        isFirst && styles.first,
        isLast && styles.last,
      ]}>
      {!isFirst && (
        <View style={[styles.divider, {backgroundColor: colors.divider}]} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: {borderLeftWidth: 1, borderRightWidth: 1, overflow: 'hidden'},
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
  divider: {height: 1, marginHorizontal: 16},
});
