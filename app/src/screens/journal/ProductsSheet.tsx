import type { Day } from '@dewprint/core/calendar';
import { matchWords } from '@dewprint/core/insights';
import { formatDate } from '@dewprint/core/titles';
import { useState } from 'react';
import { ActionButton } from '#app/components/base/ActionButton.tsx';
import { ChoiceCard } from '#app/components/base/ChoiceCard.tsx';
import { SearchField } from '#app/components/base/SearchField.tsx';
import { Sheet } from '#app/components/base/Sheet.tsx';
import { Text } from '#app/components/base/Text.tsx';
import { useProductChoices } from '#app/journal/products.ts';

interface Props {
  /** The products last ticked up to this day come first. */
  date: Day;
  chosenIds: readonly string[];
  onToggle: (scanId: string) => void;
  onClose: () => void;
}

const MOST_LISTED = 30;

export function ProductsSheet({ date, chosenIds, onToggle, onClose }: Props) {
  const [query, setQuery] = useState('');
  const matches = matchWords(query);
  const found = useProductChoices(date).filter(({ scan }) => matches(scan.productName));
  return (
    <Sheet
      title="Products"
      onClose={onClose}
      footer={<ActionButton label="Done" onPress={onClose} />}
    >
      <SearchField label="Search products" value={query} onChangeText={setQuery} />
      {found.slice(0, MOST_LISTED).map(({ scan, tickedOn }) => (
        <ChoiceCard
          key={scan.id}
          role="checkbox"
          title={scan.productName}
          detail={
            tickedOn ? `Ticked ${formatDate(tickedOn)}` : `Scanned ${formatDate(scan.createdAt)}`
          }
          selected={chosenIds.includes(scan.id)}
          onPress={() => onToggle(scan.id)}
        />
      ))}
      {(found.length === 0 || found.length > MOST_LISTED) && (
        <Text ink="secondary" centred>
          {found.length
            ? 'Search to find the others.'
            : 'None found. Only products that you have scanned are listed.'}
        </Text>
      )}
    </Sheet>
  );
}
