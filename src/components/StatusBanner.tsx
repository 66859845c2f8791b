import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, useAppTheme, type Tone } from '../theme';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { PressableScale } from './PressableScale';
import { Column } from './Stack';

interface StatusBannerProps {
  tone: Tone;
  icon: LucideIcon;
  title: string;
  detail?: string;
  trailing?: ReactNode;
  onPress?: () => void;
}

export function StatusBanner({ tone, icon, title, detail, trailing, onPress }: StatusBannerProps) {
  const { tones } = useAppTheme();
  const style = [styles.banner, { backgroundColor: tones[tone].tint }];
  const content = (
    <>
      <AppIcon icon={icon} tone={tone} />
      <Column fill>
        <AppText variant="labelStrong" tone={tone}>
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText variant="caption" tone={tone}>
            {detail}
          </AppText>
        )}
      </Column>
      {trailing}
    </>
  );

  if (!onPress)
    return (
      <View aria-live="polite" style={style}>
        {content}
      </View>
    );
  return (
    <PressableScale onPress={onPress} style={style}>
      {content}
      <AppIcon icon={ChevronRight} size={18} tone={tone} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
  },
});
