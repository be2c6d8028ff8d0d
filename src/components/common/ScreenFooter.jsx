import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIsKeyboardVisible} from '../../hooks/useIsKeyboardVisible';
import {MAX_CONTENT_WIDTH, SCREEN_MARGIN} from '../../theme/tokens';

const VERTICAL_PADDING = 12;

/** Holds a screen's main action above the home indicator and the keyboard. */
export default function ScreenFooter({children}) {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = useIsKeyboardVisible() ? 0 : insets.bottom;
  return (
    <View
      style={[
        styles.footer,
        {
          backgroundColor: colors.surface,
          borderColor: colors.divider,
          paddingBottom: Math.max(bottomInset, VERTICAL_PADDING),
        },
      ]}>
      <View style={styles.column}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {paddingTop: VERTICAL_PADDING, borderTopWidth: 1},
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SCREEN_MARGIN,
    gap: 8,
  },
});
