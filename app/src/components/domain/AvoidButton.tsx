import { addTags, isAvoided } from '@dewprint/core/avoidance';
import { useAppNavigation } from '#app/app/useAppNavigation.ts';
import { ActionButton } from '#app/components/base/ActionButton.tsx';
import { StatusPill } from '#app/components/base/StatusPill.tsx';
import { Wrap } from '#app/components/base/Wrap.tsx';
import { trySaving } from '#app/lib/trySaving.ts';
import { showSnackbar } from '#app/store/overlays.ts';
import { useProfile, useRecordStore } from '#app/store/records/index.ts';

/** Adds an ingredient to the profile's avoidances, then shows which products contain it. */
export function AvoidButton({ name }: { name: string }) {
  const navigation = useAppNavigation();
  const store = useRecordStore();
  const profile = useProfile();
  if (!profile) return null;

  if (isAvoided(name, profile.avoidances)) {
    return (
      <Wrap>
        <StatusPill icon="shield-checkmark" label="You avoid this" />
      </Wrap>
    );
  }

  const avoid = () => {
    const { tags: avoidances, error } = addTags(profile.avoidances, [name]);
    if (error) return showSnackbar(error);
    if (trySaving(() => store.save('profile', { ...profile, avoidances }))) {
      navigation.navigate('NewAvoidances', { tags: avoidances.slice(-1) });
    }
  };
  return (
    <ActionButton
      label="Avoid this ingredient"
      spokenLabel={`Avoid ${name}`}
      icon="ban-outline"
      kind="secondary"
      compact
      onPress={avoid}
    />
  );
}
