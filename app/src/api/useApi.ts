import { useSession } from '#app/store/session/hooks.ts';
import type { Api } from './Api.ts';

export const useApi = (): Api => useSession().api;
