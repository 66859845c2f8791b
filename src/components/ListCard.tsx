import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { Divider } from 'react-native-paper';

import { createStyles, sizes, spacing } from '../theme';
import { useIsInSheet } from './sheetContext';
import { SurfaceCard } from './SurfaceCard';

const DIVIDER_INSETS = {
  text: spacing.xl,
  icon: spacing.xl + sizes.icon + spacing.lg,
  tile: spacing.xl + sizes.tile + spacing.lg,
  avatar: spacing.xl + sizes.touchTarget + spacing.lg,
};

interface ListCardProps {
  children: ReactNode;
  /** What the rows start with; dividers align with the text after it. */
  inset?: keyof typeof DIVIDER_INSETS;
}

/** A card of rows with a divider between each two direct children. */
export function ListCard({ children, inset = 'tile' }: ListCardProps) {
  const styles = useStyles();
  const isInSheet = useIsInSheet();
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <SurfaceCard style={[styles.card, isInSheet && styles.outlined]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <ListDivider inset={inset} />}
          {row}
        </Fragment>
      ))}
    </SurfaceCard>
  );
}

export function ListDivider({ inset }: { inset: keyof typeof DIVIDER_INSETS }) {
  return <Divider style={{ marginLeft: DIVIDER_INSETS[inset] }} />;
}

const useStyles = createStyles(({ colors }) => ({
  card: { padding: 0 },
  outlined: { backgroundColor: colors.surfaceRaised, boxShadow: 'none', borderWidth: 1, borderColor: colors.border },
}));
