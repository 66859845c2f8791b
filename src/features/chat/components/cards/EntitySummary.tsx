import Radio from 'lucide-react-native/icons/radio';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '../../../../api';
import { AppText } from '../../../../components/AppText';
import { PressableScale } from '../../../../components/PressableScale';
import { getSeverityAppearance } from '../../../../components/severity';
import { Column, Row } from '../../../../components/Stack';
import { StatusBadge } from '../../../../components/StatusBadge';
import { useIsNarrow } from '../../../../components/useScaledWidth';
import { spacing } from '../../../../theme';

interface EntitySummaryProps {
  leading: ReactNode;
  title: string;
  /** Text under the title. */
  metadata: ReactNode;
  badges?: ReactNode;
  /** False while the last refresh has failed. */
  isLive: boolean;
  /** A card that spans the screen has room for the "Live" badge beside its title. */
  isFullWidth?: boolean;
  onPress: () => void;
  onLongPress?: () => void;
}

/** The layout that every card shares. */
export function EntitySummary(props: EntitySummaryProps) {
  const { leading, title, metadata, badges, isLive, isFullWidth, ...pressHandlers } = props;
  const isOnline = useIsOnline();
  // The pinned card does not scroll, so its height is taken from the messages.
  const isCondensed = useIsNarrow() && isFullWidth;
  const liveBadge =
    isLive && isOnline ? <StatusBadge label="Live" icon={Radio} tone="accent" /> : <StatusBadge label="Not live" />;

  return (
    <PressableScale {...pressHandlers} style={styles.summary}>
      {leading}
      <Column gap="xs" fill>
        <Row style={styles.titleLine}>
          <AppText variant="bodyStrong" numberOfLines={isCondensed ? 2 : 3} style={styles.title}>
            {title}
          </AppText>
          {isFullWidth && liveBadge}
        </Row>
        <Row gap="xs" wrap>
          <AppText variant="label" color="textSecondary" numberOfLines={isCondensed ? 1 : 2} style={styles.metadata}>
            {metadata}
          </AppText>
          <Row gap="xs" wrap style={styles.badges}>
            {badges}
            {!isFullWidth && liveBadge}
          </Row>
        </Row>
      </Column>
    </PressableScale>
  );
}

/** "Disaster · db-prod-01" */
export function SeverityAndHost({ severity, hostName }: { severity: number; hostName: string }) {
  const { label, tone } = getSeverityAppearance(severity);
  return (
    <>
      <AppText variant="labelStrong" tone={tone}>
        {label}
      </AppText>
      {hostName !== '' && <AppText variant="label"> · {hostName}</AppText>}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.lg },
  titleLine: { alignItems: 'flex-start' },
  title: { flex: 1 },
  metadata: { flexGrow: 1, maxWidth: '100%' },
  badges: { maxWidth: '100%' },
});
