import { MAX_SEVERITY, type Period, type Trend } from '@dewprint/core/insights';
import type { EntryKind } from '@dewprint/core/records';
import { ENTRY_KIND_TITLES, formatDate } from '@dewprint/core/titles';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '#app/components/base/Text.tsx';
import { Wrap } from '#app/components/base/Wrap.tsx';
import { BarStrip, type Bar } from '#app/components/chart/BarStrip.tsx';
import { KIND_LOOKS, KINDS_IN_ORDER } from '#app/journal/looks.ts';
import { colours, corners, spacing, tones } from '#app/theme/index.ts';
import { StartFlags } from './starts.tsx';

interface Strip {
  title: string;
  height: number;
  figure: (period: Period) => string;
  bar: (period: Period) => Bar;
}

const colourOf = (kind: EntryKind) => tones[KIND_LOOKS[kind].tone].mark;

const STRIPS: Strip[] = [
  {
    title: 'Days logged',
    height: 84,
    figure: ({ loggedDays, days }) => `${loggedDays} of ${days}`,
    bar: ({ daysByKind, days }) =>
      KINDS_IN_ORDER.map((kind) => ({ share: daysByKind[kind] / days, colour: colourOf(kind) })),
  },
  {
    title: 'Mean severity',
    height: 52,
    figure: ({ severity }) => (severity ? `${severity.toFixed(1)} of ${MAX_SEVERITY}` : '—'),
    bar: ({ severity }) => [{ share: severity / MAX_SEVERITY, colour: colours.pink }],
  },
  {
    title: 'Routine adherence',
    height: 52,
    figure: ({ adherence }) => (adherence === null ? '—' : `${adherence}%`),
    bar: ({ adherence }) => [{ share: (adherence ?? 0) / 100, colour: colours.outline }],
  },
];

const describeBars = ({ title, figure }: Strip, bars: readonly Period[]): string =>
  `${title}. ${bars.map((bar) => `${formatDate(bar.from)}: ${figure(bar)}`).join('. ')}`;

export function TrendChart({ trend }: { trend: Trend }) {
  const [width, setWidth] = useState(0);
  const marks = trend.starts.map(({ place }) => place);
  return (
    <View style={styles.chart} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <Wrap aria-hidden style={styles.legend}>
        {KINDS_IN_ORDER.map((kind) => (
          <View key={kind} style={styles.key}>
            <View style={[styles.swatch, { backgroundColor: colourOf(kind) }]} />
            <Text variant="tiny">{ENTRY_KIND_TITLES[kind]}</Text>
          </View>
        ))}
      </Wrap>
      {STRIPS.map((strip) => (
        <View key={strip.title} style={styles.strip}>
          <Wrap style={styles.ends}>
            <Text variant="label" ink="secondary">
              {strip.title}
            </Text>
            <Text variant="label">{strip.figure(trend)}</Text>
          </Wrap>
          <View
            accessible
            role="img"
            aria-label={describeBars(strip, trend.bars)}
            style={{ height: strip.height }}
          >
            {width > 0 && (
              <BarStrip
                bars={trend.bars.map(strip.bar)}
                width={width}
                height={strip.height}
                marks={marks}
              />
            )}
          </View>
        </View>
      ))}
      <View aria-hidden style={styles.axis}>
        <StartFlags starts={trend.starts} width={width} />
        <Wrap style={styles.ends}>
          {[trend.from, trend.to].map((day) => (
            <Text key={day} variant="tiny" ink="secondary">
              {formatDate(day)}
            </Text>
          ))}
        </Wrap>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.md },
  legend: { columnGap: spacing.md, rowGap: spacing.xs },
  key: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  swatch: { width: 10, height: 10, borderRadius: corners.round },
  strip: { gap: spacing.xs },
  ends: { justifyContent: 'space-between' },
  axis: { gap: spacing.xs, marginTop: -spacing.sm },
});
