import { useNavigation } from '@react-navigation/native';
import Send from 'lucide-react-native/icons/send';
import Share from 'lucide-react-native/icons/share';
import { useRef } from 'react';
import { useWindowDimensions } from 'react-native';
import Svg, { G, Rect, Text } from 'react-native-svg';

import { ActionButton } from '../../../components/ActionButton';
import { ModalSheet } from '../../../components/ModalSheet';
import { showErrorToast } from '../../../components/toast';
import { useServices } from '../../../services/ServicesContext';
import { spacing, typography, useAppTheme } from '../../../theme';
import { buildChartLayout } from '../chart/chartLayout';
import { ChartPlot, type ChartContent } from '../chart/ChartPlot';
import { formatZonedRange } from '../chart/describeSeries';
import type { Item } from '../types';

const IMAGE_HEIGHT = 290;
const CAPTION_HEIGHT = 76;
const MARGIN = spacing.lg;

interface ChartImageSheetProps {
  item: Item;
  content: ChartContent;
  onClose: () => void;
}

/** Previews the PNG. It has its own caption and background, because the receiver sees nothing else. */
export function ChartImageSheet({ item, content, onClose }: ChartImageSheetProps) {
  const { colors } = useAppTheme();
  const { fileSharing } = useServices();
  const navigation = useNavigation();
  const svgRef = useRef<Svg>(null);
  const width = Math.round(useWindowDimensions().width - 2 * spacing.xl);
  const layout = buildChartLayout(
    content.series,
    content.units,
    width - 2 * MARGIN,
    IMAGE_HEIGHT - CAPTION_HEIGHT - MARGIN,
  );
  const label = `${item.name}, ${item.hostName}`;

  const shareFile = (base64Png: string) => {
    fileSharing
      .shareFile({ name: label, type: 'png', content: base64Png })
      .then(onClose, (error: unknown) => showErrorToast('Couldn’t share the image', error));
  };
  const sendToConversation = (base64Png: string) => {
    onClose();
    navigation.navigate('ShareToConversation', { image: { base64Png, width, height: IMAGE_HEIGHT }, label });
  };

  return (
    <ModalSheet
      title="Share as an image"
      onClose={onClose}
      footer={
        <>
          <ActionButton
            flex={1}
            variant="secondary"
            icon={Share}
            label="Other apps"
            onPress={() => svgRef.current?.toDataURL(shareFile)}
          />
          <ActionButton
            flex={1}
            icon={Send}
            label="Conversation"
            onPress={() => svgRef.current?.toDataURL(sendToConversation)}
          />
        </>
      }
    >
      <Svg ref={svgRef} width={width} height={IMAGE_HEIGHT} aria-label={`Image of ${label}`}>
        <Rect width={width} height={IMAGE_HEIGHT} fill={colors.surface} stroke={colors.border} strokeWidth={2} />
        <Text
          x={MARGIN}
          y={28}
          fontFamily={typography.heading.fontFamily}
          fontSize={typography.heading.fontSize}
          fill={colors.textPrimary}
        >
          {item.name}
        </Text>
        {[item.hostName, formatZonedRange(content.series)].map((text, index) => (
          <Text
            key={index}
            x={MARGIN}
            y={46 + 16 * index}
            fontFamily={typography.caption.fontFamily}
            fontSize={typography.caption.fontSize}
            fill={colors.textSecondary}
          >
            {text}
          </Text>
        ))}
        <G transform={`translate(${MARGIN} ${CAPTION_HEIGHT})`}>
          <ChartPlot {...content} layout={layout} />
        </G>
      </Svg>
    </ModalSheet>
  );
}
