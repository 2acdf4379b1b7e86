import { addDays } from '@dewprint/core/calendar';
import {
  gatherSummary,
  summaryCsv,
  summaryText,
  TREND_RANGES,
  type TrendRange,
} from '@dewprint/core/insights';
import { countOf, listOf } from '@dewprint/core/text';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { ActionButton } from '#app/components/base/ActionButton.tsx';
import { Panel } from '#app/components/base/Panel.tsx';
import { Screen } from '#app/components/base/Screen.tsx';
import { Section } from '#app/components/base/Section.tsx';
import { Text } from '#app/components/base/Text.tsx';
import { Wrap } from '#app/components/base/Wrap.tsx';
import { useServices } from '#app/services/index.ts';
import { showSnackbar } from '#app/store/overlays.ts';
import { useSkinContext } from '#app/store/records/index.ts';
import { DayField } from './DayField.tsx';
import { RangeChips } from './RangeChips.tsx';

const PREVIEW_LENGTH = 4000;
/** Android hands shared text over through a buffer of about 1 MB, so a longer one goes as a file. */
const LONGEST_MESSAGE = 100_000;

export function SummaryScreen() {
  const { sharing } = useServices();
  const context = useSkinContext();
  const { today } = context;
  const startOf = (range: TrendRange) => addDays(today, 1 - TREND_RANGES[range].days);
  const [{ from, to }, setRange] = useState({ from: startOf('quarter'), to: today });
  const summary = useMemo(() => gatherSummary(context, from, to), [context, from, to]);
  const text = useMemo(() => summaryText(summary), [summary]);

  const shareFile = (extension: string, mimeType: string, content: string) =>
    sharing.file({ name: `skin-journal-${from}-to-${to}.${extension}`, mimeType, content });
  const shareCsv = () => shareFile('csv', 'text/csv', summaryCsv(summary));
  const shareText = () =>
    text.length > LONGEST_MESSAGE ? shareFile('txt', 'text/plain', text) : sharing.text(text);
  const attempt = (share: () => Promise<void>) =>
    void share().catch(() => showSnackbar('The summary could not be shared. Try again.'));

  return (
    <Screen
      title="Summary"
      footer={
        <Wrap>
          <ActionButton
            label="Share CSV"
            kind="secondary"
            onPress={() => attempt(shareCsv)}
            style={styles.button}
          />
          <ActionButton
            label="Share text"
            onPress={() => attempt(shareText)}
            style={styles.button}
          />
        </Wrap>
      }
    >
      <Text ink="secondary">Choose the dates to show a dermatologist.</Text>
      <RangeChips
        isChosen={(range) => from === startOf(range) && to === today}
        onChoose={(range) => setRange({ from: startOf(range), to: today })}
      />
      <Panel>
        <DayField
          label="From"
          value={from}
          latest={to}
          onChange={(day) => setRange({ from: day, to })}
        />
        <DayField
          label="To"
          value={to}
          latest={today}
          onChange={(day) => setRange({ from: day < from ? day : from, to: day })}
        />
      </Panel>
      <Section
        title="Preview"
        hint={`${listOf([
          countOf(summary.entries.length, 'entry', 'entries'),
          countOf(summary.uses.length, 'product'),
          countOf(summary.suspects.length, 'suspect'),
        ])}. Photos are not included.`}
      >
        <Panel>
          <Text variant="caption" selectable>
            {text.length > PREVIEW_LENGTH
              ? `${text.slice(0, text.lastIndexOf('\n', PREVIEW_LENGTH))}\n\nThe shared summary goes on from here.`
              : text}
          </Text>
        </Panel>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
