import { CameraView } from 'expo-camera';
import { useState, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { IconButton } from '#app/components/base/IconButton.tsx';
import { Text } from '#app/components/base/Text.tsx';
import { within } from '#app/lib/frames.ts';
import { colours, corners, spacing } from '#app/theme/index.ts';
import { CornerBrackets } from '../CornerBrackets.tsx';
import { FittedBox } from '../FittedBox.tsx';

/** Whatever the viewfinder leaves out is also missing from an iPhone's photo. */
const SENSOR_SHAPE = { width: 3, height: 4 };
/** A zoom value magnifies differently on each phone, so the buttons promise no figure. */
const ZOOM_STEP = 1 / 16;
const MOST_ZOOM = 0.5;
const ZOOM_PER_PINCH = 0.25;

interface Props {
  /** Empty until the camera is ready: on Android, an earlier capture would never be answered. */
  camera: Ref<CameraView>;
  hint: string;
  onBroken: () => void;
}

export function Viewfinder({ camera, hint, onBroken }: Props) {
  const [isReady, setReady] = useState(false);
  const [torch, setTorch] = useState(false);
  const [zoom, setZoom] = useState(0);
  const zoomBy = (change: number) => setZoom((current) => within(0, current + change, MOST_ZOOM));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => zoomBy(Math.log(scaleChange) * ZOOM_PER_PINCH));

  return (
    <FittedBox shape={SENSOR_SHAPE}>
      {() => (
        <GestureDetector gesture={pinch}>
          <View style={styles.window}>
            <CameraView
              ref={isReady ? camera : null}
              facing="back"
              enableTorch={torch}
              zoom={zoom}
              responsiveOrientationWhenOrientationLocked
              onCameraReady={() => setReady(true)}
              onMountError={onBroken}
              style={StyleSheet.absoluteFill}
            />
            <Text
              variant="caption"
              ink="onDark"
              centred
              style={styles.hint}
              maxFontSizeMultiplier={1.3}
            >
              {hint}
            </Text>
            <View style={styles.target}>
              <CornerBrackets />
            </View>
            <View style={styles.aids}>
              <IconButton
                icon={torch ? 'flashlight' : 'flashlight-outline'}
                label={torch ? 'Turn the torch off' : 'Turn the torch on'}
                ink={torch ? 'onBrand' : 'onDark'}
                style={[styles.aid, torch && styles.lit]}
                onPress={() => setTorch(!torch)}
              />
              <View style={[styles.aid, styles.pair]}>
                <IconButton
                  icon="remove"
                  label="Zoom out"
                  ink="onDark"
                  disabled={zoom === 0}
                  onPress={() => zoomBy(-ZOOM_STEP)}
                />
                <IconButton
                  icon="add"
                  label="Zoom in"
                  ink="onDark"
                  disabled={zoom === MOST_ZOOM}
                  onPress={() => zoomBy(ZOOM_STEP)}
                />
              </View>
            </View>
          </View>
        </GestureDetector>
      )}
    </FittedBox>
  );
}

const styles = StyleSheet.create({
  window: {
    flex: 1,
    padding: spacing.md,
    borderRadius: corners.panel,
    overflow: 'hidden',
    backgroundColor: colours.dark,
  },
  hint: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: corners.tile,
    backgroundColor: colours.scrim,
  },
  target: { flex: 1, margin: spacing.lg },
  aids: { flexDirection: 'row', justifyContent: 'space-between' },
  aid: { borderRadius: corners.round, backgroundColor: colours.scrim },
  lit: { backgroundColor: colours.white },
  pair: { flexDirection: 'row' },
});
