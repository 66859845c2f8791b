import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 330;

/** Returns the window width divided by the system text scale: 360 pt at 120% holds as much text as 300 pt. */
export function useScaledWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}

/** Returns whether a row is too narrow for its text and a badge side by side, as on a small phone with large text. */
export function useIsNarrow(): boolean {
  return useScaledWidth() < MIN_REGULAR_WIDTH;
}

/** Returns the `numberOfLines` of a name in a row. */
export function useNameLineCount(): number {
  return useIsNarrow() ? 3 : 2;
}
