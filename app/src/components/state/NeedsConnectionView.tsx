import { EmptyView } from './EmptyView.tsx';

export function NeedsConnectionView({ detail }: { detail: string }) {
  return <EmptyView icon="cloud-offline-outline" title="Needs connection" detail={detail} />;
}
