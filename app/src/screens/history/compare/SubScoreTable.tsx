import { subScoreOf, type Candidate } from '@dewprint/core/history';
import { bandOf, SUB_SCORE_KEYS, SUB_SCORE_TITLES, type SubScoreKey } from '@dewprint/core/report';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '#app/app/useAppNavigation.ts';
import { Meter } from '#app/components/base/Meter.tsx';
import { Panel } from '#app/components/base/Panel.tsx';
import { RowList } from '#app/components/base/RowList.tsx';
import { Section } from '#app/components/base/Section.tsx';
import { Text } from '#app/components/base/Text.tsx';
import { Touchable } from '#app/components/base/Touchable.tsx';
import { spacing } from '#app/theme/index.ts';

export function SubScoreTable({ candidates }: { candidates: readonly Candidate[] }) {
  const hasGaps = candidates.some(({ report }) =>
    report.subScores.some(({ score }) => score === null),
  );
  const meaning = hasGaps ? 'Higher is better, and a dash is not assessed.' : 'Higher is better.';
  return (
    <Section title="Sub-scores" hint={`${meaning} Tap one to see why.`}>
      <Panel tight>
        <RowList>
          {SUB_SCORE_KEYS.map((key) => (
            <View key={key} style={styles.row}>
              <Text variant="strong">{SUB_SCORE_TITLES[key]}</Text>
              <View style={styles.cells}>
                {candidates.map((candidate) => (
                  <Cell key={candidate.letter} candidate={candidate} subScore={key} />
                ))}
              </View>
            </View>
          ))}
        </RowList>
      </Panel>
    </Section>
  );
}

function Cell({ candidate, subScore }: { candidate: Candidate; subScore: SubScoreKey }) {
  const navigation = useAppNavigation();
  const { letter, title, scan, report } = candidate;
  const score = subScoreOf(report, subScore);
  const isFirm = report.read === 'complete';
  const spoken = score === null ? 'not assessed' : `${score}${isFirm ? '' : ', provisional'}`;
  return (
    <Touchable
      aria-label={`${SUB_SCORE_TITLES[subScore]} of ${title}: ${spoken}`}
      onPress={() => navigation.push('SubScore', { scanId: scan.id, key: subScore })}
      style={styles.cell}
    >
      <View style={styles.figures}>
        <Text variant="label" ink="secondary">
          {letter}
        </Text>
        <Text variant="strong">{score ?? '—'}</Text>
      </View>
      <Meter share={(score ?? 0) / 100} tone={isFirm ? bandOf(score ?? 0) : 'neutral'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: spacing.md, paddingBottom: spacing.xs },
  cells: { flexDirection: 'row', gap: spacing.lg },
  cell: { flex: 1, justifyContent: 'flex-end', gap: spacing.xs, paddingBottom: spacing.md },
  figures: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
