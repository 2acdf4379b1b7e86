import { StyleSheet, View } from 'react-native';
import { Icon } from '#app/components/base/Icon.tsx';
import { Text } from '#app/components/base/Text.tsx';
import { ZoomablePhoto } from '#app/components/base/ZoomablePhoto.tsx';
import { useIsConnected } from '#app/hooks/useIsConnected.ts';
import { useEntryPhoto } from '#app/journal/photoFiles.ts';
import { colours, corners, spacing } from '#app/theme/index.ts';

interface Props {
  entryId: string;
  photoId: string;
  label: string;
}

export function WholePhoto({ entryId, photoId, label }: Props) {
  const uri = useEntryPhoto(entryId, photoId);
  const isConnected = useIsConnected();
  if (uri) return <ZoomablePhoto key={uri} source={{ uri }} label={label} />;
  return (
    <View style={styles.absent}>
      <Icon name="cloud-download-outline" ink="onDarkSecondary" />
      <Text variant="caption" ink="onDarkSecondary" centred>
        {isConnected
          ? 'Fetching this photo. It arrives once the phone that took it has sent it.'
          : 'Connect to fetch this photo.'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  absent: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: corners.tile,
    backgroundColor: colours.dark,
  },
});
