import { Screen } from '#app/components/base/Screen.tsx';

export function SettingsScreen() {
  return <Screen title="Settings">{null}</Screen>;
}
