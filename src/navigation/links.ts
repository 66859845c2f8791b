import { createContext, useEffect, useState } from 'react';

import type { Services } from '../services/types';
import { useRequiredContext } from '../utils/useRequiredContext';
import { isLinkRedeemed } from './redeemedLink';

// Android also reports the corporate sign-in callback as a link. It must not replace a link that waits for sign-in.
const SIGN_IN_CALLBACK_PREFIX = 'nocturn://auth/';

export interface PendingLink {
  /** The newest link that no navigator has opened yet. */
  url: string | null;
  setUrl: (url: string | null) => void;
}

export const PendingLinkContext = createContext<PendingLink | null>(null);

export function usePendingLinkState({ links, storage }: Services): PendingLink {
  const [url, setUrl] = useState<string | null>(null);
  useEffect(() => {
    async function receiveLink(newUrl: string) {
      if (newUrl.startsWith(SIGN_IN_CALLBACK_PREFIX) || (await isLinkRedeemed(storage, newUrl))) return;
      setUrl(newUrl);
    }
    return links.subscribe((newUrl) => void receiveLink(newUrl));
  }, [links, storage]);
  return { url, setUrl };
}

export function usePendingLink(): PendingLink {
  return useRequiredContext(PendingLinkContext, 'PendingLinkContext');
}

/** Returns a function that opens a `nocturn://` URL as soon as the user is signed in and the app is unlocked. */
export function useOpenLink(): (url: string) => void {
  return usePendingLink().setUrl;
}
