import { addDays } from '@dewprint/core/calendar';
import { MAX_ENTRY_PRODUCTS } from '@dewprint/core/records';
import { listOf } from '@dewprint/core/text';
import { useState } from 'react';
import { ChoiceChip } from '#app/components/base/ChoiceChip.tsx';
import { Section } from '#app/components/base/Section.tsx';
import { Text } from '#app/components/base/Text.tsx';
import { Wrap } from '#app/components/base/Wrap.tsx';
import { useProductChoices } from '#app/journal/products.ts';
import { toggled } from '#app/lib/toggled.ts';
import { showSnackbar } from '#app/store/overlays.ts';
import { ProductsSheet } from '../ProductsSheet.tsx';
import type { EntryForm } from './useEntryForm.ts';

const RECENT_DAYS = 7;
const OFFERED = { least: 3, most: 8 };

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

  if (!choices.length && !saved?.formerProducts.length) return null;
  return (
    <Section
      title="Products"
      hint={kind === 'reaction' ? 'Link only those that you suspect.' : undefined}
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
          date={date}
          chosenIds={scanIds}
          onToggle={toggle}
          onClose={() => setChoosing(false)}
        />
      )}
    </Section>
  );
}
