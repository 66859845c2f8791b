import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { createStyles, radii } from '../theme';
import { AppIcon } from './AppIcon';

/** The indicator of a selectable row. The row carries the role and handles the press. */
export function SelectionCheckbox({ isChecked }: { isChecked: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.circle, isChecked && styles.checked]}>
      {isChecked && <AppIcon icon={Check} size={14} color="onAccent" />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  circle: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
