import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Siren from 'lucide-react-native/icons/siren';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import type { Schemas } from '../../../api';
import { AppText } from '../../../components/AppText';
import { IconTile } from '../../../components/IconTile';
import { QuotedMessage } from '../../../components/QuotedMessage';
import { Column, Row } from '../../../components/Stack';
import { spacing } from '../../../theme';
import { formatExactTime } from '../../../utils/formatTime';

type Entry = Schemas['TimelineEntry'];

const ENTRY_TILES: Record<Entry['kind'], ComponentProps<typeof IconTile>> = {
  start: { icon: Siren, tone: 'danger' },
  notification: { icon: BellRing, tone: 'warning' },
  action: { icon: UserCheck, tone: 'accent' },
  war_room: { icon: MessagesSquare, tone: 'violet' },
  resolution: { icon: CircleCheck, tone: 'success' },
};

export function TimelineEntryRow({ entry }: { entry: Entry }) {
  return (
    <Row accessible gap="lg" style={styles.row}>
      <IconTile {...ENTRY_TILES[entry.kind]} size={30} isRound />
      <Column fill gap="sm">
        <Column gap="xxs">
          <AppText variant="labelStrong">{entry.summary}</AppText>
          <AppText variant="caption" color="textSecondary" isTabular>
            {formatExactTime(entry.at)}
          </AppText>
        </Column>
        <QuotedMessage text={entry.message} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingHorizontal: spacing.xl, paddingVertical: spacing.lg },
});
