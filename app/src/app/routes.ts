import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { AuthRoutes } from '#app/screens/auth/index.ts';
import type { CoachRoutes } from '#app/screens/coach/index.ts';
import type { HistoryRoutes } from '#app/screens/history/index.ts';
import type { JournalRoutes } from '#app/screens/journal/index.ts';
import type { PaywallRoutes } from '#app/screens/paywall/index.ts';
import type { ProfileRoutes } from '#app/screens/profile/index.ts';
import type { ReportRoutes } from '#app/screens/report/index.ts';
import type { RoutinesRoutes } from '#app/screens/routines/index.ts';
import type { ScanRoutes } from '#app/screens/scan/index.ts';
import type { SettingsRoutes } from '#app/screens/settings/index.ts';

export type TabRoutes = Record<
  'Today' | 'History' | 'Routines' | 'Journal' | 'Settings',
  undefined
>;

export type Routes = { Tabs: NavigatorScreenParams<TabRoutes> | undefined } & AuthRoutes &
  CoachRoutes &
  HistoryRoutes &
  JournalRoutes &
  PaywallRoutes &
  ProfileRoutes &
  ReportRoutes &
  RoutinesRoutes &
  ScanRoutes &
  SettingsRoutes;

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

/** What one part of the app adds to the stack above the tabs. */
export interface Area {
  screens: { [Name in keyof Routes]?: ComponentType<ScreenProps<Name>> };
  /** Mounted, inside the navigation container, for as long as someone is signed in. */
  Upkeep?: ComponentType;
}
