import Megaphone from 'lucide-react-native/icons/megaphone';
import { ScrollView, StyleSheet } from 'react-native';

import { IconTile } from '../../../../components/IconTile';
import { ListRow } from '../../../../components/ListRow';
import { UserAvatar } from '../../../../components/UserAvatar';
import { spacing } from '../../../../theme';
import { foldText } from '../../../../utils/textSearch';
import { useCurrentUser } from '../../../auth/hooks/useCurrentUser';
import { getHandle, matchesMentionQuery, TEAM_HANDLE } from '../../model/mentions';
import type { ConversationMember } from '../../types';

const MAX_HEIGHT = 190;
const AVATAR_SIZE = 32;

interface MentionSuggestionsProps {
  members: ConversationMember[];
  query: string;
  canCallTeam: boolean;
  onSelect: (handle: string) => void;
}

export function MentionSuggestions({ members, query, canCallTeam, onSelect }: MentionSuggestionsProps) {
  const userId = useCurrentUser().id;
  const matches = members.filter(
    (member) => member.userId !== userId && matchesMentionQuery(member.displayName, query),
  );
  const hasTeam = canCallTeam ? matchesMentionQuery(TEAM_HANDLE, query) : foldText(query) === TEAM_HANDLE;
  if (matches.length === 0 && !hasTeam) return null;

  return (
    <ScrollView aria-label="Mention suggestions" keyboardShouldPersistTaps="always" style={styles.list}>
      {hasTeam && (
        <ListRow
          leading={<IconTile icon={Megaphone} tone={canCallTeam ? 'warning' : 'neutral'} size={AVATAR_SIZE} isRound />}
          title={`@${TEAM_HANDLE}`}
          subtitle={
            canCallTeam
              ? 'Alerts everyone here and asks them to confirm'
              : 'You can’t call out the team. Mention people instead.'
          }
          hasChevron={false}
          onPress={canCallTeam ? () => onSelect(TEAM_HANDLE) : undefined}
        />
      )}
      {matches.map((member) => (
        <ListRow
          key={member.userId}
          leading={<UserAvatar name={member.displayName} size={AVATAR_SIZE} />}
          title={member.displayName}
          hasChevron={false}
          onPress={() => onSelect(getHandle(member, members))}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { maxHeight: MAX_HEIGHT, flexGrow: 0, marginHorizontal: -spacing.lg },
});
