import { Screen } from '#app/components/base/Screen.tsx';

export function JournalScreen() {
  return <Screen title="Journal">{null}</Screen>;
}
