import type { Scan } from '@dewprint/core/records';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApi } from '#app/api/useApi.ts';
import { Segments } from '#app/components/base/Segments.tsx';
import { ZoomablePhoto } from '#app/components/base/ZoomablePhoto.tsx';
import { spacing } from '#app/theme/index.ts';

export function LabelPhotos({ scan }: { scan: Scan }) {
  const api = useApi();
  const [shown, setShown] = useState('0');
  const titles = Object.fromEntries(
    Array.from({ length: scan.photoCount }, (_, index) => [index, `Photo ${index + 1}`]),
  );
  return (
    <View style={styles.photos}>
      <ZoomablePhoto
        key={shown}
        label="The label"
        source={api.scans.photoSource(scan.id, Number(shown))}
      />
      {scan.photoCount > 1 && (
        <Segments label="Photo shown" titles={titles} value={shown} onChange={setShown} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  photos: { height: '42%', gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
