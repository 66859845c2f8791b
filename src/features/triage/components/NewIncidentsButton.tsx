import ArrowUp from 'lucide-react-native/icons/arrow-up';

import { AppIcon } from '../../../components/AppIcon';
import { AppText } from '../../../components/AppText';
import { PressableScale } from '../../../components/PressableScale';
import { createStyles, radii, sizes, spacing } from '../../../theme';

export function NewIncidentsButton({ label, onPress }: { label: string; onPress: () => void }) {
  const styles = useStyles();
  return (
    <PressableScale aria-live="polite" hitSlop={spacing.xs} onPress={onPress} style={styles.button}>
      <AppIcon icon={ArrowUp} size={sizes.iconSmall} color="onAccent" />
      <AppText variant="labelStrong" color="onAccent" isTabular>
        {label}
      </AppText>
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  button: {
    position: 'absolute',
    top: spacing.md,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.chip,
    paddingHorizontal: spacing.xl,
    borderRadius: radii.full,
    backgroundColor: colors.accent,
    boxShadow: shadows.overlay,
  },
}));
