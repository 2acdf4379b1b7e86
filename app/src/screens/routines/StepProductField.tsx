import type { Scan } from '@dewprint/core/records';
import { CATEGORY_TITLES, formatDate } from '@dewprint/core/titles';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '#app/components/base/IconButton.tsx';
import { ListRow } from '#app/components/base/ListRow.tsx';
import { RowList } from '#app/components/base/RowList.tsx';
import { Sheet } from '#app/components/base/Sheet.tsx';
import { ProductSearch } from '#app/components/domain/ProductSearch.tsx';
import { ScanThumbnail } from '#app/components/domain/ScanThumbnail.tsx';
import { useToday } from '#app/hooks/useToday.ts';
import { useProductChoices } from '#app/journal/products.ts';
import { colours, corners, spacing } from '#app/theme/index.ts';

const rowOf = (scan: Scan) => ({
  title: scan.productName,
  titleLines: 3,
  detail: `${CATEGORY_TITLES[scan.category]} · ${formatDate(scan.createdAt)}`,
  leading: <ScanThumbnail scan={scan} size={40} />,
});

interface Props {
  scan: Scan | undefined;
  onChange: (scan: Scan | null) => void;
}

/** Links a step to a scanned product. It shows nothing to someone who has none. */
export function StepProductField({ scan, onChange }: Props) {
  const choices = useProductChoices(useToday());
  const [isChoosing, setIsChoosing] = useState(false);
  if (!choices.length) return null;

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
          <ProductSearch choices={choices}>
            {(listed) => (
              <RowList>
                {listed.map(({ scan: product }) => (
                  <ListRow key={product.id} {...rowOf(product)} onPress={() => choose(product)} />
                ))}
              </RowList>
            )}
          </ProductSearch>
        </Sheet>
      )}
    </View>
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
