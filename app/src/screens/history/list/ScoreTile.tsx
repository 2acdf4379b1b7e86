import { bandTitleOf } from '@dewprint/core/history';
import type { ScanSummary } from '@dewprint/core/records';
import { bandOf } from '@dewprint/core/report';
import { StyleSheet, View } from 'react-native';
import { Icon } from '#app/components/base/Icon.tsx';
import { TONE_ICONS } from '#app/components/base/StatusPill.tsx';
import { Text } from '#app/components/base/Text.tsx';
import { corners, tones } from '#app/theme/index.ts';

export function ScoreTile({ summary }: { summary: ScanSummary }) {
  const isFirm = summary.read === 'complete';
  const tone = isFirm ? bandOf(summary.overall) : 'neutral';
  const { ink, fill } = tones[tone];
  return (
    <View style={[styles.tile, { backgroundColor: fill }]}>
      <Text variant="heading" ink={ink}>
        {summary.overall}
      </Text>
      <View style={styles.band}>
        {isFirm && <Icon name={TONE_ICONS[tone]} size={11} ink={ink} />}
        <Text variant="tiny" ink={ink} maxFontSizeMultiplier={1.4}>
          {bandTitleOf(summary)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 58,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    paddingBottom: 2,
    borderRadius: corners.tile,
  },
  band: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
