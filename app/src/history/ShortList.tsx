import { useState, type ReactElement } from 'react';
import { ActionButton } from '#app/components/base/ActionButton.tsx';
import { Panel } from '#app/components/base/Panel.tsx';
import { RowList } from '#app/components/base/RowList.tsx';

const FIRST_ROWS = 5;
const FURTHER_ROWS = 20;

interface Props<Item> {
  items: readonly Item[];
  firstRows?: number;
  /** Gives each row its key. */
  renderRow: (item: Item) => ReactElement;
}

/** A panel of rows inside a scrolling screen, which shows a long list a little at a time. */
export function ShortList<Item>({ items, firstRows = FIRST_ROWS, renderRow }: Props<Item>) {
  const [shown, setShown] = useState(firstRows);
  const next = Math.min(FURTHER_ROWS, items.length - shown);
  return (
    <Panel tight>
      <RowList>
        {items.slice(0, shown).map(renderRow)}
        {next > 0 && (
          <ActionButton
            label={`Show ${next} more`}
            kind="plain"
            compact
            onPress={() => setShown(shown + next)}
          />
        )}
      </RowList>
    </Panel>
  );
}
