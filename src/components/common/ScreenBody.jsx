import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  MAX_CONTENT_WIDTH,
  OVERLAY_CLEARANCE,
  SCREEN_MARGIN,
} from '../../theme/tokens';
import {useFocusedInputScroll} from '../../hooks/useFocusedInputScroll';
import Overlay from './Overlay';

/**
 * The content of a Screen, and the position of its snackbar. It scrolls, with margins and gaps,
 * unless `isScrollable` is false, as around a CardList.
 *
 * `overlay` floats over the bottom, as a FloatingButton does. Set `hasBottomInset` when neither a
 * ScreenFooter nor the tab bar is below, so that the overlay clears the home indicator.
 */
export default function ScreenBody({
  isScrollable = true,
  hasBottomInset = false,
  overlay,
  children,
}) {
  const insets = useSafeAreaInsets();
  const scrollProps = useFocusedInputScroll();
  const bottomInset = hasBottomInset ? insets.bottom : 0;
  const paddingBottom = bottomInset + (overlay ? OVERLAY_CLEARANCE : 72);

  return (
    <View style={styles.body}>
      {isScrollable ? (
        <ScrollView
          {...scrollProps}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.column,
            styles.scrollContent,
            {paddingBottom},
          ]}>
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.column, styles.body]}>{children}</View>
      )}
      <Overlay bottomInset={bottomInset}>{overlay}</Overlay>
    </View>
  );
}

const styles = StyleSheet.create({
  body: {flex: 1},
  column: {width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center'},
  scrollContent: {flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, gap: 12},
});
