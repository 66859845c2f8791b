import ScrollText from 'lucide-react-native/icons/scroll-text';
import Terminal from 'lucide-react-native/icons/terminal';

import { useApi, type Schemas } from '../../../api';
import { AppText } from '../../../components/AppText';
import { EmptyStateView } from '../../../components/EmptyStateView';
import { IconTile } from '../../../components/IconTile';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { Column, Row } from '../../../components/Stack';
import { StackHeader } from '../../../components/StackHeader';
import { SurfaceCard } from '../../../components/SurfaceCard';
import { UserAvatar } from '../../../components/UserAvatar';
import { formatDateTime } from '../../../utils/formatTime';
import { PagedCardList } from '../components/PagedCardList';

function AuditEntryCard({ entry: { actorName, summary, at } }: { entry: Schemas['AuditEntry'] }) {
  return (
    <SurfaceCard>
      <Row gap="lg">
        {actorName === null ? <IconTile icon={Terminal} tone="neutral" isRound /> : <UserAvatar name={actorName} />}
        <Column fill gap="xxs">
          <AppText>{summary}</AppText>
          <AppText variant="label" color="textSecondary">
            {actorName ?? 'Server command'} · {formatDateTime(at)}
          </AppText>
        </Column>
      </Row>
    </SurfaceCard>
  );
}

export function AuditLogScreen() {
  const query = useApi().useInfiniteQuery(
    'get',
    '/audit-log',
    {},
    { initialPageParam: '', getNextPageParam: (page) => page.nextCursor, refetchOnMount: 'always' },
  );

  return (
    <ScreenLayout>
      <StackHeader title="Audit log" />
      <PagedCardList
        query={query}
        subject="the audit log"
        onRefresh={query.refetch}
        renderCard={(entry) => <AuditEntryCard entry={entry} />}
        emptyState={
          <EmptyStateView
            icon={ScrollText}
            title="Nothing recorded yet"
            message="Admin and security actions appear here."
          />
        }
      />
    </ScreenLayout>
  );
}
