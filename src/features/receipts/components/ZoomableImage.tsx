import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { durationMs } from '@/theme/metrics';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;

/** Limits `offset` so that the scaled image still covers a frame of `frameLength`. */
function clampOffset(offset: number, frameLength: number, scale: number): number {
  'worklet';
  const maxOffset = (frameLength * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

/** Pinch or double tap to zoom, and drag to pan. */
export function ZoomableImage({ uri, label }: { uri: string; label: string }): ReactElement {
  const frame = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const pinch = usePinchGesture({
    onUpdate: (event) => {
      scale.set(clamp(scale.get() * event.scaleChange, 1, MAX_SCALE));
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: (event) => {
      offsetX.set(clampOffset(offsetX.get() + event.changeX, frame.get().width, scale.get()));
      offsetY.set(clampOffset(offsetY.get() + event.changeY, frame.get().height, scale.get()));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    onActivate: (event) => {
      const targetScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      const timing = { duration: durationMs.base };
      // These offsets keep the tapped point under the finger.
      offsetX.set(withTiming((frame.get().width / 2 - event.x) * (targetScale - 1), timing));
      offsetY.set(withTiming((frame.get().height / 2 - event.y) * (targetScale - 1), timing));
      scale.set(withTiming(targetScale, timing));
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

  const zoom = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), frame.get().width, scale.get()) },
      { translateY: clampOffset(offsetY.get(), frame.get().height, scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View onLayout={({ nativeEvent }) => frame.set(nativeEvent.layout)} style={styles.frame}>
        <Animated.View testID="zoomable-image" style={[styles.fill, zoom]}>
          <Image
            accessible
            accessibilityLabel={label}
            source={{ uri }}
            resizeMode="contain"
            // Android would otherwise decode at the view's size, which blurs zoomed text.
            resizeMethod="none"
            accessibilityIgnoresInvertColors
            style={styles.fill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' }, fill: { flex: 1 } });
