import { Screen } from '#app/components/base/Screen.tsx';

export function PaywallScreen() {
  return <Screen title="Paywall">{null}</Screen>;
}
