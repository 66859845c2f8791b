export type { ColorName } from './colors';
export { createStyles } from './createStyles';
export { radii, sizes, spacing } from './metrics';
export { createFadeIn, durationsMs } from './motion';
export { useThemePreference } from './themePreference';
export { ThemeProvider, useAppTheme } from './ThemeProvider';
export type { Tone } from './tones';
export { fontAssets, getTextStyle, typography, type TextVariant } from './typography';
