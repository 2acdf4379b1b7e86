import { inUseFirst, isScored } from '@dewprint/core/history';
import { formatDate, SHELF_TITLES } from '@dewprint/core/titles';
import { useMemo } from 'react';
import { useAppNavigation } from '#app/app/useAppNavigation.ts';
import { ListRow } from '#app/components/base/ListRow.tsx';
import { Section } from '#app/components/base/Section.tsx';
import { ScanThumbnail } from '#app/components/domain/ScanThumbnail.tsx';
import { useRecords } from '#app/store/records/index.ts';
import { useLinks } from './hooks.ts';
import { ShortList } from './ShortList.tsx';
import { useScanIndex } from './useScanIndex.ts';

/** The user's other products that list an ingredient, under any of its names. */
export function OtherProductsCard({ scanId, name }: { scanId: string; name: string }) {
  const navigation = useAppNavigation();
  const scans = useRecords('scans');
  const { index, isWhole } = useScanIndex();
  const linksOf = useLinks();
  const products = useMemo(() => {
    const others = scans.filter((scan) => scan.id !== scanId && isScored(scan));
    return isWhole ? inUseFirst(index.listing(name, others), linksOf) : [];
  }, [index, isWhole, linksOf, name, scanId, scans]);
  if (!products.length) return null;

  return (
    <Section title="Also in your products">
      <ShortList
        items={products}
        renderRow={(scan) => {
          const inRoutine = linksOf(scan.id).steps.length > 0;
          const use = inRoutine ? 'In my routine' : scan.shelf && SHELF_TITLES[scan.shelf];
          return (
            <ListRow
              key={scan.id}
              leading={<ScanThumbnail scan={scan} size={40} />}
              title={scan.productName}
              detail={[use, formatDate(scan.createdAt)].filter(Boolean).join(' · ')}
              onPress={() => navigation.push('Report', { scanId: scan.id })}
            />
          );
        }}
      />
    </Section>
  );
}
