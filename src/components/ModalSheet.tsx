import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { NavigationContext, useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useContext, useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import Animated, { Easing, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, durationsMs, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { HeaderIconButton } from './HeaderIconButton';
import { SheetContext } from './sheetContext';
import { Row } from './Stack';
import { useHardwareBack } from './useHardwareBack';
import { useSheetDismissal, type SheetDismissalProps } from './useSheetDismissal';

const TOP_CLEARANCE = 48;
const OPENING_TIMING = { duration: durationsMs.sheetIn, easing: Easing.out(Easing.cubic) };

interface ModalSheetProps extends SheetDismissalProps {
  title: string;
  children: ReactNode;
  /** Buttons that stay visible under the content. */
  footer?: ReactNode;
  /** Shown before the close button. */
  headerAction?: ReactNode;
  /** Takes the full height and does not scroll, for content that has its own list. */
  isFullHeight?: boolean;
}

/** A bottom sheet that is open while it is mounted. */
export function ModalSheet(props: ModalSheetProps) {
  const isInScreen = useContext(NavigationContext) !== undefined;
  return isInScreen ? <ScreenSheet {...props} /> : <SheetOverlay {...props} />;
}

/** Hides while an alert or a link has opened another screen. */
function ScreenSheet(props: ModalSheetProps) {
  return useIsFocused() ? <SheetOverlay {...props} /> : null;
}

function SheetOverlay(props: ModalSheetProps) {
  const { title, onClose } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // The index moves from -1 (closed) to 0 (open), also during a drag.
  const sheetIndex = useSharedValue(-1);
  const backdropOpacity = useAnimatedStyle(() => ({ opacity: sheetIndex.get() + 1 }), [sheetIndex]);

  const { sheetRef, isClosing, needsConfirmation, dismissSheet } = useSheetDismissal(props);
  useHardwareBack(dismissSheet);
  // The sheet rises above the keyboard only for its own inputs.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <View
        role="dialog"
        aria-label={title}
        aria-modal
        onAccessibilityEscape={dismissSheet}
        style={StyleSheet.absoluteFill}
      >
        <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, backdropOpacity]}>
          <Pressable accessible={false} onPress={dismissSheet} style={StyleSheet.absoluteFill} />
        </Animated.View>
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole="none"
          animatedIndex={sheetIndex}
          animationConfigs={OPENING_TIMING}
          backgroundStyle={styles.background}
          handleIndicatorStyle={styles.handleIndicator}
          enableContentPanningGesture={false}
          enableOverDrag={false}
          overDragResistanceFactor={0}
          enablePanDownToClose={!needsConfirmation}
          keyboardBlurBehavior="restore"
          onClose={isClosing ? undefined : onClose}
          topInset={insets.top}
        >
          <BottomSheetView>
            <SheetContext value>
              <SheetContent {...props} onClose={dismissSheet} />
            </SheetContext>
          </BottomSheetView>
        </BottomSheet>
        {/* Absorbs touches, so that nothing is submitted while the sheet slides out. */}
        {isClosing && <View collapsable={false} style={StyleSheet.absoluteFill} />}
      </View>
    </Portal>
  );
}

function SheetContent({ title, onClose, children, footer, headerAction, isFullHeight }: ModalSheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const maxHeight = windowHeight - insets.top - TOP_CLEARANCE - keyboardHeight;
  const paddingBottom = (keyboardHeight > 0 ? 0 : insets.bottom) + spacing.lg;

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
          style={styles.scrollView}
        >
          {children}
        </ScrollView>
      )}
      {footer && (
        <Row wrap gap="lg" style={styles.footer}>
          {footer}
        </Row>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  backdrop: { backgroundColor: colors.backdrop },
  background: {
    backgroundColor: colors.surfaceRaised,
    borderRadius: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  handleIndicator: { width: 40, backgroundColor: colors.border },
  header: { paddingHorizontal: spacing.xl, paddingBottom: spacing.xs },
  fill: { flex: 1 },
  scrollView: { flexGrow: 0 },
  content: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingVertical: spacing.md },
  footer: { paddingHorizontal: spacing.xl, paddingTop: spacing.lg },
}));
