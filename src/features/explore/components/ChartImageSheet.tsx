import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Send from 'lucide-react-native/icons/send';
import Share from 'lucide-react-native/icons/share';
import { useRef } from 'react';
import { useWindowDimensions } from 'react-native';
import type Svg from 'react-native-svg';

import { ActionButton } from '../../../components/ActionButton';
import { ModalSheet } from '../../../components/ModalSheet';
import { showErrorToast } from '../../../components/toast';
import { useServices } from '../../../services/ServicesContext';
import { spacing } from '../../../theme';
import { buildImageLayout, ChartImage } from '../chart/ChartImage';
import type { ChartContent } from '../chart/ChartPlot';
import type { Item } from '../types';

interface ChartImageSheetProps {
  item: Item;
  content: ChartContent;
  onClose: () => void;
}

/** Resolves to base64. iOS calls back without an argument when it cannot draw the view. */
function renderPng(svg: Svg | null): Promise<string> {
  return new Promise((resolve, reject) => {
    svg?.toDataURL((base64Png) => (base64Png ? resolve(base64Png) : reject(new Error('toDataURL returned no data'))));
  });
}

/** Previews the PNG, which is rendered from the view on screen. */
export function ChartImageSheet({ item, content, onClose }: ChartImageSheetProps) {
  const { fileSharing } = useServices();
  const navigation = useNavigation();
  const svgRef = useRef<Svg>(null);
  const layout = buildImageLayout(item, content, Math.round(useWindowDimensions().width - 2 * spacing.xl));
  const label = `${item.name}, ${item.hostName}`;

  const shareFile = (base64Png: string) => fileSharing.shareFile({ name: label, type: 'png', content: base64Png });
  const sendToConversation = (base64Png: string) => {
    const { width, height } = layout;
    navigation.navigate('ShareToConversation', { image: { base64Png, width, height }, label });
  };
  const sharing = useMutation({
    mutationFn: async (deliver: (base64Png: string) => Promise<void> | void) =>
      deliver(await renderPng(svgRef.current)),
    onSuccess: onClose,
    onError: (error) => showErrorToast('Couldn’t share the image', error),
  });

  return (
    <ModalSheet
      title="Share as an image"
      onClose={onClose}
      footer={
        <>
          {/* Android rejects a second share while the first is open. */}
          <ActionButton
            flex={1}
            variant="secondary"
            icon={Share}
            label="Other apps"
            disabled={sharing.isPending}
            onPress={() => sharing.mutate(shareFile)}
          />
          <ActionButton
            flex={1}
            icon={Send}
            label="Conversation"
            disabled={sharing.isPending}
            onPress={() => sharing.mutate(sendToConversation)}
          />
        </>
      }
    >
      <ChartImage ref={svgRef} label={label} content={content} layout={layout} />
    </ModalSheet>
  );
}
