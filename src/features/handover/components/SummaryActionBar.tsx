import { useNavigation } from '@react-navigation/native';
import Send from 'lucide-react-native/icons/send';

import { ActionButton } from '../../../components/ActionButton';
import { BottomActionBar } from '../../../components/BottomActionBar';
import { copyText } from '../../../components/copyText';
import { useSources } from '../../integrations/hooks/useSources';
import { formatSummary } from '../formatSummary';
import type { useHandoverSummary } from '../hooks/useHandover';

const REVIEW_NOTICE = 'They see all of it, including incidents from sources that they have no access to.';

export function SummaryActionBar({ query }: { query: ReturnType<typeof useHandoverSummary> }) {
  const navigation = useNavigation();
  const sources = useSources().data ?? [];
  if (!query.data) return null;

  const gapSourceNames = sources.filter(({ gap }) => gap).map(({ name }) => name);
  const text = formatSummary(query.data, query.dataUpdatedAt, gapSourceNames);
  // The stored summary can be that of the previous shift.
  const isOutdated = query.isFetching && !query.isFetchedAfterMount;
  return (
    <BottomActionBar>
      <ActionButton
        flex={1}
        variant="secondary"
        label="Copy"
        disabled={isOutdated}
        onPress={() => void copyText(text, 'Summary')}
      />
      <ActionButton
        flex={4}
        icon={Send}
        label="Post to a chat"
        disabled={isOutdated}
        onPress={() => navigation.navigate('ShareToConversation', { text, reviewNotice: REVIEW_NOTICE })}
      />
    </BottomActionBar>
  );
}
