import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';

import { createStyles, radii, sizes, spacing } from '../theme';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Column, Row } from './Stack';
import type { ToastKind } from './toast';

const ICONS = {
  success: { icon: CircleCheck, tone: 'success' },
  info: { icon: Info, tone: 'accent' },
  error: { icon: CircleAlert, tone: 'danger' },
} as const;

interface ToastCardProps {
  kind: ToastKind;
  title?: string;
  detail?: string;
}

export function ToastCard({ kind, title, detail }: ToastCardProps) {
  const styles = useStyles();
  return (
    <Row role="status" gap="lg" style={styles.card}>
      <AppIcon {...ICONS[kind]} />
      <Column fill>
        <AppText variant="bodyStrong">{title}</AppText>
        {detail !== undefined && (
          <AppText variant="label" color="textSecondary" numberOfLines={4}>
            {detail}
          </AppText>
        )}
      </Column>
    </Row>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  card: {
    alignSelf: 'stretch',
    minHeight: sizes.button,
    marginHorizontal: spacing.xl,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.lg,
    borderRadius: radii.button,
    backgroundColor: colors.surfaceRaised,
    boxShadow: shadows.overlay,
  },
}));
