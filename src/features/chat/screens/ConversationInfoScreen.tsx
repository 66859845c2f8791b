import { useNavigation } from '@react-navigation/native';
import BellOff from 'lucide-react-native/icons/bell-off';
import Images from 'lucide-react-native/icons/images';
import Pencil from 'lucide-react-native/icons/pencil';
import Siren from 'lucide-react-native/icons/siren';
import { useState } from 'react';

import { AppText } from '../../../components/AppText';
import { ConnectionBanner } from '../../../components/ConnectionBanner';
import { getTitleVariant } from '../../../components/getTitleVariant';
import { HeaderIconButton } from '../../../components/HeaderIconButton';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { Column, Row } from '../../../components/Stack';
import { StackHeader } from '../../../components/StackHeader';
import { SurfaceCard } from '../../../components/SurfaceCard';
import { ToggleSwitch } from '../../../components/ToggleSwitch';
import type { ScreenProps } from '../../../navigation/types';
import { ConversationLoader } from '../components/ConversationLoader';
import { ConversationAvatar } from '../components/list/ConversationAvatar';
import { LeaveButton } from '../components/members/LeaveButton';
import { MemberSection } from '../components/members/MemberSection';
import { RenameSheet } from '../components/members/RenameSheet';
import { useUpdateConversation } from '../hooks/useConversationActions';
import { describeConversation } from '../model/descriptions';
import type { Conversation } from '../types';

const AVATAR_SIZE = 56;

export function ConversationInfoScreen({ route }: ScreenProps<'ConversationInfo'>) {
  return (
    <ConversationLoader conversationId={route.params.conversationId} title="Info">
      {(conversation) => <ConversationInfo conversation={conversation} />}
    </ConversationLoader>
  );
}

function ConversationInfo({ conversation }: { conversation: Conversation }) {
  const { id, title, muted, incidentId } = conversation;
  const navigation = useNavigation();
  const update = useUpdateConversation(id);
  const [isRenaming, setIsRenaming] = useState(false);
  const isDirect = conversation.type === 'direct';

  return (
    <>
      <StackHeader
        title="Info"
        actions={!isDirect && <HeaderIconButton icon={Pencil} label="Rename" onPress={() => setIsRenaming(true)} />}
      />
      <ConnectionBanner hasMargins />
      <ScreenScrollView>
        <SurfaceCard>
          <Row gap="lg">
            <ConversationAvatar conversation={conversation} size={AVATAR_SIZE} />
            <Column gap="xxs" fill>
              <AppText variant={getTitleVariant(title)}>{title}</AppText>
              <AppText variant="label" color="textSecondary">
                {describeConversation(conversation)}
              </AppText>
            </Column>
          </Row>
        </SurfaceCard>
        <ListCard>
          {incidentId && (
            <ListRow
              icon={Siren}
              tone="danger"
              title="Incident"
              onPress={() => navigation.navigate('IncidentDetail', { incidentId })}
            />
          )}
          <ListRow
            icon={Images}
            tone="teal"
            title="Media & files"
            onPress={() => navigation.navigate('ConversationMedia', { conversationId: id })}
          />
          <ListRow
            icon={BellOff}
            tone="violet"
            title="Mute"
            subtitle="Except mentions and call-outs"
            trailing={
              <ToggleSwitch
                label="Mute"
                value={update.isPending ? (update.variables.muted ?? muted) : muted}
                onChange={(isMuted) => update.mutate({ muted: isMuted })}
              />
            }
          />
        </ListCard>
        <MemberSection conversation={conversation} />
        {!isDirect && <LeaveButton conversation={conversation} />}
      </ScreenScrollView>
      {isRenaming && <RenameSheet conversation={conversation} onClose={() => setIsRenaming(false)} />}
    </>
  );
}
