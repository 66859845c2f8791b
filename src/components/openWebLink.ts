import { Linking } from 'react-native';

import { showToast } from './toast';

/** Opens `url` outside the app, and shows a toast when no app can. */
export function openWebLink(url: string): void {
  Linking.openURL(url).catch(() => showToast('Couldn’t open the link', { kind: 'error' }));
}
