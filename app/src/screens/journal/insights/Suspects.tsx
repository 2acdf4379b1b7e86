import { describeAlike, describeSuspect, LEAD_TITLES, type Suspect } from '@dewprint/core/insights';
import { listOf } from '@dewprint/core/text';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '#app/components/base/Icon.tsx';
import { Panel } from '#app/components/base/Panel.tsx';
import { RowList } from '#app/components/base/RowList.tsx';
import { Section } from '#app/components/base/Section.tsx';
import { StatusPill } from '#app/components/base/StatusPill.tsx';
import { Text } from '#app/components/base/Text.tsx';
import { Touchable } from '#app/components/base/Touchable.tsx';
import { Wrap } from '#app/components/base/Wrap.tsx';
import { AvoidButton } from '#app/components/domain/AvoidButton.tsx';
import { LEAD_TONES } from '#app/journal/looks.ts';
import { spacing } from '#app/theme/index.ts';
import { NotEnoughData } from './NotEnoughData.tsx';

const MOST_PRODUCTS = 5;
const ADVICE =
  'When you log a reaction, link the scanned product that you suspect. Its ingredients are then set against those of the products that you tick without trouble.';

export function Suspects({ suspects }: { suspects: readonly Suspect[] }) {
  return (
    <Section title="Suspect ingredients" hint="Leads only. A patch test can confirm an allergy.">
      {suspects.length ? (
        <Panel tight testID="suspects">
          <RowList>
            {suspects.map((suspect, place) => (
              <SuspectRow key={suspect.key} suspect={suspect} startsOpen={place === 0} />
            ))}
          </RowList>
        </Panel>
      ) : (
        <NotEnoughData advice={[ADVICE]} />
      )}
    </Section>
  );
}

function SuspectRow({ suspect, startsOpen }: { suspect: Suspect; startsOpen: boolean }) {
  const [isOpen, setOpen] = useState(startsOpen);
  const { name, lead, reputation, blamedIn, toleratedIn } = suspect;
  const alike = describeAlike(suspect);
  return (
    <View>
      <Touchable aria-expanded={isOpen} onPress={() => setOpen(!isOpen)} style={styles.head}>
        <Wrap style={styles.titles}>
          <View style={styles.name}>
            <Text variant="heading">{name}</Text>
            {reputation && (
              <Text variant="caption" ink="secondary">
                {reputation}
              </Text>
            )}
          </View>
          <StatusPill tone={LEAD_TONES[lead]} label={LEAD_TITLES[lead]} />
        </Wrap>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} ink="secondary" />
      </Touchable>
      {isOpen && (
        <View style={styles.evidence}>
          <Text>{describeSuspect(suspect)}</Text>
          <ProductsLine title="With a reaction" names={blamedIn} />
          <ProductsLine title="Without" names={toleratedIn} />
          {alike && <Text variant="caption">{alike}</Text>}
          <AvoidButton name={name} />
        </View>
      )}
    </View>
  );
}

function ProductsLine({ title, names }: { title: string; names: readonly string[] }) {
  if (!names.length) return null;
  return (
    <Text variant="caption" ink="secondary">
      <Text variant="label">{title}: </Text>
      {listOf(names, MOST_PRODUCTS)}
    </Text>
  );
}

const styles = StyleSheet.create({
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  titles: { flex: 1, justifyContent: 'space-between' },
  name: { flexShrink: 1 },
  evidence: { gap: spacing.md, paddingBottom: spacing.lg },
});
