import { format } from 'date-fns';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import UserCheck from 'lucide-react-native/icons/user-check';
import Zap from 'lucide-react-native/icons/zap';
import type { ComponentProps } from 'react';

import type { Schemas } from '../../../api';
import { AppText } from '../../../components/AppText';
import { IconTile } from '../../../components/IconTile';
import { Column, Row } from '../../../components/Stack';
import { createStyles, radii, spacing } from '../../../theme';
import { formatDay } from '../../../utils/formatTime';

type Entry = Schemas['TimelineEntry'];

const ENTRY_TILES: Record<Entry['kind'], ComponentProps<typeof IconTile>> = {
  start: { icon: Zap, tone: 'danger' },
  notification: { icon: BellRing, tone: 'warning' },
  action: { icon: UserCheck, tone: 'accent' },
  war_room: { icon: MessagesSquare, tone: 'violet' },
  resolution: { icon: CircleCheck, tone: 'success' },
};

export function TimelineEntryRow({ entry }: { entry: Entry }) {
  const styles = useStyles();
  return (
    <Row accessible gap="lg" style={styles.row}>
      <IconTile {...ENTRY_TILES[entry.kind]} size={30} isRound />
      <Column fill gap="xxs">
        <AppText variant="labelStrong">{entry.summary}</AppText>
        <AppText variant="caption" color="textSecondary" isTabular>
          {formatDay(entry.at)}, {format(entry.at, 'HH:mm:ss')}
        </AppText>
        {entry.message !== '' && (
          <Column style={styles.message}>
            <AppText variant="label">{entry.message}</AppText>
          </Column>
        )}
      </Column>
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { alignItems: 'flex-start', paddingHorizontal: spacing.xl, paddingVertical: spacing.lg },
  message: {
    marginTop: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceMuted,
  },
}));
