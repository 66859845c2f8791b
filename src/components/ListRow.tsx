import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View, type PressableProps } from 'react-native';

import { spacing, type ColorName, type Tone } from '../theme';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { PressableScale } from './PressableScale';
import { Column, Row } from './Stack';
import { useIsNarrow, useNameLineCount } from './useScaledWidth';

interface ListRowProps extends Pick<PressableProps, 'role' | 'aria-checked' | 'aria-label'> {
  title: ReactNode;
  subtitle?: ReactNode;
  /** Drawn on a tile when `tone` is set, otherwise bare. */
  icon?: LucideIcon;
  tone?: Tone;
  leading?: ReactNode;
  value?: string;
  isValueHighlighted?: boolean;
  /** Follows the text, and moves under it in a narrow row. */
  badge?: ReactNode;
  trailing?: ReactNode;
  titleColor?: ColorName;
  onPress?: () => void;
  /** Defaults to true for a row with `onPress`. */
  hasChevron?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  value,
  isValueHighlighted,
  badge,
  trailing,
  titleColor,
  onPress,
  hasChevron = onPress !== undefined,
  ...accessibilityProps
}: ListRowProps) {
  const isNarrow = useIsNarrow();
  const lineCount = useNameLineCount();
  const hasBareIcon = icon !== undefined && tone === undefined;
  const content = (
    <>
      {leading}
      {icon && (tone ? <IconTile icon={icon} tone={tone} /> : <AppIcon icon={icon} color={titleColor} />)}
      <Column fill style={subtitle !== undefined && styles.twoLines}>
        <AppText variant={hasBareIcon ? 'body' : 'bodyStrong'} color={titleColor} numberOfLines={lineCount}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="label" color="textSecondary" numberOfLines={lineCount}>
            {subtitle}
          </AppText>
        )}
        {isNarrow && Boolean(badge) && <Row style={styles.badgeLine}>{badge}</Row>}
      </Column>
      {value !== undefined && (
        <AppText
          variant={isValueHighlighted ? 'labelStrong' : 'label'}
          color={isValueHighlighted ? 'accentText' : 'textSecondary'}
          numberOfLines={1}
          style={styles.value}
        >
          {value}
        </AppText>
      )}
      {!isNarrow && badge}
      {trailing}
      {hasChevron && <AppIcon icon={ChevronRight} size={18} />}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <PressableScale {...accessibilityProps} onPress={onPress} style={styles.row}>
      {content}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: 46,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
  },
  twoLines: { paddingVertical: spacing.xxs },
  badgeLine: { marginTop: spacing.xs },
  value: { maxWidth: '50%' },
});
