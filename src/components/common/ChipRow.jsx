import {ScrollView, StyleSheet, View} from 'react-native';
import {SCREEN_MARGIN} from '../../theme/tokens';

/** Chips that wrap, or with `isScrollable` one line that scrolls out through the screen's margins. */
export default function ChipRow({isScrollable = false, children}) {
  if (!isScrollable) {
    return <View style={styles.wrapping}>{children}</View>;
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.line}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapping: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 6},
  scrollView: {flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_MARGIN},
  line: {paddingHorizontal: SCREEN_MARGIN, alignItems: 'center', gap: 8},
});
