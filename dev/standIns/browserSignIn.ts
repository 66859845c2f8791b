import type { BrowserSignInService } from '../../src/services/types';

/** A page cannot receive a redirect to `nocturn://`, so the dev server visits its OIDC provider instead. */
export function createPreviewBrowserSignIn(serverUrl: string): BrowserSignInService {
  return {
    async authorize(authorizationUrl) {
      const response = await fetch(`${serverUrl}/dev/oidc/authorize`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ authorizationUrl }),
      });
      if (!response.ok) throw new Error(`POST /dev/oidc/authorize answered ${response.status}`);
      return ((await response.json()) as { callbackUrl: string }).callbackUrl;
    },
  };
}
