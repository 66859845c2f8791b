import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '../../../components/AppIcon';
import { AppText } from '../../../components/AppText';
import { PressableScale } from '../../../components/PressableScale';
import { Column, Row } from '../../../components/Stack';
import { StatusBadge } from '../../../components/StatusBadge';
import { useIsNarrow, useNameLineCount } from '../../../components/useScaledWidth';
import { spacing } from '../../../theme';
import { formatTimeAgo } from '../../../utils/formatTime';
import { useNow } from '../../../utils/useNow';
import { Sparkline } from '../chart/Sparkline';
import { useSparklineValues } from '../hooks/useItemHistory';
import type { SearchScope } from '../hooks/useSearch';
import type { Item } from '../types';
import { splitItemValue } from '../values/formatValue';
import { HighlightedText } from './HighlightedText';

/** A longer value takes the space of the sparkline. */
const MAX_SHORT_VALUE_LENGTH = 12;

interface ItemValueRowProps {
  scope: SearchScope;
  item: Item;
  /** The items whose sparklines load together with this one. */
  pageIds: string[];
}

export function ItemValueRow({ scope, item, pageIds }: ItemValueRowProps) {
  const navigation = useNavigation();
  const lineCount = useNameLineCount();
  const { serverId } = scope;

  return (
    <PressableScale style={styles.row} onPress={() => navigation.navigate('ItemChart', { serverId, itemId: item.id })}>
      <Column fill>
        <AppText variant="bodyStrong" numberOfLines={lineCount}>
          <HighlightedText text={item.name} searchText={scope.text} />
        </AppText>
        <AppText variant={scope.hostId ? 'code' : 'label'} color="textSecondary" numberOfLines={1}>
          {scope.hostId ? item.key : item.hostName}
        </AppText>
      </Column>
      <LatestValue serverId={serverId} item={item} pageIds={pageIds} />
    </PressableScale>
  );
}

function LatestValue({ serverId, item, pageIds }: { serverId: string; item: Item; pageIds: string[] }) {
  const now = useNow();
  const isNarrow = useIsNarrow();
  const sparklineValues = useSparklineValues(serverId, item.id, pageIds);
  if (item.error !== null) return <StatusBadge tone="warning" icon={CircleAlert} label="Unsupported" />;
  if (item.lastValue === null || item.lastValueAt === null) return <StatusBadge label="No data" />;

  const { amount, suffix } = splitItemValue(item.lastValue, item);
  const isShort = amount.length + suffix.length <= MAX_SHORT_VALUE_LENGTH;
  return (
    <>
      {isShort && !isNarrow && sparklineValues && sparklineValues.length > 1 && (
        <Sparkline values={sparklineValues} color={item.hasProblem ? 'dangerText' : 'chartLine'} />
      )}
      <Column style={styles.value}>
        <AppText
          variant={isShort ? 'bodyStrong' : 'labelStrong'}
          color={item.hasProblem ? 'dangerText' : 'textPrimary'}
          numberOfLines={isShort ? 1 : 2}
          isTabular
          style={styles.amount}
        >
          {amount}
          <AppText variant="caption" color="textSecondary">
            {suffix}
          </AppText>
        </AppText>
        <Row gap="xs">
          {item.hasProblem && (
            <View accessible role="img" aria-label="Has a problem">
              <AppIcon icon={TriangleAlert} size={12} color="dangerText" />
            </View>
          )}
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {formatTimeAgo(item.lastValueAt, now)}
          </AppText>
        </Row>
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 54,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
  },
  amount: { textAlign: 'right' },
  value: { alignItems: 'flex-end', minWidth: 76, maxWidth: '52%' },
});
