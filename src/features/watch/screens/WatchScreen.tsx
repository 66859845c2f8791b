import { StyleSheet } from 'react-native';

import type { Schemas } from '../../../api';
import { ConnectionBanner } from '../../../components/ConnectionBanner';
import { QueryStateView } from '../../../components/QueryStateView';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { SkeletonBlock } from '../../../components/SkeletonBlock';
import { Column } from '../../../components/Stack';
import { StackHeader } from '../../../components/StackHeader';
import { radii } from '../../../theme';
import { PairedWatch } from '../components/PairedWatch';
import { PairingProgress } from '../components/PairingProgress';
import { WatchSetup } from '../components/WatchSetup';
import { useWatchAvailability, useWatchStatus } from '../hooks/useWatchStatus';

export function WatchScreen() {
  const statusQuery = useWatchStatus();

  return (
    <ScreenLayout>
      <StackHeader title="Watch" />
      <ConnectionBanner hasMargins />
      {statusQuery.data ? (
        <WatchContent {...statusQuery.data} />
      ) : (
        <ScreenScrollView>
          <QueryStateView query={statusQuery} subject="your watch" skeleton={<WatchSkeleton />} />
        </ScreenScrollView>
      )}
    </ScreenLayout>
  );
}

function WatchContent({ session, pairing }: Schemas['WatchStatus']) {
  const availability = useWatchAvailability();
  if (session) return <PairedWatch session={session} />;
  return pairing ? <PairingProgress pairing={pairing} /> : <WatchSetup availability={availability} />;
}

function WatchSkeleton() {
  return (
    <Column accessible fill gap="xl" role="progressbar" aria-label="Loading" style={styles.skeleton}>
      <SkeletonBlock width={132} height={132} radius={radii.full} />
      <SkeletonBlock width={220} height={28} />
      <SkeletonBlock width={280} height={16} />
    </Column>
  );
}

const styles = StyleSheet.create({
  skeleton: { alignItems: 'center', justifyContent: 'center' },
});
