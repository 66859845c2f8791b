import { useNavigation } from '@react-navigation/native';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useState } from 'react';

import { HeaderIconButton } from '../../../components/HeaderIconButton';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { StackHeader } from '../../../components/StackHeader';
import type { ScreenParams, ScreenProps } from '../../../navigation/types';
import { getLookupData, LookupStateView } from '../components/LookupStateView';
import { NumericItemView } from '../components/NumericItemView';
import { TextItemView } from '../components/TextItemView';
import { useItem } from '../hooks/useInventory';
import type { ChartRange } from '../types';
import { isNumericItem } from '../values/formatValue';

export function ItemChartScreen({ route }: ScreenProps<'ItemChart'>) {
  // A link that opens while this screen is on top replaces the params; the key resets the chosen range.
  return <ItemChart key={JSON.stringify(route.params)} {...route.params} />;
}

function ItemChart({ serverId, itemId, from, to }: ScreenParams['ItemChart']) {
  const navigation = useNavigation();
  const [range, setRange] = useState<ChartRange>(from ? { from, to } : { period: '6h' });
  const query = useItem(serverId, itemId);
  const item = getLookupData(query);

  if (!item) {
    return (
      <ScreenLayout>
        <StackHeader title="Item" />
        <LookupStateView query={query} subject="item" />
      </ScreenLayout>
    );
  }

  const ItemView = isNumericItem(item) ? NumericItemView : TextItemView;
  const openHost = () => navigation.navigate('HostDetail', { serverId, hostId: item.hostId });
  return (
    <ScreenLayout>
      <StackHeader
        title={item.name}
        subtitle={item.hostName}
        actions={<HeaderIconButton icon={HardDrive} label="Open host" onPress={openHost} />}
      />
      <ItemView serverId={serverId} item={item} range={range} onChangeRange={setRange} refetchItem={query.refetch} />
    </ScreenLayout>
  );
}
