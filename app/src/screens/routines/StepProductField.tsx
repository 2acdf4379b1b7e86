import { matchWords } from '@dewprint/core/insights';
import type { Scan } from '@dewprint/core/records';
import { CATEGORY_TITLES, formatDate } from '@dewprint/core/titles';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '#app/components/base/IconButton.tsx';
import { ListRow } from '#app/components/base/ListRow.tsx';
import { RowList } from '#app/components/base/RowList.tsx';
import { SearchField } from '#app/components/base/SearchField.tsx';
import { Sheet } from '#app/components/base/Sheet.tsx';
import { Text } from '#app/components/base/Text.tsx';
import { ScanThumbnail } from '#app/components/domain/ScanThumbnail.tsx';
import { useRecords } from '#app/store/records/index.ts';
import { colours, corners, spacing } from '#app/theme/index.ts';

const MOST_SHOWN = 30;

const rowOf = (scan: Scan) => ({
  title: scan.productName,
  detail: `${CATEGORY_TITLES[scan.category]} · ${formatDate(scan.createdAt)}`,
  leading: <ScanThumbnail scan={scan} size={40} />,
});

interface Props {
  scan: Scan | undefined;
  onChange: (scan: Scan | null) => void;
}

/** Links a step to a scanned product. It shows nothing to someone who has none. */
export function StepProductField({ scan, onChange }: Props) {
  const scans = useRecords('scans');
  const [isChoosing, setIsChoosing] = useState(false);
  const products = useMemo(
    () =>
      scans.filter(({ summary }) => summary).sort((a, b) => (a.createdAt < b.createdAt ? 1 : -1)),
    [scans],
  );
  if (!products.length) return null;

  function choose(product: Scan) {
    onChange(product);
    setIsChoosing(false);
  }

  return (
    <View style={styles.box}>
      {scan ? (
        <ListRow
          {...rowOf(scan)}
          trailing={
            <IconButton
              icon="close"
              label="Unlink product"
              ink="secondary"
              onPress={() => onChange(null)}
            />
          }
        />
      ) : (
        <ListRow
          icon="albums-outline"
          title="Choose from History"
          detail="Its ingredients then count in your reports and journal"
          onPress={() => setIsChoosing(true)}
        />
      )}
      {isChoosing && (
        <Sheet title="Choose a product" onClose={() => setIsChoosing(false)}>
          <ProductChoices products={products} onChoose={choose} />
        </Sheet>
      )}
    </View>
  );
}

function ProductChoices({
  products,
  onChoose,
}: {
  products: Scan[];
  onChoose: (scan: Scan) => void;
}) {
  const [query, setQuery] = useState('');
  const isSought = matchWords(query);
  const matches = products.filter(({ productName }) => isSought(productName));
  return (
    <>
      <SearchField label="Search by name" value={query} onChangeText={setQuery} />
      <RowList>
        {matches.slice(0, MOST_SHOWN).map((product) => (
          <ListRow key={product.id} {...rowOf(product)} onPress={() => onChoose(product)} />
        ))}
      </RowList>
      {(matches.length === 0 || matches.length > MOST_SHOWN) && (
        <Text ink="secondary" centred>
          {matches.length ? 'Search to find older scans.' : 'No product has that name.'}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  box: {
    paddingHorizontal: spacing.md,
    borderRadius: corners.tile,
    borderWidth: 1.5,
    borderColor: colours.divider,
  },
});
