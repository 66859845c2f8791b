import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { JetBrainsMono_400Regular } from '@expo-google-fonts/jetbrains-mono/400Regular';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import type { TextStyle } from 'react-native';

/** The argument for `useFonts` of expo-font. */
export const fontAssets = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  JetBrainsMono_400Regular,
  PlusJakartaSans_700Bold,
};

// Each weight is its own font family. A fontWeight above 400 would make Android select a system font.
function defineTextStyle(fontFamily: keyof typeof fontAssets, fontSize: number, lineHeight: number, letterSpacing = 0) {
  return { fontFamily, fontSize, lineHeight, letterSpacing, fontWeight: '400' } satisfies TextStyle;
}

export const typography = {
  metric: defineTextStyle('PlusJakartaSans_700Bold', 48, 52, -1),
  display: defineTextStyle('PlusJakartaSans_700Bold', 34, 40, -0.5),
  titleLarge: defineTextStyle('PlusJakartaSans_700Bold', 28, 34, -0.4),
  title: defineTextStyle('PlusJakartaSans_700Bold', 20, 26, -0.2),
  heading: defineTextStyle('Inter_600SemiBold', 16, 22, -0.1),
  bodyStrong: defineTextStyle('Inter_600SemiBold', 15, 20, -0.1),
  body: defineTextStyle('Inter_400Regular', 15, 20),
  labelStrong: defineTextStyle('Inter_600SemiBold', 13, 18),
  labelMedium: defineTextStyle('Inter_500Medium', 13, 18),
  label: defineTextStyle('Inter_400Regular', 13, 18),
  caption: defineTextStyle('Inter_500Medium', 12, 16),
  overline: { ...defineTextStyle('Inter_600SemiBold', 12, 16, 0.5), textTransform: 'uppercase' },
  badge: defineTextStyle('Inter_600SemiBold', 11, 14),
  code: defineTextStyle('JetBrainsMono_400Regular', 12, 18),
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

const GREEK_OR_CYRILLIC = /[\u0370-\u04ff]/;

/** Returns the style of `variant` for `text`. Inter replaces the title font, which lacks Greek and Cyrillic. */
export function getTextStyle(variant: TextVariant, text: string): TextStyle {
  const style = typography[variant];
  const lacksGlyphs = style.fontFamily === 'PlusJakartaSans_700Bold' && GREEK_OR_CYRILLIC.test(text);
  return lacksGlyphs ? { ...style, fontFamily: 'Inter_600SemiBold' } : style;
}
