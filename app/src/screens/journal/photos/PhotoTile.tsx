import { Image } from 'expo-image';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { Icon } from '#app/components/base/Icon.tsx';
import { useEntryPhoto } from '#app/journal/photoFiles.ts';
import { colours, corners } from '#app/theme/index.ts';

interface Props {
  entryId: string | undefined;
  photoId: string;
  size: DimensionValue;
}

/** A square crop of a photo. Whatever holds it gives it a label. */
export function PhotoTile({ entryId, photoId, size }: Props) {
  const uri = useEntryPhoto(entryId, photoId);
  return (
    <View style={[styles.tile, { width: size }]}>
      {uri ? (
        <Image
          source={{ uri }}
          accessibilityLabel=""
          recyclingKey={photoId}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="image-outline" ink="secondary" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.tile,
    overflow: 'hidden',
    backgroundColor: colours.soft,
  },
});
