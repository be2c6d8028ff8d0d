import {DarkTheme, DefaultTheme} from '@react-navigation/native';
import {configureFonts, MD3DarkTheme, MD3LightTheme} from 'react-native-paper';
import {DARK_COLORS, FONTS, LIGHT_COLORS} from './tokens';

/** Maps every Material colour role to a token, so that none of Paper's defaults can show. */
function createPaperTheme(baseTheme, colors) {
  return {
    ...baseTheme,
    fonts: configureFonts({
      config: {
        fontFamily: FONTS.medium,
        fontWeight: 'normal',
        letterSpacing: 0,
      },
    }),
    colors: {
      ...baseTheme.colors,
      ...colors,
      onPrimaryContainer: colors.text,
      secondary: colors.text,
      onSecondary: colors.background,
      secondaryContainer: colors.primaryContainer,
      onSecondaryContainer: colors.text,
      tertiary: colors.profit,
      onTertiary: colors.background,
      tertiaryContainer: colors.profitContainer,
      onTertiaryContainer: colors.profit,
      error: colors.loss,
      onError: colors.background,
      errorContainer: colors.lossContainer,
      onErrorContainer: colors.loss,
      onBackground: colors.text,
      onSurface: colors.text,
      onSurfaceVariant: colors.textSecondary,
      outlineVariant: colors.divider,
      inverseSurface: colors.bar,
      inverseOnSurface: colors.onBar,
      inversePrimary: colors.primary,
      elevation: Object.fromEntries(
        Object.keys(baseTheme.colors.elevation).map(level => [
          level,
          colors.surface,
        ]),
      ),
    },
  };
}

function createNavigationTheme(baseTheme, colors) {
  return {
    ...baseTheme,
    colors: {
      primary: colors.link,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.divider,
      notification: colors.loss,
    },
  };
}

export const LIGHT_THEMES = {
  paper: createPaperTheme(MD3LightTheme, LIGHT_COLORS),
  navigation: createNavigationTheme(DefaultTheme, LIGHT_COLORS),
};

export const DARK_THEMES = {
  paper: createPaperTheme(MD3DarkTheme, DARK_COLORS),
  navigation: createNavigationTheme(DarkTheme, DARK_COLORS),
};
