import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { sizes, spacing } from '../theme';
import { ConfirmDialog } from './ConfirmDialog';
import type { ToastKind } from './toast';
import { ToastCard } from './ToastCard';
import { useKeyboardHeight } from './useKeyboardHeight';

function renderToast(kind: ToastKind, { isVisible, text1, text2 }: ToastConfigParams<unknown>) {
  return isVisible ? <ToastCard kind={kind} title={text1} detail={text2} /> : null;
}

const TOAST_CONFIG: ToastConfig = {
  success: (params) => renderToast('success', params),
  info: (params) => renderToast('info', params),
  error: (params) => renderToast('error', params),
};

const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

/** Renders confirm dialogs and toasts. Mount it once, after the navigator. */
export function OverlayHost() {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  // The library avoids the keyboard on iOS only, and an edge-to-edge Android window does not shrink for it.
  const keyboardOverlap = Math.max(useKeyboardHeight() - insets.bottom, 0);
  const bottomOffset = Math.max(insets.bottom, sizes.tabBarBottomMargin) + sizes.tabBar + spacing.xxl;
  return (
    <>
      <ConfirmDialog />
      <View testID="toast-area" style={[styles.toastArea, { bottom: keyboardOverlap }]}>
        <Toast
          avoidKeyboard={false}
          config={TOAST_CONFIG}
          position="bottom"
          bottomOffset={bottomOffset}
          visibilityTime={4000}
          animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  toastArea: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
});
