import Share from 'lucide-react-native/icons/share';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../../components/AppText';
import { HeaderIconButton } from '../../../components/HeaderIconButton';
import { QueryStateView } from '../../../components/QueryStateView';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { Column } from '../../../components/Stack';
import { StackHeader } from '../../../components/StackHeader';
import type { ScreenProps } from '../../../navigation/types';
import { spacing } from '../../../theme';
import { formatDateTime } from '../../../utils/formatTime';
import { ZoomableImage } from '../components/ZoomableImage';
import { useFileUri, useOpenFile } from '../hooks/useAttachmentFile';

export function PhotoViewerScreen({ route }: ScreenProps<'PhotoViewer'>) {
  const { message } = route.params;
  const insets = useSafeAreaInsets();
  const query = useFileUri(message);
  const sharing = useOpenFile(message);

  return (
    <ScreenLayout>
      <StackHeader
        title={message.senderName || 'You'}
        subtitle={formatDateTime(message.sentAt)}
        leadingButton="close"
        actions={
          <HeaderIconButton
            icon={Share}
            label="Share or save"
            disabled={!query.data}
            onPress={() => sharing.mutate()}
          />
        }
      />
      <Column fill style={{ paddingBottom: insets.bottom }}>
        <QueryStateView query={query} subject="the photo" skeleton={<ActivityIndicator style={styles.spinner} />}>
          {(uri) => <ZoomableImage uri={uri} label="Full-screen photo" />}
        </QueryStateView>
        {message.body !== '' && (
          <AppText numberOfLines={4} isCentered style={styles.caption}>
            {message.body}
          </AppText>
        )}
      </Column>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  spinner: { flex: 1 },
  caption: { padding: spacing.xl },
});
