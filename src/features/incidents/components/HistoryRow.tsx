import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { IconTile } from '../../../components/IconTile';
import { QuotedMessage } from '../../../components/QuotedMessage';
import { Column, Row } from '../../../components/Stack';
import { createStyles, spacing, type Tone } from '../../../theme';
import { formatTimestamp } from '../../../utils/formatTime';

const MARKER_SIZE = 28;

export interface HistoryItem {
  key: string;
  at: string;
  icon: LucideIcon;
  tone: Tone;
  title: ReactNode;
  message?: string;
  status?: ReactNode;
}

export function HistoryRow({ item, isLast }: { item: HistoryItem; isLast: boolean }) {
  const styles = useStyles();
  return (
    <Row role="listitem" gap="lg" style={styles.row}>
      <View style={styles.rail}>
        <IconTile isRound icon={item.icon} tone={item.tone} size={MARKER_SIZE} />
        {!isLast && <View style={styles.line} />}
      </View>
      <Column fill gap="xs" style={!isLast && styles.spaced}>
        <Row style={styles.heading}>
          <AppText variant="label" style={styles.title}>
            {item.title}
          </AppText>
          <AppText variant="caption" color="textSecondary" isTabular>
            {formatTimestamp(item.at)}
          </AppText>
        </Row>
        <QuotedMessage text={item.message} />
        {item.status && <Row>{item.status}</Row>}
      </Column>
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { alignItems: 'stretch' },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  spaced: { paddingBottom: spacing.lg },
  heading: { minHeight: MARKER_SIZE },
  title: { flex: 1 },
}));
