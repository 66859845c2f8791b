import { useWindowDimensions } from 'react-native';

/** Returns the window width divided by the system text scale: 360 pt at 120% holds as much text as 300 pt. */
export function useScaledWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}
