import { useNavigation } from '@react-navigation/native';
import Unplug from 'lucide-react-native/icons/unplug';
import { View } from 'react-native';

import { StatusBanner } from '../../../components/StatusBanner';
import { spacing } from '../../../theme';
import { formatQuantity } from '../../../utils/formatCount';
import { formatTimestamp } from '../../../utils/formatTime';
import { useSources } from '../hooks/useSources';

const MARGINS = { marginHorizontal: spacing.xl, marginBottom: spacing.md };

/** Names the first source with a collection gap, and shows nothing without one. */
export function GapBanner({ hasMargins }: { hasMargins?: boolean }) {
  const navigation = useNavigation();
  const [source, ...otherSources] = useSources().data?.filter((candidate) => candidate.gap) ?? [];
  if (!source?.gap) return null;

  const details = [`${source.linkIssue?.summary ?? 'No data'} since ${formatTimestamp(source.gap.since)}`];
  if (otherSources.length > 0) details.push(formatQuantity(otherSources.length, 'more warning'));
  return (
    <View style={hasMargins && MARGINS}>
      <StatusBanner
        tone="warning"
        icon={Unplug}
        title={`Possible gap in data from ${source.name}`}
        detail={details.join(' · ')}
        onPress={() => navigation.navigate('ConnectionStatus')}
      />
    </View>
  );
}
