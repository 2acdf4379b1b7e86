import type { ReactNode } from 'react';
import { failedWith } from '#app/api/ApiError.ts';
import { ActionButton } from '#app/components/base/ActionButton.tsx';
import { useAnnouncement } from '#app/hooks/useAnnouncement.ts';
import { EmptyView } from './EmptyView.tsx';

interface Props {
  error: Error;
  detail?: string;
  onRetry: () => void;
  /** Other ways on. */
  children?: ReactNode;
}

export function FailureView({ error, detail, onRetry, children }: Props) {
  useAnnouncement(error.message);
  const icon = failedWith(error, 'offline') ? 'cloud-offline-outline' : 'alert-circle-outline';
  return (
    <EmptyView icon={icon} tone="mixed" title={error.message} detail={detail}>
      <ActionButton label="Retry" onPress={onRetry} />
      {children}
    </EmptyView>
  );
}
