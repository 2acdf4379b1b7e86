import { bandOf } from '@dewprint/core/report';
import { BAND_TITLES } from '@dewprint/core/titles';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { Panel } from '#app/components/base/Panel.tsx';
import { StatusPill } from '#app/components/base/StatusPill.tsx';
import { Text } from '#app/components/base/Text.tsx';
import { Wrap } from '#app/components/base/Wrap.tsx';
import { ScoreGauge } from '#app/components/chart/ScoreGauge.tsx';
import { corners, gradients, spacing } from '#app/theme/index.ts';
import type { OpenReport } from '../useOpenReport.ts';

export function ScoreCard({ report, avoidance }: OpenReport) {
  const band = bandOf(report.overall);
  return (
    <Panel>
      <View style={styles.gauge}>
        <ScoreGauge score={report.overall} />
      </View>
      <Wrap style={styles.pills}>
        <StatusPill tone={band} label={BAND_TITLES[band]} />
        {report.read === 'partial' && <StatusPill tone="neutral" label="Provisional score" />}
      </Wrap>
      <LinearGradient {...gradients.soft} style={styles.verdict}>
        {avoidance.state !== 'none' && (
          <Text variant="label" ink="accent">
            Leaving aside what you avoid
          </Text>
        )}
        <Text>{report.verdict}</Text>
      </LinearGradient>
    </Panel>
  );
}

const styles = StyleSheet.create({
  gauge: { alignItems: 'center' },
  pills: { justifyContent: 'center' },
  verdict: { gap: spacing.xs, padding: spacing.lg, borderRadius: corners.tile },
});
