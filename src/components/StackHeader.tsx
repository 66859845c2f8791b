import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { HeaderIconButton } from './HeaderIconButton';
import { Column, Row } from './Stack';

interface StackHeaderProps {
  title?: string;
  subtitle?: string;
  actions?: ReactNode;
  /** An editor shows "close" instead of "back". */
  leadingButton?: 'back' | 'close';
  isTitleCentered?: boolean;
  /** Replaces the default, `navigation.goBack`. */
  onBack?: () => void;
}

export function StackHeader({
  title,
  subtitle,
  actions,
  leadingButton = 'back',
  isTitleCentered = true,
  onBack,
}: StackHeaderProps) {
  const navigation = useNavigation();
  const [actionsWidth, setActionsWidth] = useState(0);
  const isBack = leadingButton === 'back';

  return (
    <Row gap="lg" style={styles.header}>
      <View style={isTitleCentered && { minWidth: actionsWidth }}>
        <HeaderIconButton
          icon={isBack ? ChevronLeft : X}
          label={isBack ? 'Back' : 'Close'}
          onPress={onBack ?? (() => navigation.goBack())}
        />
      </View>
      <Column fill>
        {title !== undefined && (
          <AppText role="heading" variant="heading" isCentered={isTitleCentered} numberOfLines={1}>
            {title}
          </AppText>
        )}
        {subtitle !== undefined && (
          <AppText
            variant="caption"
            color="textSecondary"
            isCentered={isTitleCentered}
            numberOfLines={1}
            maxFontSizeMultiplier={1.15}
          >
            {subtitle}
          </AppText>
        )}
      </Column>
      <Row style={styles.actions} onLayout={(event) => setActionsWidth(event.nativeEvent.layout.width)}>
        {actions}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.xl, paddingTop: spacing.md, paddingBottom: spacing.sm },
  actions: { minWidth: sizes.touchTarget, justifyContent: 'flex-end' },
});
