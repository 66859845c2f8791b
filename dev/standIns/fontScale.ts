import { Dimensions } from 'react-native';

/**
 * Makes `useWindowDimensions` report the `fontScale` in the detail of a `preview:fontScale` event.
 * The browser always reports 1. Call it before the first render, so that its listener precedes the app's.
 */
export function listenForFontScale(): void {
  let fontScale = 1;
  Dimensions.addEventListener('change', ({ window }) => Object.assign(window, { fontScale }));
  addEventListener('preview:fontScale', (event) => {
    fontScale = (event as CustomEvent<number>).detail;
    visualViewport?.dispatchEvent(new Event('resize'));
  });
}
