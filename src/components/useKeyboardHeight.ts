import { useKeyboardState } from 'react-native-keyboard-controller';

/** Returns the height that the keyboard covers, including the bottom safe area, or 0 while it is hidden. */
export function useKeyboardHeight(): number {
  return useKeyboardState((state) => (state.isVisible ? state.height : 0));
}
