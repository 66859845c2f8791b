import type { FeatureRoutes } from '../../navigation/types';
import { ListenerEffects } from './ListenerEffects';
import { ListenerEditorScreen } from './screens/ListenerEditorScreen';
import { ListenersScreen } from './screens/ListenersScreen';

declare module '../../navigation/types' {
  interface ScreenParams {
    Listeners: undefined;
    /** Without `listenerId`, the editor creates a listener. */
    ListenerEditor: { listenerId?: string };
  }
}

export const listenersRoutes: FeatureRoutes = {
  screens: [
    { name: 'Listeners', component: ListenersScreen, path: 'listeners' },
    { name: 'ListenerEditor', component: ListenerEditorScreen },
  ],
  SessionEffects: ListenerEffects,
};
