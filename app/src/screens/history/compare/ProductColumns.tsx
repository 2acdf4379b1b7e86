import { bandTitleOf, type Candidate } from '@dewprint/core/history';
import { formatDate } from '@dewprint/core/titles';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '#app/app/useAppNavigation.ts';
import { Text } from '#app/components/base/Text.tsx';
import { Touchable } from '#app/components/base/Touchable.tsx';
import { ScanThumbnail } from '#app/components/domain/ScanThumbnail.tsx';
import { colours, corners, shadows, spacing } from '#app/theme/index.ts';
import { ScoreTile } from '../list/ScoreTile.tsx';
import { LetterBadge } from './LetterBadge.tsx';

interface Props {
  candidates: readonly Candidate[];
  pick: Candidate | null;
}

export function ProductColumns({ candidates, pick }: Props) {
  const navigation = useAppNavigation();
  return (
    <View style={styles.columns}>
      {candidates.map(({ letter, scan }) => (
        <Touchable
          key={scan.id}
          aria-label={`${letter}: ${scan.productName}, score ${scan.summary.overall}, ${bandTitleOf(scan.summary)}`}
          onPress={() => navigation.push('Report', { scanId: scan.id })}
          style={[styles.column, scan === pick?.scan && styles.picked]}
        >
          <View>
            <ScanThumbnail scan={scan} />
            <View style={styles.letter}>
              <LetterBadge letter={letter} />
            </View>
          </View>
          <View style={styles.names}>
            <Text variant="label" centred numberOfLines={5}>
              {scan.productName}
            </Text>
            <Text variant="tiny" ink="secondary" centred>
              {formatDate(scan.createdAt)}
            </Text>
          </View>
          <ScoreTile summary={scan.summary} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: spacing.sm },
  column: {
    ...shadows.panel,
    flex: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.lg,
    borderRadius: corners.panel,
    borderWidth: 2,
    borderColor: colours.white,
    backgroundColor: colours.white,
  },
  picked: { borderColor: colours.violet },
  letter: { position: 'absolute', top: -6, left: -spacing.sm },
  names: { flexGrow: 1, alignSelf: 'stretch', gap: 2 },
});
