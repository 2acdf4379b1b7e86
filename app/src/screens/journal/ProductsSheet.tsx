import type { Day } from '@dewprint/core/calendar';
import { formatDate } from '@dewprint/core/titles';
import { ActionButton } from '#app/components/base/ActionButton.tsx';
import { ChoiceCard } from '#app/components/base/ChoiceCard.tsx';
import { Sheet } from '#app/components/base/Sheet.tsx';
import { ProductSearch } from '#app/components/domain/ProductSearch.tsx';
import { useProductChoices } from '#app/journal/products.ts';

interface Props {
  /** The products last ticked up to this day come first. */
  date: Day;
  chosenIds: readonly string[];
  onToggle: (scanId: string) => void;
  onClose: () => void;
}

export function ProductsSheet({ date, chosenIds, onToggle, onClose }: Props) {
  const choices = useProductChoices(date);
  return (
    <Sheet
      title="Products"
      onClose={onClose}
      footer={<ActionButton label="Done" onPress={onClose} />}
    >
      <ProductSearch choices={choices}>
        {(listed) =>
          listed.map(({ scan, tickedOn }) => (
            <ChoiceCard
              key={scan.id}
              role="checkbox"
              title={scan.productName}
              detail={
                tickedOn
                  ? `Ticked ${formatDate(tickedOn)}`
                  : `Scanned ${formatDate(scan.createdAt)}`
              }
              selected={chosenIds.includes(scan.id)}
              onPress={() => onToggle(scan.id)}
            />
          ))
        }
      </ProductSearch>
    </Sheet>
  );
}
