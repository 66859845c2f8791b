import { useNavigation } from '@react-navigation/native';
import Activity from 'lucide-react-native/icons/activity';
import Image from 'lucide-react-native/icons/image';
import Link from 'lucide-react-native/icons/link';
import { useState } from 'react';

import { ActionButton } from '../../../components/ActionButton';
import { ActionMenuSheet } from '../../../components/ActionMenuSheet';
import { BottomActionBar } from '../../../components/BottomActionBar';
import { useScaledWidth } from '../../../components/useScaledWidth';
import type { ChartContent } from '../chart/ChartPlot';
import { useLinkActions } from '../hooks/useLinkActions';
import type { Item } from '../types';
import { isNumericItem } from '../values/formatValue';
import { ChartImageSheet } from './ChartImageSheet';

/** On a narrower screen, or with larger text, icons would truncate the three labels. */
const MIN_WIDTH_FOR_ICONS = 390;

interface ItemShareBarProps {
  serverId: string;
  item: Item;
  /** A link or a card keeps this absolute range, so it shows the same data later. */
  shownRange?: { from: string; to: string };
  /** Absent while there is no chart to share. */
  content?: ChartContent;
}

export function ItemShareBar({ serverId, item, shownRange, content }: ItemShareBarProps) {
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<'image' | 'link'>();
  const range = shownRange && { from: shownRange.from, to: shownRange.to };
  const linkActions = useLinkActions(
    `servers/${serverId}/items/${item.id}${range ? `?from=${range.from}&to=${range.to}` : ''}`,
  );
  const hasIcons = useScaledWidth() >= MIN_WIDTH_FOR_ICONS;
  const closeSheet = () => setOpenSheet(undefined);

  const shareCard = () => {
    const card = { type: 'chart', sourceId: serverId, targetId: item.id, ...range } as const;
    navigation.navigate('ShareToConversation', { card, label: `${item.name}, ${item.hostName}` });
  };

  return (
    <>
      {isNumericItem(item) ? (
        <BottomActionBar title="Share this chart">
          <ActionButton
            flex={1}
            variant="secondary"
            icon={hasIcons ? Image : undefined}
            label="Image"
            disabled={!content}
            onPress={() => setOpenSheet('image')}
          />
          <ActionButton
            flex={1}
            variant="secondary"
            icon={hasIcons ? Link : undefined}
            label="Link"
            onPress={() => setOpenSheet('link')}
          />
          <ActionButton
            flex={1}
            icon={hasIcons ? Activity : undefined}
            label="Live card"
            disabled={!content}
            onPress={shareCard}
          />
        </BottomActionBar>
      ) : (
        <BottomActionBar>
          <ActionButton
            flex={1}
            variant="secondary"
            icon={Link}
            label="Share a link"
            onPress={() => setOpenSheet('link')}
          />
        </BottomActionBar>
      )}
      {openSheet === 'link' && <ActionMenuSheet title="Share as a link" actions={linkActions} onClose={closeSheet} />}
      {openSheet === 'image' && content && <ChartImageSheet item={item} content={content} onClose={closeSheet} />}
    </>
  );
}
