import { describeSeverity, MAX_SEVERITY, tagsOf, type Entry } from '@dewprint/core/insights';
import { ENTRY_KIND_TITLES } from '@dewprint/core/titles';
import dayjs from 'dayjs';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '#app/components/base/IconTile.tsx';
import { Meter } from '#app/components/base/Meter.tsx';
import { Panel } from '#app/components/base/Panel.tsx';
import { StatusPill } from '#app/components/base/StatusPill.tsx';
import { Text } from '#app/components/base/Text.tsx';
import { Wrap } from '#app/components/base/Wrap.tsx';
import { UnsentMark } from '#app/components/domain/UnsentMark.tsx';
import { KIND_LOOKS } from '#app/journal/looks.ts';
import { spacing } from '#app/theme/index.ts';

export function EntryFacts({ entry }: { entry: Entry }) {
  const { id, kind, date, severity, note } = entry;
  const tagGroups = Object.entries(tagsOf(entry)).filter(([, tags]) => tags.length);
  return (
    <Panel style={styles.panel}>
      <View style={styles.head}>
        <IconTile {...KIND_LOOKS[kind]} size={56} />
        <View style={styles.titles}>
          <Text role="heading" variant="title">
            {ENTRY_KIND_TITLES[kind]}
          </Text>
          <Text variant="caption" ink="secondary">
            {dayjs(date).format('dddd D MMMM YYYY')}
          </Text>
        </View>
        <UnsentMark kind="journal" recordKey={id} />
      </View>
      {severity !== null && (
        <View style={styles.group}>
          <Text variant="label">{describeSeverity(severity)}</Text>
          <Meter share={severity / MAX_SEVERITY} tone={KIND_LOOKS[kind].tone} />
        </View>
      )}
      {note ? <Text selectable>{note}</Text> : null}
      {tagGroups.map(([heading, tags]) => (
        <View key={heading} style={styles.group}>
          <Text variant="label" ink="secondary">
            {heading}
          </Text>
          <Wrap>
            {tags.map((tag) => (
              <StatusPill key={tag} label={tag} />
            ))}
          </Wrap>
        </View>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.lg },
  head: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
  group: { gap: 6 },
});
