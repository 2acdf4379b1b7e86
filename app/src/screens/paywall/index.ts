import type { Area } from '#app/app/routes.ts';
import { PaywallScreen } from './PaywallScreen.tsx';

export { PaywallScreen };

export type PaywallRoutes = { Paywall: undefined };

export const paywallArea: Area = { screens: { Paywall: PaywallScreen } };
