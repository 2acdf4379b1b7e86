import { matchWords } from '@dewprint/core/insights';
import type { Scan } from '@dewprint/core/records';
import { useState, type ReactNode } from 'react';
import { SearchField } from '#app/components/base/SearchField.tsx';
import { Text } from '#app/components/base/Text.tsx';

const MOST_LISTED = 30;

interface Props<Choice> {
  choices: readonly Choice[];
  /** Draws the first few that match. */
  children: (listed: Choice[]) => ReactNode;
}

/** The content of a sheet for choosing among scanned products. */
export function ProductSearch<Choice extends { scan: Scan }>({ choices, children }: Props<Choice>) {
  const [query, setQuery] = useState('');
  const matches = matchWords(query);
  const found = choices.filter(({ scan }) => matches(scan.productName));
  return (
    <>
      <SearchField label="Search products" value={query} onChangeText={setQuery} />
      {children(found.slice(0, MOST_LISTED))}
      {(found.length === 0 || found.length > MOST_LISTED) && (
        <Text ink="secondary" centred>
          {found.length
            ? 'Search to find the others.'
            : 'None found. Only products that you have scanned are listed.'}
        </Text>
      )}
    </>
  );
}
