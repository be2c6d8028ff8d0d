import {StyleSheet, View} from 'react-native';
import ProgressBar from './ProgressBar';
import Text from './Text';
import Touchable from './Touchable';

/** A numbered row with a bar. `fraction` is its value relative to the first row's. */
export default function RankingRow({
  rank,
  title,
  caption,
  value,
  valueColor,
  fraction,
  barColor,
  onPress,
}) {
  const Container = onPress ? Touchable : View;
  return (
    <Container style={styles.row} onPress={onPress}>
      <Text variant="bodyStrong" color="textSecondary" style={styles.rank}>
        {rank}
      </Text>
      <View style={styles.content}>
        <View style={styles.heading}>
          <Text variant="bodyStrong" numberOfLines={1} style={styles.title}>
            {title}
          </Text>
          <Text
            variant="bodyStrong"
            color={valueColor}
            align="right"
            style={styles.value}>
            {value}
          </Text>
        </View>
        {Boolean(caption) && (
          <Text variant="caption" color="textSecondary" style={styles.caption}>
            {caption}
          </Text>
        )}
        <ProgressBar fraction={fraction} color={barColor} />
      </View>
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: 16,
    paddingVertical: 14,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  rank: {minWidth: 20},
  content: {flex: 1, gap: 6},
  heading: {flexDirection: 'row', alignItems: 'baseline', gap: 6},
  title: {flexShrink: 1},
  caption: {marginTop: -6},
  value: {flexGrow: 1, flexShrink: 0, fontVariant: ['tabular-nums']},
});
