import { capitalise } from '@dewprint/core/text';
import { Linking } from 'react-native';
import { useApi } from '#app/api/useApi.ts';
import { ActionButton } from '#app/components/base/ActionButton.tsx';

const PAGES = ['privacy', 'terms'] as const;

/** Two buttons, to stand in a `Wrap`. */
export function LegalLinks() {
  const api = useApi();
  return PAGES.map((page) => (
    <ActionButton
      key={page}
      label={capitalise(page)}
      kind="plain"
      compact
      onPress={() => void Linking.openURL(api.pageAddress(page))}
    />
  ));
}
