import { View } from 'react-native';

import { createStyles, radii, spacing } from '../theme';
import { playHaptic } from '../utils/haptics';
import { PressableScale } from './PressableScale';
import { getSeverityAppearance, SEVERITIES_DESCENDING } from './severity';
import { SeverityIcon } from './SeverityIcon';

const SEVERITIES_ASCENDING = [...SEVERITIES_DESCENDING].reverse();

interface SeverityPickerProps {
  label: string;
  value: number;
  onChange: (severity: number) => void;
  /** Fills the tiles above `value` too. */
  isMinimum?: boolean;
}

export function SeverityPicker({ label, value, onChange, isMinimum }: SeverityPickerProps) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {SEVERITIES_ASCENDING.map((severity) => (
        <PressableScale
          key={severity}
          role="radio"
          aria-label={getSeverityAppearance(severity).label}
          aria-checked={severity === value}
          onPress={() => {
            playHaptic('selection');
            onChange(severity);
          }}
          style={[styles.option, severity === value && styles.selected]}
        >
          <SeverityIcon severity={severity} size={40} isTinted={isMinimum ? severity < value : severity !== value} />
        </PressableScale>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  group: { flexDirection: 'row', justifyContent: 'space-between' },
  option: { padding: spacing.xxs, borderRadius: radii.button, borderWidth: 2, borderColor: 'transparent' },
  selected: { borderColor: colors.accentText },
}));
