import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { useOutboxEntries } from '../../../api';
import { AppText } from '../../../components/AppText';
import { ConnectionBanner } from '../../../components/ConnectionBanner';
import { StaleDataBanner, type RefreshableQuery } from '../../../components/StaleDataBanner';
import { StatusBanner } from '../../../components/StatusBanner';
import { SurfaceCard } from '../../../components/SurfaceCard';
import { radii, spacing } from '../../../theme';
import { formatCount, formatQuantity } from '../../../utils/formatCount';
import { useFailedActions, type FailedAction } from '../hooks/useIncidentOutbox';
import { MAX_BATCH_SIZE } from '../sendAcknowledgment';
import { useAcknowledgeProgress } from '../store/acknowledgeProgress';
import { FailureListSheet } from './FailureListSheet';

function AcknowledgeProgressCard() {
  const entry = useOutboxEntries('incident.ack').find(({ payload }) => payload.ids.length > MAX_BATCH_SIZE);
  const sentCount = useAcknowledgeProgress(({ entryId, results }) => (entryId === entry?.id ? results.length : 0));
  if (!entry) return null;

  const totalCount = entry.payload.ids.length;
  return (
    <SurfaceCard style={styles.progressCard}>
      <AppText variant="labelStrong" isTabular>
        Acknowledging {formatCount(sentCount)} of {formatCount(totalCount)}
      </AppText>
      <View style={styles.progressBar}>
        <ProgressBar progress={sentCount / totalCount} style={styles.progressBar} />
      </View>
    </SurfaceCard>
  );
}

function FailureBanner({ failures }: { failures: FailedAction[] }) {
  const [isListOpen, setIsListOpen] = useState(false);
  const actionCount = failures.reduce((count, failure) => count + failure.incidentIds.length, 0);
  return (
    <>
      <StatusBanner
        tone="danger"
        icon={CircleAlert}
        title={`${formatQuantity(actionCount, 'action')} didn’t go through`}
        detail="See which, and why"
        onPress={() => setIsListOpen(true)}
      />
      {isListOpen && <FailureListSheet failures={failures} onClose={() => setIsListOpen(false)} />}
    </>
  );
}

/** Says why the data of `query` may be old, and what became of the user's queued actions. */
export function IncidentBanners({ query }: { query: RefreshableQuery }) {
  const failures = useFailedActions();
  return (
    <>
      {query.data === undefined ? <ConnectionBanner /> : <StaleDataBanner query={query} />}
      <AcknowledgeProgressCard />
      {failures.length > 0 && <FailureBanner failures={failures} />}
    </>
  );
}

const styles = StyleSheet.create({
  progressCard: { gap: spacing.md, padding: spacing.lg },
  progressBar: { height: spacing.sm, borderRadius: radii.full },
});
