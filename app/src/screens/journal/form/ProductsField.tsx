import { addDays } from '@dewprint/core/calendar';
import { compareText, lastTickedDays } from '@dewprint/core/insights';
import { MAX_ENTRY_PRODUCTS } from '@dewprint/core/records';
import { listOf } from '@dewprint/core/text';
import { useMemo, useState } from 'react';
import { ChoiceChip } from '#app/components/base/ChoiceChip.tsx';
import { Section } from '#app/components/base/Section.tsx';
import { Text } from '#app/components/base/Text.tsx';
import { Wrap } from '#app/components/base/Wrap.tsx';
import { toggled } from '#app/lib/toggled.ts';
import { showSnackbar } from '#app/store/overlays.ts';
import { useRecords, useSkinContext } from '#app/store/records/index.ts';
import { ProductsSheet, type ProductChoice } from './ProductsSheet.tsx';
import type { EntryForm } from './useEntryForm.ts';

const RECENT_DAYS = 7;
const OFFERED = { least: 3, most: 8 };

/** Those ticked most recently come first, and then the newest scans. */
function useProductChoices(date: string): ProductChoice[] {
  const context = useSkinContext();
  const scans = useRecords('scans');
  return useMemo(() => {
    const lastTicked = lastTickedDays(context, date);
    return scans
      .filter(({ summary }) => summary)
      .map((scan) => ({ scan, tickedOn: lastTicked.get(scan.id) ?? '' }))
      .sort(
        (a, b) =>
          compareText(b.tickedOn, a.tickedOn) || compareText(b.scan.createdAt, a.scan.createdAt),
      );
  }, [context, scans, date]);
}

export function ProductsField({ form: { fields, saved, change } }: { form: EntryForm }) {
  const { kind, date, scanIds } = fields;
  const choices = useProductChoices(date);
  const [isChoosing, setChoosing] = useState(false);
  const since = addDays(date, -RECENT_DAYS);
  const offered = choices.filter(
    ({ scan, tickedOn }, place) =>
      place < (tickedOn >= since ? OFFERED.most : OFFERED.least) || scanIds.includes(scan.id),
  );

  function toggle(scanId: string) {
    const linked = toggled(scanIds, scanId);
    if (linked.length <= MAX_ENTRY_PRODUCTS) return change({ scanIds: linked });
    setChoosing(false);
    showSnackbar(`An entry can link up to ${MAX_ENTRY_PRODUCTS} products`);
  }

  const advice = kind === 'reaction' ? 'Link only those that you suspect.' : undefined;
  return (
    <Section
      title="Products"
      hint={choices.length ? advice : 'Products that you scan can be linked here.'}
    >
      <Wrap role="group" aria-label="Products">
        {offered.map(({ scan: { id, productName } }) => (
          <ChoiceChip
            key={id}
            label={productName}
            selected={scanIds.includes(id)}
            onPress={() => toggle(id)}
          />
        ))}
        {choices.length > offered.length && (
          <ChoiceChip
            role="button"
            icon="search-outline"
            label="All products"
            onPress={() => setChoosing(true)}
          />
        )}
      </Wrap>
      {saved?.formerProducts.length ? (
        <Text variant="caption" ink="secondary">
          Still named, though no longer in History: {listOf(saved.formerProducts)}
        </Text>
      ) : null}
      {isChoosing && (
        <ProductsSheet
          choices={choices}
          chosenIds={scanIds}
          onToggle={toggle}
          onClose={() => setChoosing(false)}
        />
      )}
    </Section>
  );
}
