import { bandOf, SUB_SCORE_TITLES, type SubScore } from '@dewprint/core/report';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '#app/app/useAppNavigation.ts';
import { Icon } from '#app/components/base/Icon.tsx';
import { Meter } from '#app/components/base/Meter.tsx';
import { Panel } from '#app/components/base/Panel.tsx';
import { RowList } from '#app/components/base/RowList.tsx';
import { Section } from '#app/components/base/Section.tsx';
import { StatusPill } from '#app/components/base/StatusPill.tsx';
import { Text } from '#app/components/base/Text.tsx';
import { Touchable } from '#app/components/base/Touchable.tsx';
import { Wrap } from '#app/components/base/Wrap.tsx';
import { ScorePill } from '#app/components/domain/ScorePill.tsx';
import { spacing } from '#app/theme/index.ts';
import { SUB_SCORE_ICONS } from '../titles.ts';
import type { OpenReport } from '../useOpenReport.ts';

function SubScoreRow({ scanId, subScore }: { scanId: string; subScore: SubScore }) {
  const navigation = useAppNavigation();
  const { key, score, reason } = subScore;
  return (
    <Touchable style={styles.row} onPress={() => navigation.push('SubScore', { scanId, key })}>
      <Wrap style={styles.head}>
        <View style={[styles.line, styles.shrinks]}>
          <Icon name={SUB_SCORE_ICONS[key]} size={20} ink="accent" />
          <Text variant="strong" style={styles.shrinks}>
            {SUB_SCORE_TITLES[key]}
          </Text>
        </View>
        {score === null ? (
          <StatusPill tone="neutral" label="Not assessed" />
        ) : (
          <ScorePill score={score} />
        )}
      </Wrap>
      {score !== null && <Meter share={score / 100} tone={bandOf(score)} />}
      <View style={styles.line}>
        <Text variant="caption" ink="secondary" style={styles.fill}>
          {reason}
        </Text>
        <Icon name="chevron-forward" size={18} ink="secondary" />
      </View>
    </Touchable>
  );
}

export function SubScores({ report }: OpenReport) {
  return (
    <Section title="How it scored" hint="Higher is better. Tap one to see why.">
      <Panel tight>
        <RowList>
          {report.subScores.map((subScore) => (
            <SubScoreRow key={subScore.key} scanId={report.scanId} subScore={subScore} />
          ))}
        </RowList>
      </Panel>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingVertical: spacing.lg },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  head: { justifyContent: 'space-between' },
  shrinks: { flexShrink: 1 },
  fill: { flex: 1 },
});
