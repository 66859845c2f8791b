import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Column, Row } from '../../../components/Stack';
import { StatusBadge } from '../../../components/StatusBadge';
import { StatusBanner } from '../../../components/StatusBanner';
import { useIsNarrow } from '../../../components/useScaledWidth';
import { spacing, type TextVariant } from '../../../theme';
import { formatTimeAgo } from '../../../utils/formatTime';
import { useNow } from '../../../utils/useNow';
import { findBreachedThreshold, isUpperThreshold } from '../chart/thresholds';
import type { Item, Threshold } from '../types';
import { formatItemValue } from '../values/formatValue';

const MAX_DISPLAY_LENGTH = 12;
const MAX_TITLE_LENGTH = 28;
/** The screen's header cuts a longer name, so the card repeats it in full. */
const MAX_HEADER_NAME_LENGTHS = { regular: 26, narrow: 18 };

function getValueVariant({ length }: string): TextVariant {
  if (length <= MAX_DISPLAY_LENGTH) return 'display';
  return length <= MAX_TITLE_LENGTH ? 'title' : 'bodyStrong';
}

export function LatestValueHeader({ item, thresholds = [] }: { item: Item; thresholds?: Threshold[] }) {
  const now = useNow();
  const isNameCut = item.name.length > MAX_HEADER_NAME_LENGTHS[useIsNarrow() ? 'narrow' : 'regular'];
  const { lastValue, lastValueAt } = item;
  const valueText = lastValue === null ? 'No data' : formatItemValue(lastValue, item);
  const breachedThreshold = lastValue === null ? undefined : findBreachedThreshold(thresholds, Number(lastValue));

  return (
    <Column gap="lg">
      <Column>
        {isNameCut && (
          <AppText selectable variant="labelStrong" style={styles.name}>
            {item.name}
          </AppText>
        )}
        <Row wrap gap="xs" style={styles.valueRow}>
          <AppText
            selectable
            variant={getValueVariant(valueText)}
            numberOfLines={3}
            maxFontSizeMultiplier={1.3}
            style={styles.value}
          >
            {valueText}
          </AppText>
          {breachedThreshold &&
            (isUpperThreshold(breachedThreshold) ? (
              <StatusBadge tone="danger" icon={TrendingUp} label="Over threshold" />
            ) : (
              <StatusBadge tone="danger" icon={TrendingDown} label="Under threshold" />
            ))}
        </Row>
        <AppText variant="label" color="textSecondary">
          {lastValueAt ? `Latest value · ${formatTimeAgo(lastValueAt, now)}` : 'Zabbix has no recent value'}
        </AppText>
      </Column>
      {item.error !== null && (
        <StatusBanner tone="warning" icon={CircleAlert} title="Unsupported" detail={item.error} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  name: { marginBottom: spacing.xs },
  valueRow: { justifyContent: 'space-between' },
  value: { flexShrink: 1 },
});
