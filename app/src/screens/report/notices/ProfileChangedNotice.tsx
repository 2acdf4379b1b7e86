import { profileChangesSince } from '@dewprint/core/report';
import { listOf } from '@dewprint/core/text';
import { Notice } from '#app/components/base/Notice.tsx';
import { RefreshButton } from '../RefreshButton.tsx';
import type { OpenReport } from '../useOpenReport.ts';

export function ProfileChangedNotice({ report, profile }: OpenReport) {
  const changes = profileChangesSince(report, profile);
  if (!changes.length) return null;
  return (
    <Notice
      icon="person-circle-outline"
      title="Your profile has changed since this report"
      detail={`Its scores are for your earlier ${listOf(changes)}.`}
    >
      <RefreshButton scanId={report.scanId} label="Refresh" />
    </Notice>
  );
}
