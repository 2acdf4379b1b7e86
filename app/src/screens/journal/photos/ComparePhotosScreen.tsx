import { daysBetween } from '@dewprint/core/calendar';
import { SEVERITY_TITLES, type Entry } from '@dewprint/core/insights';
import { compareText, countOf } from '@dewprint/core/text';
import { ENTRY_KIND_TITLES, formatDate } from '@dewprint/core/titles';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ScreenProps } from '#app/app/routes.ts';
import { ActionButton } from '#app/components/base/ActionButton.tsx';
import { Screen } from '#app/components/base/Screen.tsx';
import { Segments } from '#app/components/base/Segments.tsx';
import { Text } from '#app/components/base/Text.tsx';
import { EmptyView } from '#app/components/state/EmptyView.tsx';
import { useEntries } from '#app/journal/deletion.ts';
import { KIND_LOOKS } from '#app/journal/looks.ts';
import { spacing, tones } from '#app/theme/index.ts';
import { FilmStrip, type DatedPhoto } from './FilmStrip.tsx';
import { WholePhoto } from './WholePhoto.tsx';

const SIDES = { left: 'Change left', right: 'Change right' };
type Side = keyof typeof SIDES;

const newestFirst = (entries: readonly Entry[]): DatedPhoto[] =>
  entries
    .flatMap((entry) => entry.photoIds.map((photoId) => ({ entry, photoId })))
    .sort((a, b) => compareText(b.entry.date, a.entry.date));

export function ComparePhotosScreen({ route, navigation }: ScreenProps<'ComparePhotos'>) {
  const entries = useEntries();
  const photos = useMemo(() => newestFirst(entries), [entries]);
  const [side, setSide] = useState<Side>(route.params ? 'right' : 'left');
  const [picked, setPicked] = useState<Partial<Record<Side, string>>>({
    left: route.params?.photoId,
  });
  const pickedFor = (wanted: Side) => photos.find(({ photoId }) => photoId === picked[wanted]);
  const left = pickedFor('left') ?? photos.at(-1);
  const right = pickedFor('right') ?? photos.find((photo) => photo !== left);

  if (!left || !right) {
    return (
      <Screen title="Compare photos">
        <EmptyView
          icon="images-outline"
          title="Two photos are needed"
          detail="Add photos to your entries, in the same light and from the same angle, to see how your skin changes."
        >
          <ActionButton label="Add entry" onPress={() => navigation.navigate('EntryForm')} />
        </EmptyView>
      </Screen>
    );
  }

  const daysApart = Math.abs(daysBetween(left.entry.date, right.entry.date));
  const shown = { left: left.photoId, right: right.photoId };
  return (
    <Screen
      title="Compare photos"
      scrolls={false}
      footer={
        <>
          <Segments label="Side to change" titles={SIDES} value={side} onChange={setSide} />
          <FilmStrip
            photos={photos}
            chosenId={shown[side]}
            onChoose={(photoId) => setPicked({ ...shown, [side]: photoId })}
          />
        </>
      }
    >
      <View style={styles.middle}>
        <Text variant="heading" centred>
          {daysApart ? `${countOf(daysApart, 'day')} apart` : 'The same day'}
        </Text>
        <View style={styles.pair}>
          <Pane {...left} />
          <Pane {...right} />
        </View>
      </View>
    </Screen>
  );
}

function Pane({ entry: { id, kind, date, severity }, photoId }: DatedPhoto) {
  return (
    <View style={styles.pane}>
      <WholePhoto entryId={id} photoId={photoId} label={`Photo of ${formatDate(date)}`} />
      <Text variant="strong" centred style={styles.date}>
        {formatDate(date)}
      </Text>
      <Text variant="label" ink={tones[KIND_LOOKS[kind].tone].ink} centred numberOfLines={1}>
        {ENTRY_KIND_TITLES[kind]}
      </Text>
      <Text variant="caption" ink="secondary" centred numberOfLines={1}>
        {/* A blank line keeps the two photos the same height. */}
        {severity === null ? '\u00a0' : SEVERITY_TITLES[severity - 1]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  middle: { flex: 1, justifyContent: 'center', gap: spacing.md, padding: spacing.sm },
  pair: { flex: 1, flexDirection: 'row', gap: spacing.xs, maxHeight: 400 },
  pane: { flex: 1 },
  date: { marginTop: spacing.sm },
});
