import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { ModalSheet } from '../../../components/ModalSheet';
import { UserAvatar } from '../../../components/UserAvatar';
import type { HostFollow } from '../hooks/useHostFollow';

interface FollowersSheetProps {
  hostName: string;
  follow: HostFollow;
  onClose: () => void;
}

export function FollowersSheet({ hostName, follow, onClose }: FollowersSheetProps) {
  const { followers = [], isFollowing } = follow;
  return (
    <ModalSheet
      title="Followers"
      onClose={onClose}
      footer={
        <ActionButton
          flex={1}
          variant={isFollowing ? 'secondary' : 'primary'}
          label={isFollowing ? 'Unfollow' : 'Follow this host'}
          isBusy={follow.isSaving}
          onPress={follow.toggleFollow}
        />
      }
    >
      <AppText variant="label" color="textSecondary">
        Followers are added to the war room of any incident on {hostName}. To be alerted as well, set up a listener.
      </AppText>
      {followers.length > 0 && (
        <ListCard>
          {followers.map(({ userId, displayName }, index) => (
            <ListRow
              key={userId}
              leading={<UserAvatar name={displayName} />}
              title={displayName}
              value={isFollowing && index === 0 ? 'You' : undefined}
            />
          ))}
        </ListCard>
      )}
    </ModalSheet>
  );
}
