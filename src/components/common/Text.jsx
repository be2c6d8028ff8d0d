import {Text as PaperText, useTheme} from 'react-native-paper';
import {MAX_FONT_SCALE, TEXT_STYLES} from '../../theme/tokens';

/** `variant` is a key of TEXT_STYLES, and `color` a key of the theme's colours. */
export default function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}) {
  const {colors} = useTheme();
  return (
    <PaperText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        TEXT_STYLES[variant],
        {color: colors[color], textAlign: align},
        style,
      ]}
      {...props}
    />
  );
}
