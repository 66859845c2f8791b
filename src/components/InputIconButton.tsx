import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { sizes, spacing, type ColorName } from '../theme';
import { AppIcon } from './AppIcon';
import { PressableScale } from './PressableScale';

interface InputIconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  color?: ColorName;
}

/** A bare icon button at the trailing edge of a field or a row. */
export function InputIconButton({ icon, label, onPress, color }: InputIconButtonProps) {
  return (
    <PressableScale aria-label={label} onPress={onPress} style={styles.button}>
      <AppIcon icon={icon} color={color} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginRight: -spacing.lg,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
