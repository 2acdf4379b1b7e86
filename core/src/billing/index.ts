import type { Store } from '../api/index.ts';

/** The bundle identifier on iOS and the package name on Android. */
export const APP_ID = 'app.dewprint';

/** The monthly subscription, under the same name in both stores. */
export const PRO_PRODUCT_ID = 'app.dewprint.pro.monthly';

/** As they stand in the middle of a sentence. */
export const STORE_NAMES: Record<Store, string> = {
  apple: 'the App Store',
  google: 'Google Play',
};

export const MANAGEMENT_PAGES: Record<Store, string> = {
  apple: 'https://apps.apple.com/account/subscriptions',
  google: `https://play.google.com/store/account/subscriptions?sku=${PRO_PRODUCT_ID}&package=${APP_ID}`,
};
