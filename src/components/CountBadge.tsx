import { Badge } from 'react-native-paper';

import { typography, useAppTheme, type Tone } from '../theme';

const MAX_COUNT = 99;

/** Renders nothing for a count of 0. */
export function CountBadge({ count, tone = 'accentSolid' }: { count: number; tone?: Tone }) {
  const { text, tint } = useAppTheme().tones[tone];
  if (count === 0) return null;
  return (
    <Badge
      size={20}
      maxFontSizeMultiplier={1.2}
      style={{
        backgroundColor: tint,
        color: text,
        fontFamily: typography.badge.fontFamily,
        fontSize: typography.badge.fontSize,
      }}
    >
      {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
    </Badge>
  );
}
