import { bandOf, shareOfOverall, SUB_SCORE_TITLES } from '@dewprint/core/report';
import { BAND_TITLES } from '@dewprint/core/titles';
import { StyleSheet, View } from 'react-native';
import type { ScreenProps } from '#app/app/routes.ts';
import { IconTile } from '#app/components/base/IconTile.tsx';
import { Meter } from '#app/components/base/Meter.tsx';
import { Panel } from '#app/components/base/Panel.tsx';
import { Screen } from '#app/components/base/Screen.tsx';
import { Section } from '#app/components/base/Section.tsx';
import { StatusPill } from '#app/components/base/StatusPill.tsx';
import { Text } from '#app/components/base/Text.tsx';
import { Disclaimer } from '#app/components/domain/Disclaimer.tsx';
import { spacing } from '#app/theme/index.ts';
import { NoReportScreen } from '../NoReportScreen.tsx';
import { SUB_SCORE_ICONS, SUB_SCORE_MEANINGS } from '../titles.ts';
import { useOpenReport } from '../useOpenReport.ts';
import { FactorList } from './FactorList.tsx';
import { NextStep } from './NextStep.tsx';

export function SubScoreScreen({ route }: ScreenProps<'SubScore'>) {
  const open = useOpenReport(route.params.scanId);
  const subScore = open?.report.subScores.find(({ key }) => key === route.params.key);
  if (!open || !subScore) return <NoReportScreen />;

  const { scan, report } = open;
  const { key, score, reason, factors } = subScore;
  return (
    <Screen title={SUB_SCORE_TITLES[key]}>
      <Panel>
        <Text variant="label" ink="secondary">
          {report.read === 'partial' ? `${scan.productName} · provisional` : scan.productName}
        </Text>
        <View style={styles.head}>
          <IconTile icon={SUB_SCORE_ICONS[key]} size={48} />
          <Text variant={score === null ? 'title' : 'figure'} style={styles.score}>
            {score ?? 'Not assessed'}
          </Text>
          {score !== null && (
            <View>
              <StatusPill tone={bandOf(score)} label={BAND_TITLES[bandOf(score)]} />
            </View>
          )}
        </View>
        {score !== null && <Meter share={score / 100} tone={bandOf(score)} />}
        <Text>{reason}</Text>
        <Text variant="caption" ink="secondary">
          {SUB_SCORE_MEANINGS[key]}{' '}
          {score === null
            ? 'For now it is left out of the overall score.'
            : `It makes up ${shareOfOverall(report.subScores, key)}% of the overall score.`}
        </Text>
        <NextStep {...open} subScore={subScore} />
      </Panel>
      {score !== null && (
        <Section title="What moved it">
          <FactorList report={report} score={score} factors={factors} />
        </Section>
      )}
      <Disclaimer />
    </Screen>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  score: { flexGrow: 1 },
});
