import { SLOT_TITLES } from '@dewprint/core/routine';
import { compareText } from '@dewprint/core/text';
import { formatDate } from '@dewprint/core/titles';
import { useAppNavigation } from '#app/app/useAppNavigation.ts';
import { ListRow } from '#app/components/base/ListRow.tsx';
import { Section } from '#app/components/base/Section.tsx';
import { EntryRow } from '#app/components/domain/EntryRow.tsx';
import { SLOT_ICONS } from '#app/components/domain/SlotPanel.tsx';
import { useLinks } from './hooks.ts';
import { ShortList } from './ShortList.tsx';

/** The routine steps and journal entries that link to a product. */
export function ProductUseCard({ scanId }: { scanId: string }) {
  const navigation = useAppNavigation();
  const linksOf = useLinks();
  const { steps, entries } = linksOf(scanId);
  return (
    <>
      {steps.length > 0 && (
        <Section title="In your routine">
          <ShortList
            items={steps}
            renderRow={({ id, slot, createdOn, note }) => (
              <ListRow
                key={id}
                icon={SLOT_ICONS[slot]}
                title={SLOT_TITLES[slot]}
                detail={[`Since ${formatDate(createdOn)}`, note].filter(Boolean).join(' · ')}
                onPress={() => navigation.navigate('RoutineEditor', { slot })}
              />
            )}
          />
        </Section>
      )}
      {entries.length > 0 && (
        <Section title="In your journal">
          <ShortList
            items={[...entries].sort((a, b) => compareText(b.date, a.date))}
            renderRow={(entry) => <EntryRow key={entry.id} entry={entry} />}
          />
        </Section>
      )}
    </>
  );
}
