import { Notice } from '#app/components/base/Notice.tsx';
import type { OpenReport } from '../useOpenReport.ts';

export function AvoidanceMatch({ profile, avoidance, index }: OpenReport & { index: number }) {
  const matches = avoidance.matches.filter((match) => match.index === index);
  const doubts = avoidance.doubts.filter((doubt) => doubt.index === index);
  if (!profile.avoidances.length) return null;
  if (!matches.length && !doubts.length) {
    return (
      <Notice tone="neutral" icon="checkmark" title="This name matches none of your avoidances" />
    );
  }
  return (
    <>
      {matches.map(({ tag, reason }) => (
        <Notice key={tag} tone="poor" title={`Matches your avoidance “${tag}”`} detail={reason} />
      ))}
      {doubts.map(({ tag, reason }) => (
        <Notice
          key={tag}
          tone="mixed"
          icon="help-circle"
          title={`Can’t rule out “${tag}”`}
          detail={reason}
        />
      ))}
    </>
  );
}
