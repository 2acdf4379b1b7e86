import { addedAvoidances, isScored } from '@dewprint/core/history';
import { skinProfileSchema, type SkinProfile } from '@dewprint/core/records';
import { useState } from 'react';
import type { ScreenProps } from '#app/app/routes.ts';
import { ActionButton } from '#app/components/base/ActionButton.tsx';
import { Screen } from '#app/components/base/Screen.tsx';
import { useDiscardGuard } from '#app/hooks/useDiscardGuard.ts';
import { trySaving } from '#app/lib/trySaving.ts';
import { showSnackbar } from '#app/store/overlays.ts';
import { useProfile, useRecordStore } from '#app/store/records/index.ts';
import { ProfileFields } from './ProfileFields.tsx';

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>) {
  const store = useRecordStore();
  const saved = skinProfileSchema.parse(useProfile());
  // Only the changes are held, so an avoidance that syncs in meanwhile is not saved over.
  const [changes, setChanges] = useState<Partial<SkinProfile>>({});
  const answers = { ...saved, ...changes };
  const allowLeaving = useDiscardGuard(JSON.stringify(answers) !== JSON.stringify(saved));

  function save() {
    if (!trySaving(() => store.save('profile', answers))) return;
    allowLeaving();
    showSnackbar('Profile saved');
    const tags = addedAvoidances(saved.avoidances, answers.avoidances);
    if (tags.length > 0 && store.list('scans').some(isScored)) {
      navigation.replace('NewAvoidances', { tags });
    } else {
      navigation.goBack();
    }
  }

  return (
    <Screen
      title="Skin profile"
      ground="white"
      footer={<ActionButton label="Save" onPress={save} />}
    >
      <ProfileFields
        answers={answers}
        onChange={(change) => setChanges({ ...changes, ...change })}
      />
    </Screen>
  );
}
