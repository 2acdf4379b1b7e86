import { Image, type ImageSource } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { colours, corners, spacing } from '#app/theme/index.ts';
import { ActionButton } from './ActionButton.tsx';
import { IconButton } from './IconButton.tsx';

const MOST_SCALE = 8;
const SCALE_STEP = 1.6;

export function ZoomablePhoto({ source, label }: { source: ImageSource; label: string }) {
  const [hasFailed, setFailed] = useState(false);
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const view = useSharedValue({ scale: 1, x: 0, y: 0 });

  const adjust = (factor: number, dx: number, dy: number) => {
    'worklet';
    const before = view.get();
    const scale = clamp(before.scale * factor, 1, MOST_SCALE);
    const growth = scale / before.scale;
    const overhang = (scale - 1) / 2;
    view.set({
      scale,
      x: clamp(before.x * growth + dx, -overhang * width, overhang * width),
      y: clamp(before.y * growth + dy, -overhang * height, overhang * height),
    });
  };

  const gestures = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => adjust(scaleChange, 0, 0)),
    Gesture.Pan().onChange(({ changeX, changeY }) => adjust(1, changeX, changeY)),
  );
  const placed = useAnimatedStyle(() => {
    const { scale, x, y } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  if (hasFailed) {
    return (
      <View style={[styles.window, styles.centred]}>
        <ActionButton
          label="Photo not loaded — try again"
          icon="refresh"
          kind="onDark"
          compact
          onPress={() => setFailed(false)}
        />
      </View>
    );
  }
  return (
    <View style={styles.window} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <GestureDetector gesture={gestures}>
        <View style={styles.fill}>
          <Animated.View style={[styles.fill, placed]}>
            <Image
              source={source}
              accessibilityLabel={label}
              contentFit="contain"
              allowDownscaling={false}
              cachePolicy="memory"
              onError={() => setFailed(true)}
              style={styles.fill}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.buttons}>
        <IconButton
          icon="remove"
          label="Zoom out"
          ink="onDark"
          onPress={() => adjust(1 / SCALE_STEP, 0, 0)}
        />
        <IconButton
          icon="add"
          label="Zoom in"
          ink="onDark"
          onPress={() => adjust(SCALE_STEP, 0, 0)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: {
    flex: 1,
    borderRadius: corners.tile,
    overflow: 'hidden',
    backgroundColor: colours.dark,
  },
  centred: { alignItems: 'center', justifyContent: 'center' },
  fill: { flex: 1 },
  buttons: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    flexDirection: 'row',
    borderRadius: corners.round,
    backgroundColor: colours.scrim,
  },
});
