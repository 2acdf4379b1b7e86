import {
  focusManager,
  onlineManager,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { ConfirmSheet } from '#app/components/base/ConfirmSheet.tsx';
import { Snackbar } from '#app/components/base/Snackbar.tsx';
import { useIsConnected } from '#app/hooks/useIsConnected.ts';
import { useOnForeground } from '#app/hooks/useOnForeground.ts';
import { clearOverlays } from '#app/store/overlays.ts';

// Offline, a call must fail and say so. By default it would wait in silence for a connection.
const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnReconnect: true },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

/** Cached replies, questions and messages. Keyed by account, so none passes to the next person. */
export function AccountScope({ children }: { children: ReactNode }) {
  const [client] = useState(createQueryClient);
  const isConnected = useIsConnected();

  useEffect(() => onlineManager.setOnline(isConnected), [isConnected]);
  useOnForeground(() => focusManager.onFocus());
  useEffect(
    () => () => {
      client.clear();
      clearOverlays();
    },
    [client],
  );

  return (
    <QueryClientProvider client={client}>
      {children}
      <Snackbar />
      <ConfirmSheet />
    </QueryClientProvider>
  );
}
