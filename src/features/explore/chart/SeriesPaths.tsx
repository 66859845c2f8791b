import { area, line } from 'd3-shape';
import { useId } from 'react';
import { Circle, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';

import type { SeriesPoint } from '../types';
import { splitAtGaps, type ChartLayout } from './chartLayout';

interface SeriesPathsProps {
  layout: ChartLayout;
  points: SeriesPoint[];
  color: string;
}

/** Draws the average as a line over a min-max band. Nothing is drawn across a gap. */
export function SeriesPaths({ layout, points, color }: SeriesPathsProps) {
  const gradientId = useId();
  const getX = (point: SeriesPoint) => layout.getX(point.at);
  const getAverageY = (point: SeriesPoint) => layout.getY(point.avg);
  const runs = splitAtGaps(points);
  const buildPath = (generate: (run: SeriesPoint[]) => string | null) => runs.map((run) => generate(run)).join('');
  const band = area<SeriesPoint>(
    getX,
    ({ min }) => layout.getY(min),
    ({ max }) => layout.getY(max),
  );

  return (
    <G strokeLinejoin="round" strokeLinecap="round">
      <Defs>
        <LinearGradient id={gradientId} gradientUnits="userSpaceOnUse" x1={0} x2={0} y1={layout.top} y2={layout.bottom}>
          <Stop offset={0} stopColor={color} stopOpacity={0.26} />
          <Stop offset={1} stopColor={color} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      <Path d={buildPath(area(getX, layout.bottom, getAverageY))} fill={`url(#${gradientId})`} />
      {/* The outline keeps a spike visible when its bucket is narrower than a pixel. */}
      <Path d={buildPath(band)} fill={color} fillOpacity={0.22} stroke={color} strokeOpacity={0.45} />
      <Path d={buildPath(line(getX, getAverageY))} fill="none" stroke={color} strokeWidth={1.8} />
      {runs
        .filter((run) => run.length === 1)
        .flat()
        .map((point, index) => (
          <Circle key={index} cx={getX(point)} cy={getAverageY(point)} r={2} fill={color} />
        ))}
    </G>
  );
}
