import type { Entry } from '@dewprint/core/insights';
import { countOf } from '@dewprint/core/text';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '#app/app/useAppNavigation.ts';
import { ActionButton } from '#app/components/base/ActionButton.tsx';
import { Notice } from '#app/components/base/Notice.tsx';
import { Section } from '#app/components/base/Section.tsx';
import { Touchable } from '#app/components/base/Touchable.tsx';
import { usePhotoQueue, useWaitingPhotos } from '#app/journal/waitingPhotos.ts';
import { trySaving } from '#app/lib/trySaving.ts';
import { spacing } from '#app/theme/index.ts';
import { PhotoTile } from '../photos/PhotoTile.tsx';

export function EntryPhotos({ entry: { id: entryId, photoIds } }: { entry: Entry }) {
  const navigation = useAppNavigation();
  const { put } = usePhotoQueue();
  const waiting = useWaitingPhotos().filter((photo) => photo.entryId === entryId);
  const refused = waiting.find(({ refusal }) => refusal);
  if (!photoIds.length) return null;

  return (
    <Section
      title="Photos"
      hint={waiting.length ? `${countOf(waiting.length, 'photo')} not sent yet` : undefined}
    >
      <View style={styles.row}>
        {photoIds.map((photoId, index) => (
          <Touchable
            key={photoId}
            aria-label={`Open photo ${index + 1}`}
            onPress={() => navigation.navigate('EntryPhoto', { entryId, photoId })}
            style={styles.photo}
          >
            <PhotoTile entryId={entryId} photoId={photoId} size="100%" />
          </Touchable>
        ))}
      </View>
      {refused && (
        <Notice tone="mixed" title="A photo is only on this phone" detail={refused.refusal}>
          <ActionButton
            label="Send it again"
            kind="secondary"
            compact
            onPress={() => trySaving(() => put([refused.photoId]))}
          />
        </Notice>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  photo: { flex: 1, maxWidth: '40%' },
});
