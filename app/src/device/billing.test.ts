import { readFileSync } from 'node:fs';
import { PRO_PRODUCT_ID } from '@dewprint/core/billing';
import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';
import { describe, expect, test, vi } from 'vitest';
import { createBilling } from './billing.ts';

vi.mock('react-native', () => ({ Platform: {} }));
vi.mock('expo', () => ({ requireNativeModule: vi.fn() }));

type Listener = (event: object) => void;

const SOURCES = {
  ios: 'ios/StoreBillingModule.swift',
  android: 'android/src/main/java/app/dewprint/billing/StoreBillingModule.kt',
};

/** The mock has just the names that the native source defines, so a slip on either side fails. */
function billingOn(OS: keyof typeof SOURCES) {
  const source = readFileSync(
    `${import.meta.dirname}/../../modules/store-billing/${SOURCES[OS]}`,
    'utf8',
  );
  const names = [...source.matchAll(/AsyncFunction\("(\w+)"\)/g)].map(([, name]) => name);
  const native = Object.fromEntries(names.map((name) => [name, vi.fn()]));
  const listeners = new Set<Listener>();
  const addListener = (event: string, listener: Listener) => {
    expect(source).toContain(`= "${event}"`);
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  vi.mocked(requireNativeModule).mockImplementation((name) => {
    expect(source).toContain(`Name("${name}")`);
    return { ...native, addListener };
  });
  Object.assign(Platform, { OS });
  const emit = (event: object) => listeners.forEach((listener) => listener(event));
  return { billing: createBilling(), native, emit };
}

test.each(['ios', 'android'] as const)('%s passes on a purchase that arrives by itself', (OS) => {
  const { billing, emit } = billingOn(OS);
  const listener = vi.fn();
  const stop = billing.onPurchase(listener);
  emit({});
  stop();
  emit({});
  expect(listener).toHaveBeenCalledOnce();
});

describe('the App Store', () => {
  const transaction = { id: '7', productId: PRO_PRODUCT_ID, jws: 'signed' };
  const purchase = { id: '7', receipt: 'signed' };

  test('sells Pro to the account, and leaves the purchase unfinished until told', async () => {
    const { billing, native } = billingOn('ios');
    native.displayPrice.mockResolvedValue('4,99 €');
    native.purchase.mockResolvedValue({ result: 'success', ...transaction });
    native.unfinished.mockResolvedValue([{ ...transaction, productId: 'other' }, transaction]);

    expect([billing.store, await billing.getOffer()]).toEqual(['apple', { price: '4,99 €' }]);
    expect(await billing.purchase('account')).toEqual({ outcome: 'purchased', purchase });
    expect(native.purchase).toHaveBeenCalledWith(PRO_PRODUCT_ID, 'account');
    expect(await billing.unfinished()).toEqual([purchase]);
    expect(native.sync).not.toHaveBeenCalled();
    expect(native.finish).not.toHaveBeenCalled();
    await billing.finish(purchase);
    expect(native.finish).toHaveBeenCalledWith('7');
  });

  test.each([
    ['cancelled', async () => ({ result: 'userCancelled' })],
    ['pending', async () => ({ result: 'pending' })],
    ['refused', async () => ({ result: 'unknown' })],
    ['refused', () => Promise.reject(new Error('Purchases are not allowed'))],
  ])('reports a purchase as %s', async (outcome, sale) => {
    const { billing, native } = billingOn('ios');
    native.purchase.mockImplementation(sale);
    expect(await billing.purchase('account')).toEqual({ outcome });
  });

  test('restores what the phone knows when the sign-in fails, and otherwise fails too', async () => {
    const { billing, native } = billingOn('ios');
    native.currentEntitlements.mockResolvedValue([]);
    expect(await billing.restore()).toEqual([]);
    native.sync.mockRejectedValue(new Error('No sign-in'));
    await expect(billing.restore()).rejects.toThrow('No sign-in');
    native.currentEntitlements.mockResolvedValue([transaction]);
    expect(await billing.restore()).toEqual([purchase]);
  });
});

describe('Google Play', () => {
  const paid = {
    purchaseToken: 'token',
    products: [PRO_PRODUCT_ID],
    isPaid: true,
    isAcknowledged: false,
  };
  const purchased = { outcome: 'purchased', purchase: { id: 'token', receipt: 'token' } };

  function play() {
    const phone = billingOn('android');
    phone.native.offers.mockResolvedValue([
      { offerId: 'trial', offerToken: 'trial', formattedPrice: '£3.99', billingPeriod: 'P1M' },
      { offerId: null, offerToken: 'yearly', formattedPrice: '£39.99', billingPeriod: 'P1Y' },
      { offerId: null, offerToken: 'monthly', formattedPrice: '£4.99', billingPeriod: 'P1M' },
    ]);
    phone.native.purchases.mockResolvedValue([paid]);
    return phone;
  }

  test.each([
    [0, [paid], purchased],
    [0, [{ ...paid, isPaid: false }], { outcome: 'pending' }],
    [1, [], { outcome: 'cancelled' }],
    [3, [], { outcome: 'refused' }],
    [7, [], purchased],
  ])(
    'sells the monthly base plan, and reads response %i',
    async (responseCode, purchases, result) => {
      const { billing, native, emit } = play();
      native.launchBillingFlow.mockImplementation(async () => {
        emit({ responseCode, purchases });
        return 0;
      });
      expect([billing.store, await billing.getOffer()]).toEqual(['google', { price: '£4.99' }]);
      expect(await billing.purchase('account')).toEqual(result);
      expect(native.launchBillingFlow).toHaveBeenCalledWith(PRO_PRODUCT_ID, 'monthly', 'account');
    },
  );

  test('does not wait for a sheet that never opened', async () => {
    const { billing, native, emit } = play();
    const listener = vi.fn();
    billing.onPurchase(listener);
    native.launchBillingFlow.mockResolvedValue(-1);
    expect(await billing.purchase('account')).toEqual({ outcome: 'refused' });
    emit({ responseCode: 0, purchases: [paid] });
    expect(listener).toHaveBeenCalledOnce();
  });

  test('counts as unfinished what is paid for and not acknowledged', async () => {
    const { billing, native } = play();
    native.purchases.mockResolvedValue([
      paid,
      { ...paid, purchaseToken: 'known', isAcknowledged: true },
      { ...paid, purchaseToken: 'pending', isPaid: false },
      { ...paid, purchaseToken: 'other', products: ['other'] },
    ]);
    expect(await billing.unfinished()).toEqual([purchased.purchase]);
    expect((await billing.restore()).map(({ receipt }) => receipt)).toEqual(['token', 'known']);
  });
});
