import { scaleBand, scaleLinear } from 'd3-scale';
import Svg, { G, Line, Rect, Text } from 'react-native-svg';

import type { Schemas } from '../../../api';
import { useChartFontScale } from '../../../components/useChartFontScale';
import { typography, useAppTheme } from '../../../theme';
import { formatCount } from '../../../utils/formatCount';
import { formatClockTime } from '../../../utils/formatTime';

export const CHART_HEIGHT = 100;
const PLOT_TOP = 8;
const TIME_AXIS_HEIGHT = 20;
const DIGIT_WIDTH = 7;
const MIN_BAR_HEIGHT = 3;
const SEGMENT_GAP = 1.5;
const LABEL_INTERVAL_HOURS = 6;
const TIME_LABEL_HALF_WIDTH = 16;

/** Draws the incidents opened in each hour, with the High and Disaster part on top. */
export function ActivityBarChart({ activity, width }: { activity: Schemas['HourlyActivity'][]; width: number }) {
  const { colors } = useAppTheme();
  const fontScale = useChartFontScale();
  const plotBottom = CHART_HEIGHT - TIME_AXIS_HEIGHT * fontScale;
  // An even maximum keeps the middle tick an integer.
  const maxCount = Math.ceil(Math.max(2, ...activity.map((hour) => hour.openedCount)) / 2) * 2;
  const plotWidth = width - (formatCount(maxCount).length + 1) * DIGIT_WIDTH * fontScale;
  const getY = scaleLinear([0, maxCount], [plotBottom, PLOT_TOP]);
  const getX = scaleBand(
    activity.map((hour) => hour.startsAt),
    [0, plotWidth],
  ).paddingInner(0.25);
  const getHeight = (count: number) => (count === 0 ? 0 : Math.max(MIN_BAR_HEIGHT, plotBottom - getY(count)));
  const labelProps = {
    fill: colors.textSecondary,
    fontFamily: typography.caption.fontFamily,
    fontSize: typography.badge.fontSize * fontScale,
  };

  return (
    <Svg width={width} height={CHART_HEIGHT}>
      {[0, maxCount / 2, maxCount].map((tick) => (
        <G key={tick}>
          <Line x1={0} x2={plotWidth} y1={getY(tick)} y2={getY(tick)} stroke={colors.border} />
          <Text {...labelProps} x={width} y={getY(tick) + 4 * fontScale} textAnchor="end">
            {formatCount(tick)}
          </Text>
        </G>
      ))}
      {activity.map(({ startsAt, openedCount, openedHighCount }) => {
        const barProps = { x: getX(startsAt) ?? 0, width: getX.bandwidth(), rx: 2 };
        const lowerHeight = getHeight(openedCount - openedHighCount);
        const upperHeight = getHeight(openedHighCount);
        const upperY = plotBottom - lowerHeight - upperHeight - (lowerHeight > 0 ? SEGMENT_GAP : 0);
        const hasLabel =
          new Date(startsAt).getHours() % LABEL_INTERVAL_HOURS === 0 && barProps.x >= TIME_LABEL_HALF_WIDTH * fontScale;
        return (
          <G key={startsAt}>
            <Rect {...barProps} y={plotBottom - lowerHeight} height={lowerHeight} fill={colors.chartLine} />
            <Rect {...barProps} y={upperY} height={upperHeight} fill={colors.danger} />
            {hasLabel && (
              <Text {...labelProps} x={barProps.x} y={CHART_HEIGHT - 3} textAnchor="middle">
                {formatClockTime(startsAt)}
              </Text>
            )}
          </G>
        );
      })}
    </Svg>
  );
}
