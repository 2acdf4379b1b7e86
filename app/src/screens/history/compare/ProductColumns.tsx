import { bandTitleOf, type Candidate } from '@dewprint/core/history';
import { formatDate } from '@dewprint/core/titles';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '#app/app/useAppNavigation.ts';
import { Text } from '#app/components/base/Text.tsx';
import { Touchable } from '#app/components/base/Touchable.tsx';
import { ScanThumbnail } from '#app/components/domain/ScanThumbnail.tsx';
import { useIsCramped } from '#app/hooks/useIsCramped.ts';
import { colours, corners, shadows, spacing } from '#app/theme/index.ts';
import { ScoreTile } from '../list/ScoreTile.tsx';
import { LetterBadge } from './LetterBadge.tsx';

interface Props {
  candidates: readonly Candidate[];
  pick: Candidate | null;
}

export function ProductColumns({ candidates, pick }: Props) {
  const navigation = useAppNavigation();
  const isStacked = useIsCramped();
  return (
    <View style={[styles.cards, !isStacked && styles.sideBySide]}>
      {candidates.map(({ letter, scan }) => (
        <Touchable
          key={scan.id}
          aria-label={`${letter}: ${scan.productName}, score ${scan.summary.overall}, ${bandTitleOf(scan.summary)}`}
          onPress={() => navigation.push('Report', { scanId: scan.id })}
          style={[
            styles.card,
            isStacked ? styles.row : styles.column,
            scan === pick?.scan && styles.picked,
          ]}
        >
          <View>
            <ScanThumbnail scan={scan} size={isStacked ? 40 : 56} />
            <View style={styles.letter}>
              <LetterBadge letter={letter} />
            </View>
          </View>
          <View style={isStacked ? styles.namesBeside : styles.namesBelow}>
            <Text variant="label" centred={!isStacked} numberOfLines={5}>
              {scan.productName}
            </Text>
            <Text variant="tiny" ink="secondary" centred={!isStacked}>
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
  cards: { gap: spacing.sm },
  sideBySide: { flexDirection: 'row' },
  card: {
    ...shadows.panel,
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: corners.panel,
    borderWidth: 2,
    borderColor: colours.white,
    backgroundColor: colours.white,
  },
  column: { flex: 1, paddingHorizontal: spacing.xs, paddingVertical: spacing.lg },
  row: { flexDirection: 'row', padding: spacing.sm, paddingLeft: spacing.lg },
  picked: { borderColor: colours.violet },
  letter: { position: 'absolute', top: -6, left: -spacing.sm },
  namesBeside: { flex: 1, gap: 2 },
  namesBelow: { flexGrow: 1, alignSelf: 'stretch', gap: 2 },
});
