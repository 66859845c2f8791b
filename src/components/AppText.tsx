import type { ReactNode } from 'react';
import type { TextProps } from 'react-native';
import { Text } from 'react-native-paper';

import { typography, useAppTheme, type ColorName, type TextVariant, type Tone } from '../theme';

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
        typography[variant],
        { color: tone ? tones[tone].text : colors[color] },
        isCentered && { textAlign: 'center' },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
}
