import type { AvoidanceDoubt, AvoidanceMatch } from '@dewprint/core/avoidance';
import { countOf, listOf } from '@dewprint/core/text';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '#app/app/useAppNavigation.ts';
import { ListRow } from '#app/components/base/ListRow.tsx';
import { Notice } from '#app/components/base/Notice.tsx';
import { Panel } from '#app/components/base/Panel.tsx';
import { RowList } from '#app/components/base/RowList.tsx';
import { Text } from '#app/components/base/Text.tsx';
import { inMixedCase } from '#app/lib/inMixedCase.ts';
import { colours, corners, spacing } from '#app/theme/index.ts';
import type { OpenReport } from '../useOpenReport.ts';

const MOST_ROWS = 2;
const MOST_NAMED = 4;

type Flag = AvoidanceMatch | AvoidanceDoubt;

const inQuotes = (tags: readonly string[]): string =>
  listOf(
    [...new Set(tags)].map((tag) => `“${tag}”`),
    MOST_NAMED,
  );

const tagsOf = (flags: readonly Flag[]): string => inQuotes(flags.map(({ tag }) => tag));

function FlaggedRows({ report, flags }: Pick<OpenReport, 'report'> & { flags: readonly Flag[] }) {
  const navigation = useAppNavigation();
  const rows = [...new Set(flags.flatMap(({ index }) => index ?? []))].map((index) => ({
    index,
    name: inMixedCase(report.ingredients[index]?.name ?? ''),
    reason: flags.find((flag) => flag.index === index)?.reason,
  }));
  const others = rows.slice(MOST_ROWS).map(({ name }) => name);
  if (!rows.length) return null;
  return (
    <>
      <View style={styles.rows}>
        <RowList>
          {rows.slice(0, MOST_ROWS).map(({ name, index, reason }) => (
            <ListRow
              key={index}
              title={name}
              detail={reason}
              onPress={() => navigation.push('Ingredient', { scanId: report.scanId, index })}
            />
          ))}
        </RowList>
      </View>
      {others.length > 0 && <Text variant="caption">Also {listOf(others, MOST_NAMED)}.</Text>}
    </>
  );
}

export function AvoidanceVerdict({ report, profile, avoidance }: OpenReport) {
  const navigation = useAppNavigation();
  const { state, matches, doubts } = avoidance;

  if (!profile.avoidances.length) {
    return (
      <Panel tight>
        <ListRow
          icon="hand-left-outline"
          title="Anything that you avoid?"
          detail="Add it, and every scan is checked for it."
          onPress={() => navigation.navigate('Profile')}
        />
      </Panel>
    );
  }
  if (state === 'none') {
    return (
      <Notice
        tone="good"
        title="None of your avoidances found"
        detail={`${countOf(report.ingredients.length, 'name')} checked for ${inQuotes(profile.avoidances)}.`}
      />
    );
  }

  const meant = matches.filter(({ lettersOnly }) => !lettersOnly);
  const general = new Set(doubts.flatMap(({ index, reason }) => (index === null ? reason : [])));
  return (
    <>
      {matches.length > 0 && (
        <Notice
          tone="poor"
          title={meant.length ? 'Contains what you avoid' : 'A name matches what you avoid'}
          detail={`Found: ${tagsOf(matches)}.`}
        >
          <FlaggedRows report={report} flags={[...meant, ...matches]} />
        </Notice>
      )}
      {doubts.length > 0 && (
        <Notice
          tone="mixed"
          icon="help-circle"
          title={`Can’t rule out ${tagsOf(doubts)}`}
          detail={[...general].join(' ')}
        >
          <FlaggedRows report={report} flags={doubts} />
        </Notice>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  rows: {
    paddingHorizontal: spacing.md,
    borderRadius: corners.field,
    backgroundColor: colours.white,
  },
});
