import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, spacing } from '../theme';
import { AppText } from './AppText';
import { HeaderIconButton } from './HeaderIconButton';
import { Row } from './Stack';
import { useKeyboardHeight } from './useKeyboardHeight';

const TOP_CLEARANCE = 48;

export interface SheetBodyProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Buttons that stay visible under the content. */
  footer?: ReactNode;
  /** Shown before the close button. */
  headerAction?: ReactNode;
  /** Takes the full height and does not scroll, for content that has its own list. */
  isFullHeight?: boolean;
}

/** The header, scrollable content and footer of a ModalSheet. */
export function SheetBody({ title, onClose, children, footer, headerAction, isFullHeight }: SheetBodyProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const keyboardHeight = useKeyboardHeight();
  const maxHeight = windowHeight - insets.top - TOP_CLEARANCE - keyboardHeight;
  const paddingBottom = (keyboardHeight > 0 ? 0 : insets.bottom) + spacing.lg;
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isScrollable = isFullHeight || contentHeight > viewportHeight + 1;

  return (
    <View style={[{ maxHeight, paddingBottom }, isFullHeight && { height: maxHeight }]}>
      <Row gap="xl" style={styles.header}>
        <AppText role="heading" variant="title" numberOfLines={2} style={styles.fill}>
          {title}
        </AppText>
        {headerAction}
        <HeaderIconButton icon={X} label="Close" variant="muted" onPress={onClose} />
      </Row>
      {isFullHeight ? (
        <View style={[styles.content, styles.fill]}>{children}</View>
      ) : (
        <ScrollView
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled"
          onContentSizeChange={(_, height) => setContentHeight(height)}
          onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
          style={styles.scrollView}
        >
          {children}
        </ScrollView>
      )}
      {footer && (
        <Row wrap gap="lg" style={[styles.footer, isScrollable && styles.dividedFooter]}>
          {footer}
        </Row>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: { paddingHorizontal: spacing.xl, paddingBottom: spacing.xs },
  fill: { flex: 1 },
  scrollView: { flexGrow: 0 },
  content: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingVertical: spacing.md },
  footer: { paddingHorizontal: spacing.xl, paddingTop: spacing.lg, borderTopWidth: 1, borderTopColor: 'transparent' },
  dividedFooter: { borderTopColor: colors.border },
}));
