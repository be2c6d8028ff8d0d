import {StyleSheet, View} from 'react-native';
import Figure from './Figure';

/** Figures in equal columns. `figures` holds each one's props; the other props apply to all. */
export default function FigureRow({figures, ...props}) {
  return (
    <View style={styles.row}>
      {figures.map(figure => (
        <Figure
          key={figure.label}
          style={styles.column}
          {...props}
          {...figure}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 8},
  column: {flex: 1},
});
