import type { Area } from '#app/app/routes.ts';
import { PasswordScreen } from './PasswordScreen.tsx';
import { PrivacyScreen } from './PrivacyScreen.tsx';

export { SettingsScreen } from './SettingsScreen.tsx';

export type SettingsRoutes = { Password: undefined; Privacy: undefined };

export const settingsArea: Area = { screens: { Password: PasswordScreen, Privacy: PrivacyScreen } };
