import { darkTheme, lightTheme } from './themes';

const MIN_TEXT_CONTRAST = 4.5;

function getLuminance(hexColor: string): number {
  const getChannel = (offset: number) => {
    const value = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5);
}

function getContrast(firstColor: string, secondColor: string): number {
  const ratio = (getLuminance(firstColor) + 0.05) / (getLuminance(secondColor) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('the %s theme', (_name, { colors, tones }) => {
  test.each(Object.entries(tones))('has readable text on the tone %s', (_tone, { text, tint }) => {
    expect(getContrast(text, tint)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(['background', 'surface', 'surfaceRaised', 'surfaceMuted'] as const)(
    'has readable text on %s',
    (surface) => {
      const textColors = [colors.textPrimary, colors.textSecondary, colors.accentText, colors.dangerText];
      const contrasts = textColors.map((textColor) => getContrast(textColor, colors[surface]));

      expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );
});
