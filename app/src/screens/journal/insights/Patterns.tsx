import {
  describePattern,
  patternCaveats,
  patternTitle,
  whatWouldHelp,
  type Pattern,
  type PatternSearch,
} from '@dewprint/core/insights';
import { StyleSheet, View } from 'react-native';
import { Meter } from '#app/components/base/Meter.tsx';
import { Panel } from '#app/components/base/Panel.tsx';
import { Section } from '#app/components/base/Section.tsx';
import { Text } from '#app/components/base/Text.tsx';
import { Wrap } from '#app/components/base/Wrap.tsx';
import { KIND_LOOKS } from '#app/journal/looks.ts';
import { spacing, type Tone } from '#app/theme/index.ts';
import { ProductRow } from '../ProductRow.tsx';
import { NotEnoughData } from './NotEnoughData.tsx';

export function Patterns({ search }: { search: PatternSearch }) {
  return (
    <Section title="Delayed patterns" hint="Entries up to three days after a ticked step.">
      {search.patterns.map((pattern) => (
        <PatternCard key={`${pattern.stepIds[0]} ${pattern.kind}`} pattern={pattern} />
      ))}
      {search.patterns.length === 0 && <NotEnoughData advice={whatWouldHelp(search)} />}
    </Section>
  );
}

function PatternCard({ pattern }: { pattern: Pattern }) {
  const { name, scanId, kind, delay, after, without } = pattern;
  return (
    <Panel tight>
      <ProductRow scanId={scanId} name={name} detail={patternTitle(pattern)} />
      <View style={styles.body}>
        <Text>{describePattern(pattern)}</Text>
        <ShareBar title={delay ? 'After it' : 'With it'} tone={KIND_LOOKS[kind].tone} {...after} />
        <ShareBar title="Without it" tone="neutral" {...without} />
        <Text variant="caption" ink="secondary">
          {patternCaveats(pattern)}
        </Text>
      </View>
    </Panel>
  );
}

function ShareBar({ title, tone, logged, days }: Pattern['after'] & { title: string; tone: Tone }) {
  return (
    <View style={styles.bar}>
      <Wrap style={styles.ends}>
        <Text variant="label">{title}</Text>
        <Text variant="label">{Math.round((100 * logged) / days)}% of days</Text>
      </Wrap>
      <Meter share={logged / days} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.md, paddingBottom: spacing.lg },
  bar: { gap: spacing.xs },
  ends: { justifyContent: 'space-between' },
});
