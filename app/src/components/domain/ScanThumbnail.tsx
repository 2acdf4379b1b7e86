import type { Category, Scan } from '@dewprint/core/records';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { useApi } from '#app/api/useApi.ts';
import type { IconName } from '#app/components/base/Icon.tsx';
import { IconTile } from '#app/components/base/IconTile.tsx';
import { thumbnailName } from '#app/history/thumbnails.ts';
import { useStoredPhoto } from '#app/hooks/useStoredPhoto.ts';

const CATEGORY_ICONS: Record<Category, IconName> = {
  cleanser: 'water-outline',
  serum: 'eyedrop-outline',
  moisturizer: 'leaf-outline',
  sunscreen: 'sunny-outline',
  treatment: 'sparkles-outline',
  other: 'flask-outline',
};

interface Props {
  scan: Pick<Scan, 'id' | 'photoCount' | 'category'>;
  size?: number;
}

/** The category's icon shows for a typed list, and until the photo is there. */
export function ScanThumbnail({ scan, size = 56 }: Props) {
  return (
    <View>
      <IconTile icon={CATEGORY_ICONS[scan.category]} size={size} />
      {scan.photoCount > 0 && <Photo scanId={scan.id} size={size} />}
    </View>
  );
}

function Photo({ scanId, size }: { scanId: string; size: number }) {
  const api = useApi();
  const uri = useStoredPhoto(thumbnailName(scanId), api.scans.thumbnailSource(scanId));
  return (
    <Image
      source={uri}
      accessibilityLabel=""
      recyclingKey={scanId}
      cachePolicy="memory"
      style={[styles.photo, { width: size, height: size, borderRadius: size / 3 }]}
    />
  );
}

const styles = StyleSheet.create({ photo: { position: 'absolute' } });
