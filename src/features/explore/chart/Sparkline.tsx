import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';
import Svg, { Path } from 'react-native-svg';

import { useAppTheme, type ColorName } from '../../../theme';

const WIDTH = 56;
const HEIGHT = 22;
const INSET = 1.5;

export function Sparkline({ values, color }: { values: number[]; color: ColorName }) {
  const { colors } = useAppTheme();
  const getX = scaleLinear([0, values.length - 1], [INSET, WIDTH - INSET]);
  // The difference of two halves cannot overflow. A NaN in the path would make Android's parser throw.
  const halves = values.map((value) => value / 2);
  const getY = scaleLinear([Math.min(...halves), Math.max(...halves)], [HEIGHT - INSET, INSET]);
  const path = line<number>(
    (_, index) => getX(index),
    (value) => getY(value),
  )(halves);

  return (
    <Svg aria-hidden width={WIDTH} height={HEIGHT}>
      <Path
        d={path ?? ''}
        fill="none"
        stroke={colors[color]}
        strokeWidth={1.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
