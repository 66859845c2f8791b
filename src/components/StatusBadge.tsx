import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { radii, spacing, useAppTheme, type Tone } from '../theme';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Row } from './Stack';

interface StatusBadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** Wraps a long label instead of truncating it. */
  isMultiline?: boolean;
}

export function StatusBadge({ label, tone = 'neutral', icon, isMultiline }: StatusBadgeProps) {
  const { colors, tones } = useAppTheme();
  // The neutral tint is too close to the screen background to show without an outline.
  const outline = tone === 'neutral' && { boxShadow: `inset 0 0 0 1px ${colors.border}` };
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: tones[tone].tint }, outline]}>
      {icon && <AppIcon icon={icon} size={12} tone={tone} />}
      <AppText variant="badge" tone={tone} numberOfLines={isMultiline ? undefined : 1} style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', paddingHorizontal: spacing.sm, paddingVertical: spacing.xs, borderRadius: radii.badge },
  label: { flexShrink: 1 },
});
