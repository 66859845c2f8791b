import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import type { Schemas } from '../../../api';
import { AppText } from '../../../components/AppText';
import { Column, Row } from '../../../components/Stack';
import { StatusBadge } from '../../../components/StatusBadge';
import { SurfaceCard } from '../../../components/SurfaceCard';
import { UserAvatar } from '../../../components/UserAvatar';
import { useNameLineCount } from '../../../components/useScaledWidth';
import { spacing } from '../../../theme';
import { ROLE_LABELS } from '../../auth/roles';

const ROLE_TONES = { operator: 'neutral', lead: 'teal', admin: 'accent' } as const;

export function MemberCard({ member: { id, displayName, email, role } }: { member: Schemas['Member'] }) {
  const navigation = useNavigation();
  const lineCount = useNameLineCount();
  return (
    <SurfaceCard style={styles.card} onPress={() => navigation.navigate('Member', { memberId: id })}>
      <Row gap="lg">
        <UserAvatar name={displayName} />
        <Column fill>
          <Row>
            <Column fill>
              <AppText variant="bodyStrong" numberOfLines={lineCount}>
                {displayName}
              </AppText>
            </Column>
            <StatusBadge label={ROLE_LABELS[role]} tone={ROLE_TONES[role]} />
          </Row>
          <AppText variant="label" color="textSecondary" numberOfLines={1} ellipsizeMode="middle">
            {email}
          </AppText>
        </Column>
      </Row>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.lg } });
