import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { Portal } from 'react-native-paper';

import { useConfirmStore } from '../components/confirm';
import { OverlayHost } from '../components/OverlayHost';
import { useAppTheme } from '../theme';
import { getLinkAction } from './linkActions';
import { usePendingLink } from './links';
import type { FeatureRoutes } from './types';

interface NavigationRootProps {
  features: FeatureRoutes[];
  canOpenLinks: boolean;
}

/** Hosts a navigator with its sheets, dialogs and toasts. A link that `features` cannot open stays pending. */
export function NavigationRoot({ features, canOpenLinks, children }: PropsWithChildren<NavigationRootProps>) {
  const theme = useAppTheme();
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const { url, setUrl } = usePendingLink();

  useEffect(() => {
    const action = isReady && canOpenLinks && url !== null && getLinkAction(url, features);
    if (!action) return;
    navigationRef.dispatch(action);
    setUrl(null);
  }, [isReady, canOpenLinks, url, setUrl, features, navigationRef]);

  // An open question must not outlive the session that asked it.
  useEffect(() => () => useConfirmStore.getState().request?.answer(false), []);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme.navigation}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <Portal.Host>
        {/* Sheets use the inner host, so that toasts and dialogs appear above them. */}
        <Portal.Host>{children}</Portal.Host>
        <OverlayHost />
      </Portal.Host>
    </NavigationContainer>
  );
}
