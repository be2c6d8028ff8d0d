import {StyleSheet, useWindowDimensions} from 'react-native';
import {sumBy} from '../../domain/money';
import Text from '../common/Text';

const LABEL_GAP = 3;
// Larger labels would leave no room for the plot. The tooltip follows the system's text size.
const MAX_LABEL_SCALE = 1.2;

export const LABEL_FONT_SIZE = 12;
export const LABEL_HEIGHT = 20;
/** How far labels may shrink to fit side by side. */
export const MIN_LABEL_SCALE = 0.82;

// Approximate glyph widths of Plus Jakarta Sans SemiBold. The first match applies.
const GLYPH_WIDTHS_EM = [
  [/[\s.,:’ijlI]/, 0.27],
  [/[frt1]/, 0.43],
  [/[mwMW]/, 0.95],
  [/[acesvxyz]/, 0.6],
  [/[\da-z$−]/, 0.7],
  [/[A-Z€£¥]/, 0.8],
];

function estimateWidthEm(label) {
  return sumBy(
    Array.from(label),
    glyph => GLYPH_WIDTHS_EM.find(([pattern]) => pattern.test(glyph))?.[1] ?? 1,
  );
}

/** Returns a function that estimates the width needed by the longest of some labels. */
export function useLabelWidth() {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_LABEL_SCALE);
  return labels =>
    Math.max(0, ...labels.map(estimateWidthEm)) * LABEL_FONT_SIZE * fontScale +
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
  label: {position: 'absolute', fontSize: LABEL_FONT_SIZE, lineHeight: 16},
});
