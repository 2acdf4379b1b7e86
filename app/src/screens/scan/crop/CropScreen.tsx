import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ScreenProps } from '#app/app/routes.ts';
import { ActionButton } from '#app/components/base/ActionButton.tsx';
import { IconButton } from '#app/components/base/IconButton.tsx';
import { FailureNotice } from '#app/components/base/Notice.tsx';
import { Screen } from '#app/components/base/Screen.tsx';
import { Text } from '#app/components/base/Text.tsx';
import { turnFrame, WHOLE_FRAME } from '#app/lib/frames.ts';
import { useServices } from '#app/services/index.ts';
import { spacing } from '#app/theme/index.ts';
import { usePhotoDraft } from '../usePhotoDraft.ts';
import { FittedBox } from '../FittedBox.tsx';
import { CropFrame } from './CropFrame.tsx';

export function CropScreen({ navigation, route }: ScreenProps<'Crop'>) {
  const { addTo } = route.params;
  const { photos } = useServices();
  const draft = usePhotoDraft(addTo);
  const [photo, setPhoto] = useState(route.params.photo);
  const [frame, setFrame] = useState(WHOLE_FRAME);

  // On iOS a drag of the frame would otherwise swipe back.
  useEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);

  const turning = useMutation({
    mutationFn: () => photos.turnClockwise(photo),
    onSuccess: (turned) => {
      setPhoto(turned);
      setFrame(turnFrame);
    },
  });

  const backToCamera = () => navigation.popTo('Scan', { addTo });
  const keeping = useMutation<string, Error, 'read' | 'another'>({
    mutationFn: async () => draft.add((await photos.prepare(photo, frame)).uri),
    onSuccess: (scanId, next) => {
      if (!navigation.isFocused()) return;
      if (next === 'another') return backToCamera();
      navigation.replace('Processing', { scanId, start: addTo ? 'morePhotos' : 'photos' });
    },
  });
  const isWorking = turning.isPending || keeping.isPending;

  return (
    <Screen
      title="Crop the photo"
      ground="dark"
      scrolls={false}
      actions={
        <IconButton
          icon="refresh-outline"
          label="Rotate"
          ink="onDark"
          disabled={isWorking}
          onPress={turning.mutate}
        />
      }
      footer={
        <>
          <FailureNotice error={keeping.error ?? turning.error} />
          {draft.room > 1 && (
            <ActionButton
              label="Keep and add another side"
              icon="add"
              kind="onDark"
              compact
              disabled={isWorking}
              onPress={() => keeping.mutate('another')}
            />
          )}
          <View style={styles.pair}>
            <ActionButton
              label="Retake"
              kind="onDark"
              disabled={isWorking}
              onPress={backToCamera}
              style={styles.half}
            />
            <ActionButton
              label="Confirm"
              busy={isWorking}
              onPress={() => keeping.mutate('read')}
              style={styles.half}
            />
          </View>
        </>
      }
    >
      <FittedBox shape={photo} margin={spacing.xxl}>
        {(size) => (
          <>
            <Image
              source={{ uri: photo.uri }}
              accessibilityLabel="Your photo"
              cachePolicy="none"
              contentFit="contain"
              style={size}
            />
            <CropFrame size={size} frame={frame} onChange={setFrame} />
          </>
        )}
      </FittedBox>
      <Text variant="caption" ink="onDarkSecondary" centred style={styles.hint}>
        Keep the whole list in, with a margin. If it wraps round the pack, add another side.
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: spacing.sm },
  half: { flex: 1 },
  hint: { paddingHorizontal: spacing.xxl },
});
