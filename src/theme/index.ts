import { MD3DarkTheme, MD3LightTheme, useTheme, type MD3Theme } from 'react-native-paper';
import { darkPalette, lightPalette, type Palette } from './palette';
import { paperFonts } from './typography';

export * from './metrics';
export { categoryColors, type Palette, type PaletteColor, type Tone } from './palette';
export { fontFamilies, fontSources, textStyles } from './typography';

interface AppTheme extends MD3Theme {
  palette: Palette;
}

function createTheme(base: MD3Theme, palette: Palette, inverse: Palette): AppTheme {
  return {
    ...base,
    palette,
    fonts: paperFonts,
    colors: {
      ...base.colors,
      primary: palette.brandText,
      onPrimary: palette.card,
      primaryContainer: palette.brandTint,
      onPrimaryContainer: palette.brandText,
      secondaryContainer: palette.brandTint,
      onSecondaryContainer: palette.brandText,
      background: palette.screen,
      onBackground: palette.text,
      surface: palette.card,
      onSurface: palette.text,
      surfaceVariant: palette.control,
      onSurfaceVariant: palette.secondaryText,
      outline: palette.inputBorder,
      outlineVariant: palette.border,
      error: palette.dangerText,
      backdrop: palette.backdrop,
      inverseSurface: inverse.card,
      inverseOnSurface: inverse.text,
      inversePrimary: inverse.brandText,
    },
  };
}

export const lightTheme = createTheme(MD3LightTheme, lightPalette, darkPalette);
export const darkTheme = createTheme(MD3DarkTheme, darkPalette, lightPalette);

export function usePalette(): Palette {
  return useTheme<AppTheme>().palette;
}
