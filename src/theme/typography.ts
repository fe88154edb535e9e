import { configureFonts } from 'react-native-paper';

export const fontFamilies = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

export const fontSources = {
  [fontFamilies.regular]: require('@assets/fonts/Inter-Regular.ttf'),
  [fontFamilies.medium]: require('@assets/fonts/Inter-Medium.ttf'),
  [fontFamilies.semiBold]: require('@assets/fonts/Inter-SemiBold.ttf'),
  [fontFamilies.bold]: require('@assets/fonts/Inter-Bold.ttf'),
};

// Each weight is its own family. Any other fontWeight would make the platform embolden it again.
function createTextStyle(weight: keyof typeof fontFamilies, fontSize: number, letterSpacing = 0) {
  return {
    fontFamily: fontFamilies[weight],
    fontWeight: 'normal',
    fontSize,
    lineHeight: Math.round(fontSize * 1.35),
    letterSpacing,
  } as const;
}

export const textStyles = {
  headlineLarge: createTextStyle('bold', 28),
  headlineMedium: createTextStyle('bold', 24),
  titleLarge: createTextStyle('bold', 22),
  titleMedium: createTextStyle('semiBold', 17),
  titleSmall: createTextStyle('semiBold', 15),
  bodyLarge: createTextStyle('regular', 16),
  bodyMedium: createTextStyle('regular', 15),
  bodySmall: createTextStyle('regular', 13),
  labelLarge: createTextStyle('semiBold', 14),
  labelMedium: createTextStyle('semiBold', 12, 0.6),
  labelSmall: createTextStyle('medium', 12),
};

export const paperFonts = {
  ...configureFonts({ config: { fontFamily: fontFamilies.regular, fontWeight: 'normal' } }),
  ...textStyles,
};
