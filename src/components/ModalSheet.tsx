import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { useContext, useLayoutEffect } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { Easing, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, durationsMs, radii } from '../theme';
import { SheetBody, type SheetBodyProps } from './SheetBody';
import { SheetContext } from './sheetContext';
import { useHardwareBack } from './useHardwareBack';
import { useSheetDismissal, type SheetDismissalProps } from './useSheetDismissal';

const OPENING_TIMING = { duration: durationsMs.sheetIn, easing: Easing.out(Easing.cubic) };

type ModalSheetProps = SheetBodyProps & SheetDismissalProps;

/** A bottom sheet that is open while it is mounted. */
export function ModalSheet(props: ModalSheetProps) {
  const isInScreen = useContext(NavigationContext) !== undefined;
  return isInScreen ? <ScreenSheet {...props} /> : <SheetOverlay {...props} />;
}

/** Hides while an alert or a link has opened another screen. */
function ScreenSheet(props: ModalSheetProps) {
  return useIsFocused() ? <SheetOverlay {...props} /> : null;
}

/** The library's handle announces a slider that a screen reader cannot adjust. Close does what the drag does. */
function SheetHandle() {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.handleIndicator} />
    </View>
  );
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
          handleComponent={SheetHandle}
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
              <SheetBody {...props} onClose={dismissSheet} />
            </SheetContext>
          </BottomSheetView>
        </BottomSheet>
        {/* Absorbs touches, so that nothing is submitted while the sheet slides out. */}
        {isClosing && <View collapsable={false} style={StyleSheet.absoluteFill} />}
      </View>
    </Portal>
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
  handle: { alignItems: 'center', padding: 10 },
  handleIndicator: { width: 40, height: 4, borderRadius: radii.full, backgroundColor: colors.border },
}));
