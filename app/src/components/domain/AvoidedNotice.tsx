import { avoidedIn } from '@dewprint/core/history';
import { listOf } from '@dewprint/core/text';
import { useMemo } from 'react';
import { Notice } from '#app/components/base/Notice.tsx';
import { useAvoidances } from '#app/history/hooks.ts';
import { inMixedCase } from '#app/lib/inMixedCase.ts';
import { useRecord } from '#app/store/records/index.ts';

/** Warns of an avoided ingredient where a product is about to join the routine. */
export function AvoidedNotice({ scanId }: { scanId: string | null }) {
  const summary = useRecord('scans', scanId)?.summary;
  const avoidances = useAvoidances();
  const avoided = useMemo(() => summary && avoidedIn(summary, avoidances), [summary, avoidances]);
  if (avoided?.found.length) {
    return (
      <Notice
        tone="poor"
        title="Contains something you avoid"
        detail={listOf(avoided.found.map(inMixedCase))}
      />
    );
  }
  if (!avoided?.unsure.length) return null;
  return (
    <Notice
      tone="mixed"
      title={`Can’t rule out ${listOf(avoided.unsure)}`}
      detail="Its report says why."
    />
  );
}
