import type { Trend } from '@dewprint/core/insights';
import { listOf } from '@dewprint/core/text';
import { formatDate } from '@dewprint/core/titles';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { ListRow } from '#app/components/base/ListRow.tsx';
import { Panel } from '#app/components/base/Panel.tsx';
import { RowList } from '#app/components/base/RowList.tsx';
import { Section } from '#app/components/base/Section.tsx';
import { Text } from '#app/components/base/Text.tsx';
import { colours, corners } from '#app/theme/index.ts';

const FLAG_SIZE = 18;

function Flag({ index, style }: { index: number; style?: ViewStyle }) {
  return (
    <View style={[styles.flag, style]}>
      <Text variant="tiny" ink="onDark" allowFontScaling={false}>
        {index + 1}
      </Text>
    </View>
  );
}

/** Numbers beneath the chart's dashed lines. One that would cover the last is left out. */
export function StartFlags({ starts, width }: Pick<Trend, 'starts'> & { width: number }) {
  const flags: { index: number; left: number }[] = [];
  starts.forEach(({ place }, index) => {
    const left = place * width - FLAG_SIZE / 2;
    if (left >= (flags.at(-1)?.left ?? -Infinity) + FLAG_SIZE) flags.push({ index, left });
  });
  if (!flags.length) return null;
  return (
    <View style={styles.flags}>
      {flags.map(({ index, left }) => (
        <Flag key={index} index={index} style={{ position: 'absolute', left }} />
      ))}
    </View>
  );
}

export function StartsKey({ starts }: Pick<Trend, 'starts'>) {
  if (!starts.length) return null;
  return (
    <Section title="Products started" hint="The dashed lines on the chart.">
      <Panel tight>
        <RowList>
          {starts.map(({ date, names }, index) => (
            <ListRow
              key={date}
              leading={<Flag index={index} />}
              title={listOf(names, 3)}
              detail={formatDate(date)}
            />
          ))}
        </RowList>
      </Panel>
    </Section>
  );
}

const styles = StyleSheet.create({
  flags: { height: FLAG_SIZE },
  flag: {
    width: FLAG_SIZE,
    height: FLAG_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.round,
    backgroundColor: colours.ink,
  },
});
