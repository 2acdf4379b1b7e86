import { FEWEST_COMPARED, recommend, type Candidate } from '@dewprint/core/history';
import { DEFAULT_PROFILE, type SkinProfile } from '@dewprint/core/records';
import { profileChangesSince } from '@dewprint/core/report';
import { listOf } from '@dewprint/core/text';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import type { ScreenProps } from '#app/app/routes.ts';
import { Notice } from '#app/components/base/Notice.tsx';
import { Screen } from '#app/components/base/Screen.tsx';
import { Text } from '#app/components/base/Text.tsx';
import { Disclaimer } from '#app/components/domain/Disclaimer.tsx';
import { EmptyView } from '#app/components/state/EmptyView.tsx';
import { useProfile } from '#app/store/records/index.ts';
import { corners, gradients, spacing } from '#app/theme/index.ts';
import { IngredientTables } from './IngredientTables.tsx';
import { ProductColumns } from './ProductColumns.tsx';
import { SubScoreTable } from './SubScoreTable.tsx';
import { useCandidates } from './useCandidates.ts';
import { WatchList } from './WatchList.tsx';

export function CompareScreen({ route }: ScreenProps<'Compare'>) {
  const profile = useProfile() ?? DEFAULT_PROFILE;
  const candidates = useCandidates(route.params.scanIds, profile);
  return (
    <Screen title="Compare">
      {candidates.length < FEWEST_COMPARED ? (
        <EmptyView
          icon="git-compare-outline"
          title="Nothing left to compare"
          detail="One of these scans has been deleted. Go back to pick others."
        />
      ) : (
        <Comparison candidates={candidates} profile={profile} />
      )}
    </Screen>
  );
}

function Comparison({ candidates, profile }: { candidates: Candidate[]; profile: SkinProfile }) {
  const { pick, verdict, reason } = recommend(candidates, profile);
  const isLikeForLike = new Set(candidates.map(({ scan }) => scan.category)).size === 1;
  const outdated = candidates.filter(({ report }) => profileChangesSince(report, profile).length);
  return (
    <>
      <LinearGradient {...gradients.soft} style={styles.verdict}>
        <Text>
          <Text variant="strong">{verdict}:</Text> {reason}.
        </Text>
        {!isLikeForLike && (
          <Text variant="caption">These do different jobs, so one may not replace another.</Text>
        )}
      </LinearGradient>
      <ProductColumns candidates={candidates} pick={pick} />
      {outdated.length > 0 && (
        <Notice
          title="Scored for an earlier profile"
          detail={`Open ${listOf(outdated.map(({ letter }) => letter))} to refresh with Pro. Avoidances are always checked against today’s profile.`}
        />
      )}
      <WatchList candidates={candidates} hasAvoidances={profile.avoidances.length > 0} />
      <SubScoreTable candidates={candidates} />
      <IngredientTables candidates={candidates} />
      <Disclaimer />
    </>
  );
}

const styles = StyleSheet.create({
  verdict: { gap: spacing.sm, padding: spacing.gutter, borderRadius: corners.panel },
});
