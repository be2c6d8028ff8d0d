import {useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {sumBy} from '../../domain/money';
import {MAX_FONT_SCALE, TEXT_STYLES} from '../../theme/tokens';
import Text from './Text';

const GLYPH_WIDTH_EM = 0.66;
const SEPARATOR_WIDTH_EM = 0.38;
// East Asian scripts and signs, such as the full-width yen sign, are one em wide.
const FULL_WIDTH_CHARACTER = /[\u2e80-\uffef]/;

function estimateCharacterWidthEm(character) {
  if (FULL_WIDTH_CHARACTER.test(character)) {
    return 1;
  }
  return /[\s.,]/.test(character) ? SEPARATOR_WIDTH_EM : GLYPH_WIDTH_EM;
}

function estimateWidthEm(text) {
  return sumBy(Array.from(text), estimateCharacterWidthEm);
}

/**
 * One line of figures that shrinks to the width its parent gives it. The line height stays the
 * same, so neighbours do not move.
 */
export default function FittedText({
  children,
  variant = 'label',
  style,
  ...props
}) {
  const [width, setWidth] = useState(Infinity);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const fontSize = Math.min(
    TEXT_STYLES[variant].fontSize,
    width / estimateWidthEm(children) / fontScale,
  );

  return (
    <View
      style={[styles.container, style]}
      onLayout={({nativeEvent}) =>
        setWidth(nativeEvent.layout.width || Infinity)
      }>
      <Text
        variant={variant}
        numberOfLines={1}
        style={[styles.text, {fontSize}]}
        {...props}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {alignSelf: 'stretch', justifyContent: 'center'},
  text: {fontVariant: ['tabular-nums']},
});
