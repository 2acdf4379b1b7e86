import { REFUSALS } from '@dewprint/core/api';
import { EmptyView } from '#app/components/state/EmptyView.tsx';
import { formatDate } from '@dewprint/core/titles';
import { useFreshUser } from '#app/store/session/hooks.ts';

export function ScanLimitView({ resetAt }: { resetAt?: string | null }) {
  useFreshUser();
  const when = resetAt ? `You can scan again on ${formatDate(resetAt)}. ` : '';
  return (
    <EmptyView
      icon="hourglass-outline"
      title={REFUSALS.scan_limit[1]}
      detail={`${when}You can still correct and refresh your past reports.`}
    />
  );
}
