import type { Route } from '#server/global/http/route.ts';
import { accountRoutes } from './account/routes.ts';
import { authRoutes } from './auth/routes.ts';
import { coachRoutes } from './coach/routes.ts';
import { healthRoutes } from './health/routes.ts';
import { journalPhotoRoutes } from './journalPhotos/routes.ts';
import { pageRoutes } from './pages/routes.ts';
import { recordRoutes } from './records/routes.ts';
import { scanRoutes } from './scans/routes.ts';
import { subscriptionRoutes } from './subscription/routes.ts';

/** The API, by the headings of its OpenAPI document. */
export const ROUTE_GROUPS: Record<string, readonly Route[]> = {
  Health: healthRoutes,
  'Sign-in': authRoutes,
  Account: accountRoutes,
  Scans: scanRoutes,
  Records: recordRoutes,
  'Journal photos': journalPhotoRoutes,
  Coach: coachRoutes,
  Subscription: subscriptionRoutes,
  'Web pages': pageRoutes,
};

export const ROUTES = Object.values(ROUTE_GROUPS).flat();
