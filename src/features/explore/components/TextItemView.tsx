import ScrollText from 'lucide-react-native/icons/scroll-text';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { EmptyStateView } from '../../../components/EmptyStateView';
import { QueryStateView } from '../../../components/QueryStateView';
import { Column } from '../../../components/Stack';
import { StaleDataBanner } from '../../../components/StaleDataBanner';
import { SurfaceCard } from '../../../components/SurfaceCard';
import { spacing } from '../../../theme';
import { formatExactTime } from '../../../utils/formatTime';
import { CHART_PERIODS } from '../chart/periods';
import { useItemValues } from '../hooks/useItemHistory';
import { formatItemValue } from '../values/formatValue';
import { CardList } from './CardList';
import { ItemShareBar } from './ItemShareBar';
import { LatestValueHeader } from './LatestValueHeader';
import type { ItemViewProps } from './NumericItemView';
import { PeriodSelector } from './PeriodSelector';

/** The history of a character, text or log item, newest first. */
export function TextItemView({ serverId, item, range, onChangeRange, refetchItem }: ItemViewProps) {
  const query = useItemValues(serverId, item.id, range);
  const values = query.data?.items ?? [];

  return (
    <>
      <CardList
        rows={values}

        getKey={(_, index) => String(index)}
        renderRow={({ at, value }) => (
          <Column gap="xxs" style={styles.row}>
            <AppText variant="caption" color="textSecondary" isTabular>
              {formatExactTime(at)}
            </AppText>
            <AppText selectable variant="code">
              {formatItemValue(value, item)}
            </AppText>
          </Column>
        )}
        header={
          <>
            <StaleDataBanner query={query} />
            <SurfaceCard>
              <LatestValueHeader item={item} />
            </SurfaceCard>
            <PeriodSelector presets={CHART_PERIODS} value={range} shownRange={query.data} onChange={onChangeRange} />
          </>
        }
        footer={
          query.data?.isTruncated ? (
            <AppText variant="label" color="textSecondary" isCentered style={styles.row}>
              These are the newest {values.length} values. Choose a custom range to see older ones.
            </AppText>
          ) : undefined
        }
        placeholder={
          <QueryStateView query={query} subject="the values" isCompact>
            {() => (
              <EmptyStateView
                isCompact
                icon={ScrollText}
                tone="neutral"
                title="No values"
                message="Zabbix has no values for this period. Try a longer one."
              />
            )}
          </QueryStateView>
        }
        onRefresh={() => Promise.all([refetchItem(), query.refetch()])}
      />
      <ItemShareBar serverId={serverId} item={item} shownRange={query.data} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.xl, paddingVertical: spacing.lg },
});
