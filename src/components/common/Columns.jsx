import {Children} from 'react';
import {StyleSheet, View} from 'react-native';

/** Lays out its children side by side in equal widths. */
export default function Columns({children}) {
  return (
    <View style={styles.row}>
      {Children.toArray(children).map(child => (
        <View key={child.key} style={styles.column}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 12},
  column: {flex: 1},
});
