import {KeyboardAvoidingView, StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Header from './Header';

/**
 * The frame of a screen: safe areas, keyboard avoidance and the header, whose props it takes.
 * Its children are a ScreenBody and, above the tabs, an optional ScreenFooter.
 */
export default function Screen({children, ...headerProps}) {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  return (
    // Android draws edge to edge and does not resize the window, so both platforms need padding.
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.screen,
        {
          backgroundColor: colors.background,
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}>
      <Header {...headerProps} />
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
});
