import type { Area } from '#app/app/routes.ts';

export { SettingsScreen } from './SettingsScreen.tsx';

export type SettingsRoutes = { Password: undefined };

export const settingsArea: Area = { screens: {} };
