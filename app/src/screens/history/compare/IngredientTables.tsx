import {
  ingredientTable,
  type Candidate,
  type IngredientLine,
  type Presence,
} from '@dewprint/core/history';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '#app/components/base/Icon.tsx';
import { Panel } from '#app/components/base/Panel.tsx';
import { Section } from '#app/components/base/Section.tsx';
import { StatusPill } from '#app/components/base/StatusPill.tsx';
import { Text } from '#app/components/base/Text.tsx';
import { Wrap } from '#app/components/base/Wrap.tsx';
import { ShortList } from '#app/history/ShortList.tsx';
import { inMixedCase } from '#app/lib/inMixedCase.ts';
import { LetterBadge } from './LetterBadge.tsx';

const DIFFERENCES_AT_FIRST = 24;
const PRESENCE_WORDS: Record<Presence, string> = {
  listed: 'in',
  absent: 'not in',
  unknown: 'may be in',
};

export function IngredientTables({ candidates }: { candidates: readonly Candidate[] }) {
  const { shared, differing } = useMemo(() => ingredientTable(candidates), [candidates]);
  const isWhole = candidates.every(({ report }) => report.read === 'complete');
  const hasUnknowns = differing.some(({ presence }) => presence.includes('unknown'));
  const nothing = (
    <Panel>
      <Text ink="secondary">{isWhole ? 'None' : 'None in what was read'}</Text>
    </Panel>
  );
  return (
    <>
      <Section
        title="Differing ingredients"
        hint={hasUnknowns ? '“?” means that we can’t tell from what was read.' : undefined}
        trailing={<StatusPill label={`${differing.length}`} />}
      >
        {differing.length ? (
          <ShortList
            items={differing}
            firstRows={DIFFERENCES_AT_FIRST}
            renderRow={(line) => <Difference key={line.key} line={line} candidates={candidates} />}
          />
        ) : (
          nothing
        )}
      </Section>
      <Section title="Shared ingredients" trailing={<StatusPill label={`${shared.length}`} />}>
        {shared.length ? (
          <Panel>
            <Wrap>
              {shared.map(({ key, name, avoided }) => (
                <StatusPill
                  key={key}
                  label={inMixedCase(name)}
                  tone={avoided ? 'poor' : 'neutral'}
                />
              ))}
            </Wrap>
          </Panel>
        ) : (
          nothing
        )}
      </Section>
    </>
  );
}

function Difference(props: { line: IngredientLine; candidates: readonly Candidate[] }) {
  const { name, avoided, presence } = props.line;
  const cells = props.candidates.map(({ letter }, at) => ({
    letter,
    presence: presence[at] ?? 'unknown',
  }));
  const places = cells.map((cell) => `${PRESENCE_WORDS[cell.presence]} ${cell.letter}`);
  return (
    <View
      accessible
      role="group"
      aria-label={`${name}${avoided ? ', which you avoid' : ''}: ${places.join(', ')}`}
      style={styles.line}
    >
      {avoided && <Icon name="warning" size={16} ink="poor" />}
      <Text ink={avoided ? 'poor' : 'ink'} style={styles.name}>
        {inMixedCase(name)}
      </Text>
      {cells.map((cell) => (
        <LetterBadge key={cell.letter} {...cell} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingVertical: 10 },
  name: { flex: 1 },
});
