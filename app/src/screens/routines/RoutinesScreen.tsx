import { Screen } from '#app/components/base/Screen.tsx';

export function RoutinesScreen() {
  return <Screen title="Routines">{null}</Screen>;
}
