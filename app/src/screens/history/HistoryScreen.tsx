import { Screen } from '#app/components/base/Screen.tsx';

export function HistoryScreen() {
  return <Screen title="History">{null}</Screen>;
}
