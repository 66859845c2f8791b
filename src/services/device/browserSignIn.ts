import * as WebBrowser from 'expo-web-browser';

import type { BrowserSignInService } from '../types';

const REDIRECT_URL = 'nocturn://auth/corporate';

export const deviceBrowserSignIn: BrowserSignInService = {
  async authorize(authorizationUrl) {
    const result = await WebBrowser.openAuthSessionAsync(authorizationUrl, REDIRECT_URL);
    return result.type === 'success' ? result.url : null;
  },
};
