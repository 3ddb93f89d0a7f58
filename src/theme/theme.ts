import { StyleSheet } from 'react-native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme, useTheme } from 'react-native-paper';

import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from './palette';
import type { FontFamily } from './typography';

export const SCREEN_MARGIN = 16;
export const CARD_RADIUS = 16;
export const CONTROL_RADIUS = 12;
export const TOUCH_TARGET = 48;

interface AppTheme extends MD3Theme {
  palette: Palette;
}

function createTheme(baseTheme: MD3Theme, palette: Palette, inversePalette: Palette): AppTheme {
  const fontFamily: FontFamily = 'Barlow_500Medium';
  const { primary, onPrimary, primaryContainer, surface, text } = palette;
  return {
    ...baseTheme,
    palette,
    // Each weight is its own font family, so Android must not synthesize another.
    fonts: configureFonts({ config: { fontFamily, fontWeight: 'normal', letterSpacing: 0 } }),
    colors: {
      primary,
      onPrimary,
      primaryContainer,
      onPrimaryContainer: primary,
      secondary: primary,
      onSecondary: onPrimary,
      secondaryContainer: primaryContainer,
      onSecondaryContainer: primary,
      tertiary: palette.accent,
      onTertiary: palette.onAccent,
      tertiaryContainer: palette.warningContainer,
      onTertiaryContainer: text,
      error: palette.error,
      onError: palette.onError,
      errorContainer: palette.errorContainer,
      onErrorContainer: palette.error,
      background: palette.background,
      onBackground: text,
      surface,
      onSurface: text,
      surfaceVariant: palette.divider,
      onSurfaceVariant: palette.secondaryText,
      surfaceDisabled: palette.divider,
      onSurfaceDisabled: palette.secondaryText,
      outline: palette.outline,
      outlineVariant: palette.divider,
      inverseSurface: inversePalette.surface,
      inverseOnSurface: inversePalette.text,
      inversePrimary: inversePalette.primary,
      shadow: DARK_PALETTE.background,
      scrim: DARK_PALETTE.background,
      backdrop: palette.backdrop,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export const LIGHT_THEME = createTheme(MD3LightTheme, LIGHT_PALETTE, DARK_PALETTE);
export const DARK_THEME = createTheme(MD3DarkTheme, DARK_PALETTE, LIGHT_PALETTE);

export function usePalette(): Palette {
  return useTheme<AppTheme>().palette;
}

/** Returns a hook for a style sheet that depends on the palette. Both variants are built once. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (palette: Palette) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(createStyles(LIGHT_PALETTE));
  const darkStyles = StyleSheet.create(createStyles(DARK_PALETTE));
  return function useStyles() {
    return useTheme().dark ? darkStyles : lightStyles;
  };
}
