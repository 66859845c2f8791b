import { useNavigation } from '@react-navigation/native';
import BellOff from 'lucide-react-native/icons/bell-off';
import Clock from 'lucide-react-native/icons/clock';
import { StyleSheet } from 'react-native';

import type { Schemas } from '../../../api';
import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { ConnectionBanner } from '../../../components/ConnectionBanner';
import { EmptyStateView } from '../../../components/EmptyStateView';
import { ListCard } from '../../../components/ListCard';
import { QueryStateView } from '../../../components/QueryStateView';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { SectionHeader } from '../../../components/SectionHeader';
import { Column, Row } from '../../../components/Stack';
import { StackHeader } from '../../../components/StackHeader';
import { StatusBadge } from '../../../components/StatusBadge';
import { StatusBanner } from '../../../components/StatusBanner';
import { UserAvatar } from '../../../components/UserAvatar';
import type { ScreenProps } from '../../../navigation/types';
import { spacing } from '../../../theme';
import {
  describeDelivery,
  describeNotAlerted,
  describePushFailure,
  formatNextFollowUp,
  formatNotifiedCount,
  getDeliveryResult,
} from '../deliveryText';
import { useDeliveryLog } from '../hooks/useDeliveryLog';

function DeliveryRow({ delivery }: { delivery: Schemas['Delivery'] }) {
  const pushFailure = describePushFailure(delivery);
  return (
    <Row accessible gap="lg" style={styles.row}>
      <UserAvatar name={delivery.userName} />
      <Column fill>
        <Row>
          <AppText variant="bodyStrong" numberOfLines={1} style={styles.name}>
            {delivery.userName}
          </AppText>
          <StatusBadge {...getDeliveryResult(delivery)} />
        </Row>
        <AppText variant="label" color="textSecondary">
          {describeDelivery(delivery)}
        </AppText>
        {pushFailure && (
          <AppText variant="label" tone="warning">
            {pushFailure}
          </AppText>
        )}
      </Column>
    </Row>
  );
}

function LogSections({ log }: { log: Schemas['DeliveryLog'] }) {
  const navigation = useNavigation();
  const { items, notAlertedReason, nextFollowUpAt } = log;
  return (
    <>
      {notAlertedReason && (
        <StatusBanner
          tone="warning"
          icon={BellOff}
          title="You weren’t alerted"
          detail={describeNotAlerted(notAlertedReason)}
          onPress={() =>
            notAlertedReason.cause === 'muted' ? navigation.navigate('Mutes') : navigation.navigate('Listeners')
          }
        />
      )}
      {nextFollowUpAt && (
        <StatusBanner
          tone="accent"
          icon={Clock}
          title={formatNextFollowUp(nextFollowUpAt)}
          detail="An acknowledgment stops it"
        />
      )}
      {items.length === 0 ? (
        <EmptyStateView
          icon={BellOff}
          tone="neutral"
          title="Nobody was alerted"
          message="No listener rang for this incident."
        />
      ) : (
        <>
          <SectionHeader title={formatNotifiedCount(log.notifiedUserCount)} />
          <ListCard>
            {items.map((delivery) => (
              <DeliveryRow key={delivery.id} delivery={delivery} />
            ))}
          </ListCard>
        </>
      )}
    </>
  );
}

export function DeliveryLogScreen({ route }: ScreenProps<'DeliveryLog'>) {
  const query = useDeliveryLog(route.params.incidentId);
  return (
    <ScreenLayout>
      <StackHeader title="Delivery log" />
      <ConnectionBanner hasMargins />
      <ScreenScrollView onRefresh={query.refetch}>
        <QueryStateView query={query} subject="the delivery log">
          {(log) => <LogSections log={log} />}
        </QueryStateView>
        {query.hasNextPage && (
          <ActionButton
            isCompact
            variant="tinted"
            label="Show more"
            isBusy={query.isFetchingNextPage}
            onPress={() => void query.fetchNextPage()}
          />
        )}
      </ScreenScrollView>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingHorizontal: spacing.xl, paddingVertical: spacing.lg },
  name: { flex: 1 },
});
