import {
  describeBadDays,
  describeRescan,
  findRescans,
  isScored,
  notableRescans,
  type Rescan,
} from '@dewprint/core/history';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '#app/app/useAppNavigation.ts';
import { ActionButton } from '#app/components/base/ActionButton.tsx';
import { Notice } from '#app/components/base/Notice.tsx';
import { Text } from '#app/components/base/Text.tsx';
import { Wrap } from '#app/components/base/Wrap.tsx';
import { useRecord, useRecords } from '#app/store/records/index.ts';
import { colours, corners, spacing } from '#app/theme/index.ts';
import { useAvoidances, useLinks } from './hooks.ts';

/** Says that a product was also scanned at another time, and whether its formula differs. */
export function RescanNotice({ scanId }: { scanId: string }) {
  const scan = useRecord('scans', scanId);
  const scans = useRecords('scans');
  const rescans = useMemo(
    () => (scan && isScored(scan) ? findRescans(scan, scans) : []),
    [scan, scans],
  );
  return (
    <>
      {notableRescans(rescans).map((rescan) => (
        <OtherScanNotice key={rescan.other.id} scanId={scanId} rescan={rescan} />
      ))}
      {rescans.length > 0 && <PastTrouble rescans={rescans} />}
    </>
  );
}

function OtherScanNotice({ scanId, rescan }: { scanId: string; rescan: Rescan }) {
  const navigation = useAppNavigation();
  const { title, detail, changes, warning } = describeRescan(rescan, useAvoidances());
  const { other, isNewer } = rescan;
  const oldestFirst = isNewer ? [scanId, other.id] : [other.id, scanId];
  return (
    <Notice
      title={title}
      detail={detail}
      tone={changes.length ? 'mixed' : 'accent'}
      icon={changes.length ? 'swap-horizontal' : 'time'}
    >
      {changes.length > 0 && (
        <View style={styles.changes}>
          {changes.map(({ label, names }) => (
            <Text key={label} variant="caption">
              <Text variant="label">{label}: </Text>
              {names.join(', ')}
            </Text>
          ))}
          {warning !== null && (
            <Text variant="label" ink="poor">
              {warning}
            </Text>
          )}
        </View>
      )}
      <Wrap>
        <ActionButton
          label={isNewer ? 'Newer scan' : 'Earlier scan'}
          kind="secondary"
          compact
          style={styles.action}
          onPress={() => navigation.push('Report', { scanId: other.id })}
        />
        {changes.length > 0 && (
          <ActionButton
            label="Compare"
            kind="secondary"
            compact
            style={styles.action}
            onPress={() => navigation.push('Compare', { scanIds: oldestFirst })}
          />
        )}
      </Wrap>
    </Notice>
  );
}

/** A new scan has no past of its own, so what went wrong with the product is brought over. */
function PastTrouble({ rescans }: { rescans: Rescan[] }) {
  const linksOf = useLinks();
  const others = rescans.filter(({ sameProduct }) => sameProduct).map(({ other }) => other);
  const badDays = describeBadDays([...new Set(others.flatMap(({ id }) => linksOf(id).entries))]);
  const troubles = [
    others.some(({ shelf }) => shelf === 'unsuited') && 'You marked it “Didn’t suit me”.',
    badDays && `Your journal links it to ${badDays}.`,
  ].filter(Boolean);
  if (!troubles.length) return null;
  return <Notice tone="mixed" title="From a matching scan" detail={troubles.join(' ')} />;
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
  changes: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: corners.field,
    backgroundColor: colours.white,
  },
});
