import Svg, { Circle, Path } from 'react-native-svg';

import { useAppTheme } from '../theme';

/** The logo without its background, for use on BrandGradient. */
export function BrandMark({ size }: { size: number }) {
  const { colors } = useAppTheme();
  return (
    <Svg width={size} height={size} viewBox="190 190 644 644">
      <Path
        d="M404 252A292 292 0 1 0 772 620A268 268 0 0 1 404 252Z"
        fill={colors.onAccent}
        stroke={colors.onAccent}
        strokeWidth={24}
        strokeLinejoin="round"
      />
      <Circle cx={592} cy={432} r={52} fill={colors.brandSignal} />
      <Path
        d="M602 312A120 120 0 0 1 712 422M608 218A214 214 0 0 1 806 416"
        fill="none"
        stroke={colors.brandSignal}
        strokeWidth={46}
        strokeLinecap="round"
      />
    </Svg>
  );
}
