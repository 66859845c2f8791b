import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, spacing } from '../theme';
import { AppText } from './AppText';
import { Column, Row } from './Stack';

/** A row of buttons at the bottom of a screen; they stack when their labels do not fit. Give each one a `flex`. */
export function BottomActionBar({ title, children }: { title?: string; children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Column gap="md" style={[styles.bar, { paddingBottom: insets.bottom + spacing.lg }]}>
      {title !== undefined && (
        <AppText variant="overline" color="textSecondary">
          {title}
        </AppText>
      )}
      <Row wrap gap="lg">
        {children}
      </Row>
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
}));
