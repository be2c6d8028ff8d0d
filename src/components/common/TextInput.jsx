import {BottomSheetTextInput} from '@gorhom/bottom-sheet';
import {useContext} from 'react';
import {TextInput as NativeTextInput, StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';
import {FONTS, MAX_FONT_SCALE, TOUCH_TARGET_SIZE} from '../../theme/tokens';
import {SheetContext} from './SheetContext';

/** A themed input with no frame. Inside a Sheet it uses the input that lifts the sheet above the keyboard. */
export default function TextInput({style, ...props}) {
  const {colors, dark} = useTheme();
  const Input = useContext(SheetContext)
    ? BottomSheetTextInput
    : NativeTextInput;
  return (
    <Input
      cursorColor={colors.text}
      keyboardAppearance={dark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      selectionColor={colors.accent}
      style={[styles.input, {color: colors.text}, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    padding: 0,
    fontFamily: FONTS.semiBold,
    fontSize: 16,
  },
});
