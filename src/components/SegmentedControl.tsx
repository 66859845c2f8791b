import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { createStyles, radii, sizes, spacing } from '../theme';
import { playHaptic } from '../utils/haptics';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { PressableScale } from './PressableScale';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; icon?: LucideIcon }[];
  value: Value;
  /** Also called for a press on the selected segment, which lets a "Custom" segment reopen its editor. */
  onChange: (value: Value) => void;
  /** "tabs" switches the content of a screen; "field" sets a value in a form or a sheet. */
  variant?: 'tabs' | 'field';
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  variant = 'field',
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const isTabs = variant === 'tabs';
  const selectedColor = isTabs ? 'onAccent' : 'accentText';

  return (
    <View role={isTabs ? 'tablist' : 'radiogroup'} aria-label={label} style={[styles.track, styles[variant]]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? selectedColor : 'textSecondary';
        return (
          <PressableScale
            key={option.label}
            {...(isTabs ? { role: 'tab', 'aria-selected': isSelected } : { role: 'radio', 'aria-checked': isSelected })}
            hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
            onPress={() => {
              if (!isSelected) playHaptic('selection');
              onChange(option.value);
            }}
            style={[styles.segment, isSelected && (isTabs ? styles.selectedTab : styles.selectedField)]}
          >
            {option.icon && <AppIcon icon={option.icon} size={sizes.iconSmall} color={color} />}
            <AppText
              variant="labelStrong"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              style={styles.label}
            >
              {option.label}
            </AppText>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  track: { flexDirection: 'row', padding: spacing.xs, borderRadius: radii.button },
  tabs: { backgroundColor: colors.surface, boxShadow: shadows.card },
  field: { backgroundColor: colors.surfaceMuted },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.chip,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.tile,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  selectedTab: { backgroundColor: colors.accent },
  selectedField: { backgroundColor: colors.surface, borderColor: colors.accentText },
  label: { flexShrink: 1 },
}));
