import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { dragFrame, type Edge } from '#app/lib/frames.ts';
import type { Frame, Size } from '#app/services/photos.ts';
import { colours } from '#app/theme/index.ts';
import { CornerBrackets } from '../CornerBrackets.tsx';

const HANDLE = 56;
const CORNERS: [Edge, Edge][] = [
  ['top', 'left'],
  ['top', 'right'],
  ['bottom', 'left'],
  ['bottom', 'right'],
];

interface Props {
  /** Of the photo, as shown. */
  size: Size;
  frame: Frame;
  onChange: (update: (frame: Frame) => Frame) => void;
}

export function CropFrame({ size, frame, onChange }: Props) {
  const drag = (edges: Edge[]) =>
    Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .onChange(({ changeX, changeY }) =>
        onChange((current) =>
          dragFrame(current, edges, changeX / size.width, changeY / size.height),
        ),
      );

  const cut = {
    left: frame.left * size.width,
    top: frame.top * size.height,
    right: (1 - frame.right) * size.width,
    bottom: (1 - frame.bottom) * size.height,
  };

  return (
    // Larger than the photo, since Android gives no touch to the part of a handle outside its parent.
    <View style={styles.reach}>
      <View style={styles.photo}>
        <View
          style={[
            styles.shade,
            {
              borderLeftWidth: cut.left,
              borderTopWidth: cut.top,
              borderRightWidth: cut.right,
              borderBottomWidth: cut.bottom,
            },
          ]}
        />
        <GestureDetector gesture={drag([])}>
          <View testID="crop-frame" style={[styles.kept, cut]}>
            <CornerBrackets />
          </View>
        </GestureDetector>
      </View>
      {CORNERS.map(([vertical, horizontal]) => (
        <GestureDetector key={vertical + horizontal} gesture={drag([vertical, horizontal])}>
          <View
            style={[
              styles.handle,
              { top: frame[vertical] * size.height, left: frame[horizontal] * size.width },
            ]}
          />
        </GestureDetector>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  reach: { position: 'absolute', inset: -HANDLE / 2 },
  photo: { position: 'absolute', inset: HANDLE / 2 },
  shade: { position: 'absolute', inset: 0, borderColor: colours.scrim },
  kept: { position: 'absolute', borderWidth: 1, borderColor: colours.white },
  handle: { position: 'absolute', width: HANDLE, height: HANDLE },
});
