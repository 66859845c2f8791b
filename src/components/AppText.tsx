import type { ReactNode } from 'react';
import type { TextProps } from 'react-native';
import { Text } from 'react-native-paper';

import { getTextStyle, useAppTheme, type ColorName, type TextVariant, type Tone } from '../theme';

interface AppTextProps extends TextProps {
  children: ReactNode;
  variant?: TextVariant;
  color?: ColorName;
  /** Overrides `color` with the text color of a tone. */
  tone?: Tone;
  isCentered?: boolean;
  /** Gives all digits one width, for numbers that update in place. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  tone,
  isCentered,
  isTabular,
  style,
  ...textProps
}: AppTextProps) {
  const { colors, tones } = useAppTheme();
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[
        getTextStyle(variant, typeof textProps.children === 'string' ? textProps.children : ''),
        // Paper sets the app's direction, which truncates right-to-left text at its start.
        { color: tone ? tones[tone].text : colors[color], writingDirection: 'auto' },
        isCentered && { textAlign: 'center' },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
}
