import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import Mic from 'lucide-react-native/icons/mic';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { ConnectionBanner } from '../../../components/ConnectionBanner';
import { EmptyStateView } from '../../../components/EmptyStateView';
import { NextPageStatus } from '../../../components/NextPageStatus';
import { QueryStateView } from '../../../components/QueryStateView';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { SkeletonBlock } from '../../../components/SkeletonBlock';
import { Row } from '../../../components/Stack';
import { StackHeader } from '../../../components/StackHeader';
import { SurfaceCard } from '../../../components/SurfaceCard';
import { useContentPadding } from '../../../components/useContentPadding';
import type { ScreenProps } from '../../../navigation/types';
import { radii, spacing } from '../../../theme';
import { formatDateTime } from '../../../utils/formatTime';
import { loadNextPage } from '../../../utils/pages';
import { ConversationLoader } from '../components/ConversationLoader';
import { DocumentAttachment } from '../components/DocumentAttachment';
import { SURFACE_PALETTE } from '../components/palette';
import { PhotoAttachment } from '../components/PhotoAttachment';
import { VoiceNotePlayer } from '../components/VoiceNotePlayer';
import { useMessagesOfKind } from '../hooks/useMessagesOfKind';
import type { Message } from '../types';

const PHOTO_COLUMN_COUNT = 3;
const SKELETON_PHOTO_COUNT = 9;
const SKELETON_PHOTO_HEIGHT = 112;

const TABS = [
  { value: 'photo', label: 'Photos', icon: Images },
  { value: 'document', label: 'Files', icon: FileText },
  { value: 'voice', label: 'Voice notes', icon: Mic },
] as const;

type MediaTab = (typeof TABS)[number];

export function ConversationMediaScreen({ route }: ScreenProps<'ConversationMedia'>) {
  const [tab, setTab] = useState<MediaTab>(TABS[0]);
  const options = TABS.map((option) => ({ value: option, label: option.label }));
  return (
    <ConversationLoader conversationId={route.params.conversationId} title="Media & files">
      {({ id, title }) => (
        <>
          <StackHeader title="Media & files" subtitle={title} />
          <ConnectionBanner hasMargins />
          <View style={styles.tabs}>
            <SegmentedControl label="Kind of file" variant="tabs" options={options} value={tab} onChange={setTab} />
          </View>
          <MediaList key={tab.value} conversationId={id} tab={tab} />
        </>
      )}
    </ConversationLoader>
  );
}

function MediaList({ conversationId, tab }: { conversationId: string; tab: MediaTab }) {
  const query = useMessagesOfKind(conversationId, tab.value);
  const padding = useContentPadding();
  const subject = tab.label.toLowerCase();
  const isGrid = tab.value === 'photo';

  return (
    <FlatList
      data={query.data}
      numColumns={isGrid ? PHOTO_COLUMN_COUNT : 1}
      contentContainerStyle={[padding, styles.content]}
      onEndReached={() => loadNextPage(query)}
      ListFooterComponent={<NextPageStatus query={query} />}
      renderItem={({ item }) =>
        isGrid ? (
          <View style={styles.cell}>
            <PhotoAttachment message={item} style={styles.photo} />
          </View>
        ) : (
          <FileCard message={item} />
        )
      }
      ListEmptyComponent={
        <QueryStateView query={query} subject={subject} skeleton={isGrid ? <PhotoGridSkeleton /> : undefined}>
          {() => (
            <EmptyStateView
              icon={tab.icon}
              title={`No ${subject} yet`}
              message={`${tab.label} sent in this conversation appear here.`}
            />
          )}
        </QueryStateView>
      }
    />
  );
}

function PhotoGridSkeleton() {
  return (
    <Row accessible wrap role="progressbar" aria-label="Loading" style={styles.grid}>
      {Array.from({ length: SKELETON_PHOTO_COUNT }, (_, index) => (
        <View key={index} style={styles.cell}>
          <SkeletonBlock height={SKELETON_PHOTO_HEIGHT} radius={radii.button} />
        </View>
      ))}
    </Row>
  );
}

function FileCard({ message }: { message: Message }) {
  return (
    <SurfaceCard style={styles.card}>
      {message.kind === 'voice' ? (
        <VoiceNotePlayer note={message} palette={SURFACE_PALETTE} />
      ) : (
        <DocumentAttachment message={message} palette={SURFACE_PALETTE} />
      )}
      <AppText variant="caption" color="textSecondary" numberOfLines={1}>
        {message.senderName} · {formatDateTime(message.sentAt)}
      </AppText>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.xl, paddingTop: spacing.xs, paddingBottom: spacing.md },
  content: { flexGrow: 1 },
  grid: { gap: 0 },
  cell: { width: `${100 / PHOTO_COLUMN_COUNT}%`, padding: spacing.xxs },
  photo: { aspectRatio: 1 },
  card: { gap: spacing.md, marginBottom: spacing.md, padding: spacing.lg },
});
