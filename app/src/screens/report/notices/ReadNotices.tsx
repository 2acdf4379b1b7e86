import { isInProgress } from '@dewprint/core/records';
import { Notice } from '#app/components/base/Notice.tsx';
import { ListActions } from '../ListActions.tsx';
import type { OpenReport } from '../useOpenReport.ts';

/** What is missing from the list, and what became of a photo that was added to it. */
export function ReadNotices({ scan, report }: OpenReport) {
  return (
    <>
      {isInProgress(scan) && (
        <Notice
          icon="hourglass-outline"
          title="Reading your new photo"
          detail="This report will update by itself."
        />
      )}
      {scan.failReason !== null && (
        <Notice
          tone="mixed"
          title="The added photo could not be used"
          detail={scan.failTip ?? scan.failReason}
        />
      )}
      {report.read === 'partial' && (
        <Notice
          tone="mixed"
          icon="cut-outline"
          title="Only part of the list was read"
          detail={report.gaps.join(' ')}
        >
          <ListActions scan={scan} />
        </Notice>
      )}
    </>
  );
}
