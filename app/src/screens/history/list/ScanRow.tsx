import { bandTitleOf, isScored, type Hit, type Links } from '@dewprint/core/history';
import { isInProgress, type Scan } from '@dewprint/core/records';
import { CATEGORY_TITLES, formatDate } from '@dewprint/core/titles';
import { memo } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { StatusPill } from '#app/components/base/StatusPill.tsx';
import { Text } from '#app/components/base/Text.tsx';
import { TickMark } from '#app/components/base/TickMark.tsx';
import { Touchable } from '#app/components/base/Touchable.tsx';
import { ScanThumbnail } from '#app/components/domain/ScanThumbnail.tsx';
import { UnsentMark } from '#app/components/domain/UnsentMark.tsx';
import { useIsCramped } from '#app/hooks/useIsCramped.ts';
import { colours, spacing } from '#app/theme/index.ts';
import { FailedScanActions } from './FailedScanActions.tsx';
import { marksOf } from './marks.ts';
import { ScoreTile } from './ScoreTile.tsx';

const THUMBNAIL = 56;
const SMALL_THUMBNAIL = 44;
const NO_BREAK_SPACE = '\u00a0';
const STAGE_LINES = { uploading: 'Uploading…', reading: 'Reading label…', analysing: 'Analysing…' };

interface Props extends Hit {
  links: Links;
  avoidances: readonly string[];
  /** Undefined unless scans are being selected. */
  selected: boolean | undefined;
  onPress: (scan: Scan) => void;
  onLongPress?: (scan: Scan) => void;
}

function subtitleOf(scan: Scan, separator: string): string {
  if (isInProgress(scan)) return STAGE_LINES[scan.stage ?? 'uploading'];
  const what = scan.status === 'failed' ? 'Failed' : CATEGORY_TITLES[scan.category];
  return `${what}${separator}${formatDate(scan.createdAt).replaceAll(' ', NO_BREAK_SPACE)}`;
}

export const ScanRow = memo(function ScanRow(props: Props) {
  const { scan, why, links, avoidances, selected, onPress, onLongPress } = props;
  const { productName, summary } = scan;
  const hasFailed = scan.status === 'failed';
  const isCramped = useIsCramped();
  const subtitle = subtitleOf(scan, isCramped ? ', ' : ' · ');
  const indent = !isCramped && styles.indented;
  const caution = hasFailed ? scan.failReason : props.doubt;
  const marks = isScored(scan) ? marksOf(scan, links, avoidances) : [];
  const score = summary && `score ${summary.overall}, ${bandTitleOf(summary)}`;
  const spoken = [productName, ...marks.map(({ label }) => label), why, caution, score, subtitle];

  return (
    <View style={styles.frame}>
      <Touchable
        role={selected === undefined ? 'button' : 'checkbox'}
        aria-checked={selected}
        aria-label={spoken.filter(Boolean).join(', ')}
        testID="scan-row"
        onPress={() => onPress(scan)}
        onLongPress={onLongPress && (() => onLongPress(scan))}
        style={styles.row}
      >
        <View style={styles.head}>
          <View>
            <ScanThumbnail scan={scan} size={isCramped ? SMALL_THUMBNAIL : THUMBNAIL} />
            <View style={styles.corner}>
              {selected === undefined ? (
                <UnsentMark kind="scans" recordKey={scan.id} />
              ) : (
                <TickMark ticked={selected} />
              )}
            </View>
          </View>
          <View style={styles.titles}>
            <Text variant="strong" numberOfLines={3}>
              {productName}
            </Text>
            <Text variant="caption" ink="secondary">
              {subtitle}
            </Text>
          </View>
          {isInProgress(scan) ? (
            <ActivityIndicator aria-hidden color={colours.violet} />
          ) : (
            summary && <ScoreTile summary={summary} />
          )}
        </View>
        {why ? (
          <Text variant="label" ink="accent" numberOfLines={3} style={indent}>
            {why}
          </Text>
        ) : null}
        {caution ? (
          <Text variant="caption" ink="mixed" style={indent}>
            {caution}
          </Text>
        ) : null}
        {marks.length > 0 && (
          <View style={[styles.marks, indent]}>
            {/* Keyed by place, so that a recycled row reuses its pills. */}
            {marks.map((mark, place) => (
              <StatusPill key={place} {...mark} />
            ))}
          </View>
        )}
      </Touchable>
      {hasFailed && selected === undefined && (
        <View style={[styles.actions, indent]}>
          <FailedScanActions key={scan.id} scanId={scan.id} />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: {
    marginHorizontal: spacing.gutter,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colours.divider,
  },
  row: { gap: 6, paddingVertical: spacing.md },
  corner: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -spacing.xs,
    borderRadius: THUMBNAIL,
    backgroundColor: colours.white,
  },
  head: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1, marginLeft: spacing.xs },
  indented: { marginLeft: THUMBNAIL + spacing.md },
  marks: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  actions: { paddingBottom: spacing.md },
});
