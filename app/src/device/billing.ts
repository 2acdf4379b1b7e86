import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';
import type { Billing } from '#app/services/billing.ts';
import { createAppStoreBilling } from './appStoreBilling.ts';
import { createPlayBilling } from './playBilling.ts';

/** In app/modules/store-billing. */
const MODULE_NAME = 'StoreBilling';

export const createBilling = (): Billing =>
  Platform.OS === 'ios'
    ? createAppStoreBilling(requireNativeModule(MODULE_NAME))
    : createPlayBilling(requireNativeModule(MODULE_NAME));
