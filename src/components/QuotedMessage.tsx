import { View } from 'react-native';

import { createStyles, radii, spacing } from '../theme';
import { AppText } from './AppText';

/** The message of a history or timeline entry. Renders nothing without `text`. */
export function QuotedMessage({ text }: { text: string | undefined }) {
  const styles = useStyles();
  if (!text) return null;
  return (
    <View style={styles.message}>
      <AppText selectable variant="label">
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  message: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceMuted,
  },
}));
