import { Screen } from '#app/components/base/Screen.tsx';

export function TodayScreen() {
  return <Screen title="Today">{null}</Screen>;
}
