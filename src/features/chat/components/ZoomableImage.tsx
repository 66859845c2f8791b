import { Image } from 'expo-image';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

/** Fills its parent. Pinch or double-tap to zoom, and drag to move the zoomed image. */
export function ZoomableImage({ uri, label }: { uri: string; label: string }) {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  // The share, from -1 to 1, of the furthest shift. Zooming out therefore returns the image to the center.
  const shiftX = useSharedValue(0);
  const shiftY = useSharedValue(0);

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) =>
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)),
  );
  const pan = Gesture.Pan().onChange(({ changeX, changeY }) => {
    const overflow = (scale.get() - 1) / 2;
    if (overflow === 0) return;
    shiftX.set(clamp(shiftX.get() + changeX / (overflow * width), -1, 1));
    shiftY.set(clamp(shiftY.get() + changeY / (overflow * height), -1, 1));
  });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ absoluteX, absoluteY }) => {
      if (scale.get() > 1) return scale.set(withTiming(1));
      shiftX.set(1 - (2 * absoluteX) / width);
      shiftY.set(1 - (2 * absoluteY) / height);
      scale.set(withTiming(DOUBLE_TAP_SCALE));
    });

  const zoomStyle = useAnimatedStyle(() => {
    const overflow = (scale.get() - 1) / 2;
    return {
      transform: [
        { translateX: shiftX.get() * overflow * width },
        { translateY: shiftY.get() * overflow * height },
        { scale: scale.get() },
      ],
    };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View style={styles.viewport}>
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
          <Image
            accessibilityLabel={label}
            source={{ uri }}
            allowDownscaling={false}
            cachePolicy="none"
            contentFit="contain"
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
});
