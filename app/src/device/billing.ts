import { requireNativeModule } from 'expo';
import type { Billing } from '#app/services/billing.ts';

export const createBilling = (): Billing => requireNativeModule<Billing>('StoreBilling');
