import type { Category, Scan } from '@dewprint/core/records';
import { Image } from 'expo-image';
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

export function ScanThumbnail({ scan, size = 56 }: Props) {
  const api = useApi();
  const uri = useStoredPhoto(
    thumbnailName(scan.id),
    scan.photoCount > 0 ? api.scans.thumbnailSource(scan.id) : null,
  );
  if (!uri) return <IconTile icon={CATEGORY_ICONS[scan.category]} size={size} />;
  return (
    <Image
      source={{ uri }}
      accessibilityLabel=""
      recyclingKey={scan.id}
      cachePolicy="memory"
      style={{ width: size, height: size, borderRadius: size / 3 }}
    />
  );
}
