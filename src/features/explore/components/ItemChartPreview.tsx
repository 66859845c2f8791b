import { SeriesView } from '../chart/SeriesView';
import { useItemSeries } from '../hooks/useItemHistory';
import type { Item } from '../types';

interface ItemChartPreviewProps {
  serverId: string;
  item: Item;
  from: string;
  to?: string;
  height?: number;
}

/** A compact chart that loads its own series and handles no touches, for use inside a pressable card. */
export function ItemChartPreview({ serverId, item, from, to, height = 132 }: ItemChartPreviewProps) {
  const query = useItemSeries(serverId, item.id, { from, to });
  return <SeriesView query={query} name={item.name} units={item.units} height={height} />;
}
