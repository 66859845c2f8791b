import type { FeatureRoutes } from '../../navigation/types';

declare module '../../navigation/types' {
  interface ScreenParams {
    Conversation: { conversationId: string };
  }
  interface TabParams {
    Chats: undefined;
  }
}

export const chatRoutes: FeatureRoutes = {
  screens: [],
};
