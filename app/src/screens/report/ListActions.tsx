import { isInProgress, MAX_SCAN_PHOTOS, type Scan } from '@dewprint/core/records';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '#app/app/useAppNavigation.ts';
import { ActionButton } from '#app/components/base/ActionButton.tsx';
import { Wrap } from '#app/components/base/Wrap.tsx';

export function AddPhotoButton({ scan }: { scan: Scan }) {
  const navigation = useAppNavigation();
  if (scan.photoCount >= MAX_SCAN_PHOTOS || isInProgress(scan)) return null;
  return (
    <ActionButton
      label="Add a photo"
      kind="secondary"
      compact
      style={styles.action}
      onPress={() => navigation.navigate('Scan', { addTo: scan.id })}
    />
  );
}

/** The two ways to put a misread or incomplete list right. */
export function ListActions({ scan }: { scan: Scan }) {
  const navigation = useAppNavigation();
  return (
    <Wrap>
      <AddPhotoButton scan={scan} />
      <ActionButton
        label="Correct the list"
        kind="secondary"
        compact
        disabled={isInProgress(scan)}
        style={styles.action}
        onPress={() => navigation.navigate('Correction', { scanId: scan.id })}
      />
    </Wrap>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});
