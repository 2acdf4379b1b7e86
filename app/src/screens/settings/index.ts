import type { Area } from '#app/app/routes.ts';
import { PasswordScreen } from './PasswordScreen.tsx';

export { SettingsScreen } from './SettingsScreen.tsx';

export type SettingsRoutes = { Password: undefined };

export const settingsArea: Area = { screens: { Password: PasswordScreen } };
