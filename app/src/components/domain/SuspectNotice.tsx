import { listOf } from '@dewprint/core/text';
import { Notice } from '#app/components/base/Notice.tsx';
import { useSuspectMarks } from '#app/journal/useSuspectMarks.ts';
import { useRecord } from '#app/store/records/index.ts';

/** Names the ingredients of a product that the journal suspects, likeliest first. */
export function SuspectNotice({ scanId }: { scanId: string }) {
  const names = useRecord('scans', scanId)?.summary?.ingredients ?? [];
  const suspects = [...useSuspectMarks(names).keys()].flatMap((index) => names[index] ?? []);
  if (!suspects.length) return null;
  return (
    <Notice
      tone="mixed"
      icon="book-outline"
      title={`Your journal suspects ${listOf(suspects, 3)}`}
      detail="Found in what you linked to a reaction. This is a lead, not a diagnosis, and it changes no score."
    />
  );
}
