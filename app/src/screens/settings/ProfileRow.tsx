import { DEFAULT_PROFILE } from '@dewprint/core/records';
import { countOf } from '@dewprint/core/text';
import { useAppNavigation } from '#app/app/useAppNavigation.ts';
import { ListRow } from '#app/components/base/ListRow.tsx';
import { SKIN_TYPE_TITLES } from '#app/screens/profile/titles.ts';
import { useProfile } from '#app/store/records/index.ts';

export function ProfileRow() {
  const navigation = useAppNavigation();
  const { skinType, goals, avoidances } = useProfile() ?? DEFAULT_PROFILE;
  const facts = [
    `${SKIN_TYPE_TITLES[skinType]} skin`,
    goals.length > 0 && countOf(goals.length, 'goal'),
    avoidances.length > 0 && countOf(avoidances.length, 'avoidance'),
  ];
  return (
    <ListRow
      icon="happy-outline"
      title="Skin profile"
      detail={facts.filter(Boolean).join(' · ')}
      onPress={() => navigation.navigate('Profile')}
    />
  );
}
