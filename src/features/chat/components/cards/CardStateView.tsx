import type { LucideIcon } from 'lucide-react-native';
import CircleOff from 'lucide-react-native/icons/circle-off';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ApiError } from '../../../../api';
import { AppText } from '../../../../components/AppText';
import { IconTile } from '../../../../components/IconTile';
import { SkeletonBlock } from '../../../../components/SkeletonBlock';
import { Column, Row } from '../../../../components/Stack';
import { TextLink } from '../../../../components/TextLink';
import { radii, sizes } from '../../../../theme';
import { useHasPermission } from '../../../auth/hooks/useCurrentUser';

interface CardNoticeProps {
  icon: LucideIcon;
  text: string;
  action?: ReactNode;
}

function CardNotice({ icon, text, action }: CardNoticeProps) {
  return (
    <Row gap="lg">
      <IconTile icon={icon} tone="neutral" />
      <AppText color="textSecondary" style={styles.text}>
        {text}
      </AppText>
      {action}
    </Row>
  );
}

/** Renders `children`, and so fetches the target, only if the viewer may see its source. */
export function CardAccessGuard({ sourceId, children }: { sourceId: string; children: ReactNode }) {
  return useHasPermission('view', sourceId) ? children : <CardNotice icon={LockKeyhole} text="You don’t have access" />;
}

interface CardStateViewProps<Data> {
  query: { data: Data | undefined; error: unknown; isPaused: boolean; refetch: () => Promise<unknown> };
  children: (data: Data) => ReactNode;
}

/** A deleted target replaces the cached data; any other failure does not. */
export function CardStateView<Data>({ query, children }: CardStateViewProps<Data>) {
  if (query.error instanceof ApiError && query.error.status === 404) {
    return <CardNotice icon={CircleOff} text="No longer available" />;
  }
  if (query.data !== undefined) return children(query.data);
  if (query.isPaused) return <CardNotice icon={CloudOff} text="Loads when you’re back online" />;
  if (query.error) {
    const retryLink = <TextLink label="Retry" onPress={() => void query.refetch()} />;
    return <CardNotice icon={CloudOff} text="Couldn’t load this card" action={retryLink} />;
  }
  return (
    <Row accessible role="progressbar" aria-label="Loading card" gap="lg">
      <SkeletonBlock width={sizes.tile} height={sizes.tile} radius={radii.tile} />
      <Column gap="md" fill>
        <SkeletonBlock width="85%" />
        <SkeletonBlock width="55%" />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
