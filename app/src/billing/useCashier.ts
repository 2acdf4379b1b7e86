import { useServices } from '#app/services/index.ts';
import { useSession } from '#app/store/session/hooks.ts';
import { createCashier } from './createCashier.ts';

export const useCashier = () => createCashier(useServices().billing, useSession());
