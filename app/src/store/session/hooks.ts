import { isPro, type User } from '@dewprint/core/api';
import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { requiredContext } from '#app/lib/requiredContext.ts';
import { useServices } from '#app/services/index.ts';
import type { Session, SessionState } from './session.ts';

export const [SessionContext, useSession] = requiredContext<Session>('The session');

export const [UserContext, useUser] = requiredContext<User>('A signed-in user');

export const useSessionState = (): SessionState => useStore(useSession().state);

/** The clock ends Pro while offline, but a clock that runs slow can't overrule the server. */
export function useIsPro(): boolean {
  const { plan, proUntil } = useUser();
  const { now } = useServices();
  return plan === 'pro' && isPro(proUntil, now());
}

/**
 * Reads the plan and the scans left again at mount, on foreground and on reconnecting.
 * Returns the function that does so at once.
 */
export function useFreshUser(): () => void {
  const session = useSession();
  const { refetch } = useQuery({ queryKey: ['user'], queryFn: () => session.refreshUser() });
  return () => void refetch();
}
