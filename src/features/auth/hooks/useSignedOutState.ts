import { useSessionState } from '../../../api/contexts';
import type { SignOutNotice } from '../../../api/SessionManager';

/** Returns the last used or default server, and the reason for a forced sign-out. */
export function useSignedOutState(): { serverUrl: string; notice?: SignOutNotice } {
  const state = useSessionState();
  return state.status === 'signedOut' ? state : { serverUrl: '' };
}
