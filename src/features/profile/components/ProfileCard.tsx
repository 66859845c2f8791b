import Shield from 'lucide-react-native/icons/shield';
import { useState } from 'react';

import { AppText } from '../../../components/AppText';
import { Column, Row } from '../../../components/Stack';
import { StatusBadge } from '../../../components/StatusBadge';
import { SurfaceCard } from '../../../components/SurfaceCard';
import { UserAvatar } from '../../../components/UserAvatar';
import { useCurrentUser } from '../../auth/hooks/useCurrentUser';
import { ROLE_LABELS } from '../../auth/roles';
import { DisplayNameSheet } from './DisplayNameSheet';

export function ProfileCard() {
  const { displayName, company, role } = useCurrentUser();
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <SurfaceCard
        accessibilityLabel={`${displayName}, ${ROLE_LABELS[role]} at ${company.name}. Edit name`}
        onPress={() => setIsEditing(true)}
      >
        <Row gap="lg">
          <UserAvatar name={displayName} size={56} tone="accentSolid" />
          <Column fill>
            <AppText variant="title" numberOfLines={2}>
              {displayName}
            </AppText>
            <AppText variant="label" color="textSecondary" numberOfLines={2}>
              {company.name}
            </AppText>
          </Column>
          <StatusBadge label={ROLE_LABELS[role]} tone="accent" icon={role === 'admin' ? Shield : undefined} />
        </Row>
      </SurfaceCard>
      {isEditing && <DisplayNameSheet onClose={() => setIsEditing(false)} />}
    </>
  );
}
