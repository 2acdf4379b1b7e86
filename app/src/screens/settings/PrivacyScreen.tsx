import { PRIVACY } from '@dewprint/core/legal';
import { Linking } from 'react-native';
import { useApi } from '#app/api/useApi.ts';
import { ActionButton } from '#app/components/base/ActionButton.tsx';
import { Notice } from '#app/components/base/Notice.tsx';
import { Screen } from '#app/components/base/Screen.tsx';
import { Section } from '#app/components/base/Section.tsx';
import { Text } from '#app/components/base/Text.tsx';

export function PrivacyScreen() {
  const api = useApi();
  return (
    <Screen title={PRIVACY.title} ground="white">
      <Notice icon="lock-closed" title={PRIVACY.summary} />
      {PRIVACY.sections.map(({ heading, paragraphs }) => (
        <Section key={heading} title={heading}>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph}>{paragraph}</Text>
          ))}
        </Section>
      ))}
      <ActionButton
        label="Contact details"
        kind="secondary"
        icon="open-outline"
        onPress={() => void Linking.openURL(`${api.pageAddress('privacy')}#contact`)}
      />
    </Screen>
  );
}
