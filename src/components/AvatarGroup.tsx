import { View } from 'react-native';

import { createStyles, radii, spacing } from '../theme';
import { UserAvatar } from './UserAvatar';

const MAX_AVATAR_COUNT = 3;

/** Overlapping avatars of the first three `names`. */
export function AvatarGroup({ names }: { names: string[] }) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {names.slice(0, MAX_AVATAR_COUNT).map((name, index) => (
        <View key={index} style={[styles.ring, index > 0 && styles.overlapping]}>
          <UserAvatar name={name} size={30} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  group: { flexDirection: 'row' },
  ring: { borderRadius: radii.full, borderWidth: 2, borderColor: colors.surface },
  overlapping: { marginLeft: -spacing.sm },
}));
