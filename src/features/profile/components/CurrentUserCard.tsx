import Shield from 'lucide-react-native/icons/shield';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Column, Row } from '../../../components/Stack';
import { StatusBadge } from '../../../components/StatusBadge';
import { SurfaceCard } from '../../../components/SurfaceCard';
import { UserAvatar } from '../../../components/UserAvatar';
import { useIsNarrow } from '../../../components/useScaledWidth';
import { spacing } from '../../../theme';
import { useCurrentUser } from '../../auth/hooks/useCurrentUser';
import { ROLE_LABELS } from '../../auth/roles';
import { DisplayNameSheet } from './DisplayNameSheet';

const MAX_TITLE_LENGTH = 24;

export function CurrentUserCard() {
  const { displayName, company, role } = useCurrentUser();
  const [isEditing, setIsEditing] = useState(false);
  const isNarrow = useIsNarrow();
  const roleBadge = (
    <StatusBadge label={ROLE_LABELS[role]} tone="accent" icon={role === 'admin' ? Shield : undefined} />
  );

  return (
    <>
      <SurfaceCard
        accessibilityLabel={`${displayName}, ${ROLE_LABELS[role]} at ${company.name}. Edit name`}
        onPress={() => setIsEditing(true)}
      >
        <Row gap="lg">
          <UserAvatar name={displayName} size={56} tone="accentSolid" />
          <Column fill>
            <AppText variant={displayName.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}>{displayName}</AppText>
            <AppText variant="label" color="textSecondary" numberOfLines={2}>
              {company.name}
            </AppText>
            {isNarrow && <Row style={styles.badgeLine}>{roleBadge}</Row>}
          </Column>
          {!isNarrow && roleBadge}
        </Row>
      </SurfaceCard>
      {isEditing && <DisplayNameSheet onClose={() => setIsEditing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ badgeLine: { marginTop: spacing.xs } });
