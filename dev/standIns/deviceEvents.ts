import type { AppState, AppStateService, LinkService, NetworkService, Unsubscribe } from '../../src/services/types';

function subscribeToWindow(eventName: string, listener: (event: Event) => void): Unsubscribe {
  window.addEventListener(eventName, listener);
  return () => window.removeEventListener(eventName, listener);
}

export const previewNetwork: NetworkService = {
  subscribe(listener) {
    if (!navigator.onLine) listener(false);
    const subscriptions = ['online', 'offline'].map((name) =>
      subscribeToWindow(name, () => listener(navigator.onLine)),
    );
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  },
};

/** Steered by `dispatchEvent(new CustomEvent('preview:appState', { detail: 'background' }))`. */
export const previewAppState: AppStateService = {
  subscribe: (listener) =>
    subscribeToWindow('preview:appState', (event) => listener((event as CustomEvent<AppState>).detail)),
};

/** Steered by `?link=URL` at launch, and by `dispatchEvent(new CustomEvent('preview:link', { detail: URL }))`. */
export const previewLinks: LinkService = {
  subscribe(listener) {
    const initialUrl = new URLSearchParams(location.search).get('link');
    if (initialUrl) {
      history.replaceState(null, '', location.pathname);
      listener(initialUrl);
    }
    return subscribeToWindow('preview:link', (event) => listener((event as CustomEvent<string>).detail));
  },
};
