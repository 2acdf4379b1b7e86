import type { Area } from '#app/app/routes.ts';
import { PurchaseUpkeep } from '#app/billing/PurchaseUpkeep.ts';
import { PaywallScreen } from './PaywallScreen.tsx';

export { PaywallScreen };

export type PaywallRoutes = { Paywall: undefined };

export const paywallArea: Area = { screens: { Paywall: PaywallScreen }, Upkeep: PurchaseUpkeep };
