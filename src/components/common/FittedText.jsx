import {useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {MAX_FONT_SCALE, TEXT_STYLES} from '../../theme/tokens';
import Text from './Text';

const GLYPH_WIDTH_EM = 0.66;
const SEPARATOR_WIDTH_EM = 0.38;

function estimateWidthEm(text) {
  const separatorCount = text.length - text.replace(/[\s.,]/g, '').length;
  return (
    (text.length - separatorCount) * GLYPH_WIDTH_EM +
    separatorCount * SEPARATOR_WIDTH_EM
  );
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
