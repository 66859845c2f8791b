import MessageCircle from 'lucide-react-native/icons/message-circle';

import type { FeatureRoutes } from '../../navigation/types';
import { ChatEffects } from './ChatEffects';
import { useUnreadCount } from './hooks/useConversations';
import { ChatsScreen } from './screens/ChatsScreen';
import { ConversationInfoScreen } from './screens/ConversationInfoScreen';
import { ConversationMediaScreen } from './screens/ConversationMediaScreen';
import { ConversationScreen } from './screens/ConversationScreen';
import { PhotoViewerScreen } from './screens/PhotoViewerScreen';
import { ShareToConversationScreen } from './screens/ShareToConversationScreen';
import type { SharedContent, ThreadMessage } from './types';

declare module '../../navigation/types' {
  interface ScreenParams {
    Conversation: { conversationId: string };
    ConversationInfo: { conversationId: string };
    ConversationMedia: { conversationId: string };
    PhotoViewer: { message: ThreadMessage };
    ShareToConversation: SharedContent;
  }
  interface TabParams {
    Chats: undefined;
  }
}

export const chatRoutes: FeatureRoutes = {
  screens: [
    { name: 'Conversation', component: ConversationScreen, path: 'conversations/:conversationId' },
    { name: 'ConversationInfo', component: ConversationInfoScreen },
    { name: 'ConversationMedia', component: ConversationMediaScreen },
    { name: 'PhotoViewer', component: PhotoViewerScreen },
    { name: 'ShareToConversation', component: ShareToConversationScreen },
  ],
  tab: { name: 'Chats', component: ChatsScreen, icon: MessageCircle, path: 'chats', useBadgeCount: useUnreadCount },
  SessionEffects: ChatEffects,
  eraseLocalData: ({ media }) => Promise.resolve(media.eraseFiles()),
};
