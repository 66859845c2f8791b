import type { Ref } from 'react';
import Svg, { G, Rect, Text } from 'react-native-svg';

import { spacing, typography, useAppTheme } from '../../../theme';
import type { Item } from '../types';
import { buildChartLayout } from './chartLayout';
import { ChartPlot, type ChartContent } from './ChartPlot';
import { formatZonedRange } from './describeSeries';
import { wrapText } from './wrapText';

const PLOT_HEIGHT = 202;
const MARGIN = spacing.lg;
/** The mean width of a character relative to the font size, rounded up for digits and capitals. */
const CHARACTER_WIDTH_RATIO = 0.58;

interface CaptionLine {
  text: string;
  variant: 'heading' | 'caption';
  baselineY: number;
}

export interface ChartImageLayout {
  width: number;
  height: number;
  captionLines: CaptionLine[];
}

/** The image grows with its caption, so that a long item or host name is complete. */
export function buildImageLayout(item: Item, { series }: ChartContent, width: number): ChartImageLayout {
  const paragraphs = [
    { paragraph: item.name, variant: 'heading' },
    { paragraph: item.hostName, variant: 'caption' },
    { paragraph: formatZonedRange(series), variant: 'caption' },
  ] as const;
  const captionLines: CaptionLine[] = [];
  let baselineY: number = spacing.md;
  for (const { paragraph, variant } of paragraphs) {
    const { fontSize, lineHeight } = typography[variant];
    for (const text of wrapText(paragraph, (width - 2 * MARGIN) / (fontSize * CHARACTER_WIDTH_RATIO))) {
      baselineY += lineHeight;
      captionLines.push({ text, variant, baselineY });
    }
  }
  return { width, height: baselineY + PLOT_HEIGHT + 2 * MARGIN, captionLines };
}

interface ChartImageProps {
  ref: Ref<Svg>;
  label: string;
  content: ChartContent;
  layout: ChartImageLayout;
}

/** A chart with its own caption and background, because the receiver of the PNG sees nothing else. */
export function ChartImage({ ref, label, content, layout: { width, height, captionLines } }: ChartImageProps) {
  const { colors } = useAppTheme();
  const plotLayout = buildChartLayout(content.series, content.units, width - 2 * MARGIN, PLOT_HEIGHT);

  return (
    <Svg ref={ref} width={width} height={height} aria-label={`Image of ${label}`}>
      <Rect width={width} height={height} fill={colors.surface} stroke={colors.border} strokeWidth={2} />
      {captionLines.map(({ text, variant, baselineY }) => (
        <Text
          key={baselineY}
          x={MARGIN}
          y={baselineY}
          fontFamily={typography[variant].fontFamily}
          fontSize={typography[variant].fontSize}
          fill={variant === 'heading' ? colors.textPrimary : colors.textSecondary}
        >
          {text}
        </Text>
      ))}
      <G transform={`translate(${MARGIN} ${height - MARGIN - PLOT_HEIGHT})`}>
        <ChartPlot {...content} layout={plotLayout} />
      </G>
    </Svg>
  );
}
