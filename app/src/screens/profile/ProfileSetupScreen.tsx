import { DEFAULT_PROFILE } from '@dewprint/core/records';
import { useState } from 'react';
import { ActionButton } from '#app/components/base/ActionButton.tsx';
import { Screen } from '#app/components/base/Screen.tsx';
import { Text } from '#app/components/base/Text.tsx';
import { useSignOut } from '#app/hooks/useSignOut.ts';
import { trySaving } from '#app/lib/trySaving.ts';
import { useRecordStore } from '#app/store/records/index.ts';
import { ProfileFields, type ProfileAnswers } from './ProfileFields.tsx';

export function ProfileSetupScreen() {
  const store = useRecordStore();
  const signOut = useSignOut();
  const [answers, setAnswers] = useState<ProfileAnswers>({
    ...DEFAULT_PROFILE,
    skinType: undefined,
  });
  const { skinType } = answers;

  return (
    <Screen
      title="Your skin"
      ground="white"
      back={false}
      actions={<ActionButton label="Sign out" kind="plain" compact onPress={signOut} />}
      footer={
        <ActionButton
          label="Save"
          disabled={!skinType}
          onPress={() =>
            skinType && trySaving(() => store.save('profile', { ...answers, skinType }))
          }
        />
      }
    >
      <Text ink="secondary">
        Every report is worked out for these answers. You can change them in Settings.
      </Text>
      <ProfileFields
        answers={answers}
        onChange={(change) => setAnswers({ ...answers, ...change })}
      />
    </Screen>
  );
}
