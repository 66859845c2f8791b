import { useMutation } from '@tanstack/react-query';
import Lock from 'lucide-react-native/icons/lock';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Scissors from 'lucide-react-native/icons/scissors';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';

import type { Schemas } from '../../../api';
import { ActionButton } from '../../../components/ActionButton';
import { BottomActionBar } from '../../../components/BottomActionBar';
import { copyText } from '../../../components/copyText';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { QueryStateView } from '../../../components/QueryStateView';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { StackHeader } from '../../../components/StackHeader';
import { StaleDataBanner } from '../../../components/StaleDataBanner';
import { StatusBanner } from '../../../components/StatusBanner';
import { showErrorToast } from '../../../components/toast';
import { ToggleSwitch } from '../../../components/ToggleSwitch';
import type { ScreenProps } from '../../../navigation/types';
import { useServices } from '../../../services/ServicesContext';
import { CardList } from '../../explore/components/CardList';
import { TimelineEntryRow } from '../components/TimelineEntryRow';
import { useIncidentTimeline } from '../hooks/useHandover';

function ExportBar({ timeline, disabled }: { timeline: Schemas['Timeline']; disabled: boolean }) {
  const { fileSharing } = useServices();
  const sharing = useMutation({
    mutationFn: () =>
      fileSharing.shareFile({ name: `Timeline ${timeline.title}`, type: 'markdown', content: timeline.markdown }),
    onError: (error) => showErrorToast('Couldn’t share the timeline', error),
  });

  return (
    <BottomActionBar>
      <ActionButton
        flex={1}
        variant="secondary"
        label="Copy"
        disabled={disabled}
        onPress={() => void copyText(timeline.markdown, 'Timeline')}
      />
      <ActionButton
        flex={4}
        icon={Share}
        label="Share as Markdown"
        disabled={disabled || sharing.isPending}
        onPress={() => sharing.mutate()}
      />
    </BottomActionBar>
  );
}

export function IncidentTimelineScreen({ route }: ScreenProps<'IncidentTimeline'>) {
  // A link can replace the params of this screen; the key drops the previous incident's timeline.
  return <IncidentTimeline key={route.params.incidentId} incidentId={route.params.incidentId} />;
}

function IncidentTimeline({ incidentId }: { incidentId: string }) {
  const [includesWarRoom, setIncludesWarRoom] = useState(true);
  const query = useIncidentTimeline(incidentId, includesWarRoom);
  const timeline = query.data;

  if (!timeline) {
    return (
      <ScreenLayout>
        <StackHeader title="Timeline" />
        <ScreenScrollView>
          <QueryStateView query={query} subject="the timeline" />
        </ScreenScrollView>
      </ScreenLayout>
    );
  }

  const header = (
    <>
      <StaleDataBanner query={query} />
      {timeline.warRoomAccess === 'member' && (
        <ListCard>
          <ListRow
            icon={MessagesSquare}
            tone="violet"
            title="War room messages"
            subtitle="Anyone who gets the export can read them"
            trailing={<ToggleSwitch label="War room messages" value={includesWarRoom} onChange={setIncludesWarRoom} />}
          />
        </ListCard>
      )}
      {timeline.warRoomAccess === 'not_member' && (
        <StatusBanner
          tone="neutral"
          icon={Lock}
          title="War room messages are left out"
          detail="Only members of the war room can export them."
        />
      )}
      {timeline.isTruncated && (
        <StatusBanner tone="warning" icon={Scissors} title="This timeline is too long to export in full" />
      )}
    </>
  );

  return (
    <ScreenLayout>
      <StackHeader title="Timeline" subtitle={timeline.title} />
      <CardList
        rows={timeline.entries}
        getKey={(_, index) => String(index)}
        renderRow={(entry) => <TimelineEntryRow entry={entry} />}
        header={header}
        onRefresh={query.refetch}
      />
      {/* Until the new export arrives, the old one still holds the messages that were just switched off. */}
      <ExportBar timeline={timeline} disabled={query.isPlaceholderData} />
    </ScreenLayout>
  );
}
