import { useWindowDimensions } from 'react-native';

/** Larger axis labels would leave no room for the plot. */
const MAX_CHART_FONT_SCALE = 1.5;

/** Returns the factor for a chart's labels. SVG text does not follow the system text size by itself. */
export function useChartFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_CHART_FONT_SCALE);
}
