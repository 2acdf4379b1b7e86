import type { Area } from '#app/app/routes.ts';
import { ProfileScreen } from './ProfileScreen.tsx';
import { ProfileSetupScreen } from './ProfileSetupScreen.tsx';

export type ProfileRoutes = { ProfileSetup: undefined; Profile: undefined };

export const setupArea: Area = { screens: { ProfileSetup: ProfileSetupScreen } };
export const profileArea: Area = { screens: { Profile: ProfileScreen } };
