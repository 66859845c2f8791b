import { Avatar } from 'react-native-paper';

import { sizes, typography, useAppTheme, type Tone } from '../theme';

const AVATAR_TONES = ['accent', 'violet', 'teal', 'warning', 'success'] as const;

/** Returns the same tone for the same `name`. */
export function getAvatarTone(name: string): Tone {
  const hash = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_TONES[hash % AVATAR_TONES.length] ?? 'accent';
}

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map(([initial]) => initial)
    .join('')
    .toUpperCase();
}

interface UserAvatarProps {
  name: string;
  size?: number;
  tone?: Tone;
}

export function UserAvatar({ name, size = sizes.tile, tone = getAvatarTone(name) }: UserAvatarProps) {
  const { text, tint } = useAppTheme().tones[tone];
  return (
    <Avatar.Text
      aria-hidden
      size={size}
      label={getInitials(name)}
      color={text}
      maxFontSizeMultiplier={1}
      style={{ backgroundColor: tint }}
      labelStyle={{ fontFamily: typography.bodyStrong.fontFamily, fontSize: size * 0.36 }}
    />
  );
}
