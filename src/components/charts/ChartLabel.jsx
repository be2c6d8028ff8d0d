import {StyleSheet, useWindowDimensions} from 'react-native';
import Text from '../common/Text';

const FONT_SIZE = 12;
const GLYPH_WIDTH_EM = 0.62;
const LABEL_GAP = 4;
// Larger labels would leave no room for the plot. The tooltip follows the system's text size.
const MAX_LABEL_SCALE = 1.2;

export const LABEL_HEIGHT = 20;

/** Returns a function that estimates the width needed by the longest of some labels. */
export function useLabelWidth() {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_LABEL_SCALE);
  return labels =>
    Math.max(0, ...labels.map(label => label.length)) *
      GLYPH_WIDTH_EM *
      FONT_SIZE *
      fontScale +
    LABEL_GAP;
}

/** One line of text, which `style` positions absolutely within a chart. */
export default function ChartLabel({style, ...props}) {
  return (
    <Text
      variant="captionMedium"
      color="textSecondary"
      align="center"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_LABEL_SCALE}
      style={[styles.label, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  label: {position: 'absolute', fontSize: FONT_SIZE, lineHeight: 16},
});
